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
      {/* The title is already twice the size of body text, so it keeps its size. */}
      <AppText
        role="heading"
        variant="pageTitle"
        allowFontScaling={false}
        className="flex-1 text-[34px] leading-[42px]"
      >
        {title}
      </AppText>
      <View className="flex-row gap-2">{trailing}</View>
    </HeaderSlab>
  );
}
