import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Pressable, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { cn } from 'tailwind-variants';
import { useAcceptsInput } from './useAcceptsInput';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-4xl bg-overlay" />;
}

/** Unlike `BottomSheetBackdrop`, reports a press without closing the sheet. */
export function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const acceptsInput = useAcceptsInput();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View aria-hidden style={[style, fadeStyle]}>
      <Pressable
        testID="sheet-backdrop"
        tabIndex={-1}
        onPress={onPress}
        className={cn('flex-1 bg-backdrop', !acceptsInput && 'pointer-events-none')}
      />
    </Animated.View>
  );
}
