import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { HeaderSlab } from './HeaderSlab';

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  /** One `IconButton`. */
  trailing?: ReactNode;
}

/** The header of a pushed screen, with a button that goes back. */
export function DetailHeader({ title, subtitle, trailing }: DetailHeaderProps) {
  const navigation = useNavigation();

  function goBack() {
    // A second press during the transition must not also close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <HeaderSlab className="gap-2">
      <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      <View className="flex-1">
        <AppText role="heading" variant="title" hasScaleLimit className="text-center">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" hasScaleLimit tone="muted" className="text-center">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11">{trailing}</View>
    </HeaderSlab>
  );
}
