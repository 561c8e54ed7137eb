import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppSpinner } from './AppSpinner';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusChipProps {
  text: string;
  /** Replaces the spinner, for work that is paused. */
  icon?: LucideIcon;
}

export function StatusChip({ text, icon }: StatusChipProps) {
  return (
    <View
      accessible
      role="status"
      className="max-w-full flex-row items-center gap-2 self-center rounded-3xl bg-surface px-3.5 py-2"
    >
      {icon ? <Icon icon={icon} color="muted" size={16} /> : <AppSpinner size="sm" />}
      <AppText variant="caption" className="shrink font-medium">
        {text}
      </AppText>
    </View>
  );
}
