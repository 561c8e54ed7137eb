import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';

interface CardHeaderProps {
  title: string;
  /** Text, or an element such as a `Delta`. */
  subtitle?: ReactNode;
  /** Shown in a badge. Without an icon, the title is larger. */
  icon?: LucideIcon;
  color?: ColorName;
  /** Moves below the title when both do not fit on one line. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function CardHeader({
  title,
  subtitle,
  icon,
  color,
  trailing,
  hasChevron,
}: CardHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="shrink grow flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full flex-row items-center gap-2.5">
          {icon && <IconBadge icon={icon} color={color} />}
          <View className="shrink">
            <AppText role="heading" aria-level={2} variant={icon ? 'label' : 'title'}>
              {title}
            </AppText>
            {typeof subtitle === 'string' ? (
              <AppText variant="caption" tone="muted">
                {subtitle}
              </AppText>
            ) : (
              subtitle
            )}
          </View>
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="muted" />}
    </View>
  );
}
