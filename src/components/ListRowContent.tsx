import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface RowLabelProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  isDanger?: boolean;
  isDisabled?: boolean;
}

interface ListRowContentProps extends RowLabelProps {
  control?: ReactNode;
  trailing?: ReactNode;
}

/** The layout that every kind of row in a `ListGroup` shares. */
export function ListRowContent({
  title,
  description,
  icon,
  isDanger,
  isDisabled,
  control,
  trailing,
}: ListRowContentProps) {
  const enabledTone = isDanger ? 'danger' : undefined;
  const tone = isDisabled ? 'muted' : enabledTone;
  return (
    <View className="mx-4.5 min-h-15 flex-row items-center gap-3.5 border-t border-separator py-2.5">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full flex-row items-center gap-3.5">
          {icon && <Icon icon={icon} color={tone} size={22} />}
          <View className="shrink">
            <AppText tone={tone} className="font-semibold">
              {title}
            </AppText>
            {description ? (
              <AppText variant="caption" tone="muted">
                {description}
              </AppText>
            ) : null}
          </View>
        </View>
        {control}
      </View>
      {trailing}
    </View>
  );
}
