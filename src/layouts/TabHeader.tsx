import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { HeaderSlab } from './HeaderSlab';

interface TabHeaderProps {
  title: string;
  /** One or two `IconButton` elements. */
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps) {
  return (
    <HeaderSlab>
      <AppText role="heading" variant="pageTitle" hasScaleLimit className="flex-1">
        {title}
      </AppText>
      <View className="flex-row gap-2">{trailing}</View>
    </HeaderSlab>
  );
}
