import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { AppText } from './AppText';
import { Card, type CardProps } from './Card';
import { IconBadge } from './IconBadge';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Holds two `Tile` elements side by side, or one below the other at large text sizes. */
export function TileRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

interface TileProps extends Omit<CardProps, 'className'> {
  title: string;
  icon: LucideIcon;
  color: ColorName;
}

/** A half-width card. A title that does not fit beside the badge moves below it. */
export function Tile({ title, icon, color, children, ...cardProps }: TileProps) {
  const isFullWidth = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <Card className={isFullWidth ? 'w-full' : 'grow basis-[8.25rem]'} {...cardProps}>
      <View className="items-start gap-x-2.5 gap-y-1 xs:flex-row xs:flex-wrap xs:items-center">
        <IconBadge icon={icon} color={color} />
        <AppText role="heading" aria-level={2} variant="label" className="-mr-3 max-w-full">
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
