import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <AppText variant="caption" tone="danger" className="shrink font-medium">
        {message}
      </AppText>
    </View>
  );
}
