import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { AppButton, type ButtonAction } from './AppButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';

/** Replaces the content of a card. */
export function EmptyLine({ message }: { message: string }) {
  return (
    <AppText tone="muted" className="py-3 text-center">
      {message}
    </AppText>
  );
}

interface EmptyCardProps {
  message: string;
  icon?: LucideIcon;
  action?: ButtonAction;
}

/** Replaces a card or a section of cards. */
export function EmptyCard({ message, icon, action }: EmptyCardProps) {
  return (
    <View className="items-center gap-3 rounded-3xl border-2 border-dashed border-separator px-4.5 py-6">
      {icon && <Icon icon={icon} color="muted" size={24} />}
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
      {action && <AppButton isCompact variant="secondary" className="max-w-full" {...action} />}
    </View>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  color?: ColorName;
  action?: ButtonAction;
}

/** Replaces the content of a screen. */
export function EmptyState({ icon, title, message, color, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <IconBadge icon={icon} color={color} size={72} />
      <AppText
        role="heading"
        aria-level={2}
        variant="headline"
        className="mt-3 max-w-full text-center"
      >
        {title}
      </AppText>
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
      {action && <AppButton className="mt-4 max-w-full" {...action} />}
    </View>
  );
}
