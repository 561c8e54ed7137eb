import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Pressable, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

/** `animatedIndex` runs from -1 (closed) to 0 (open). */
const MIN_OPEN_INDEX = -0.001;

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-4xl bg-overlay" />;
}

/** Unlike `BottomSheetBackdrop`, reports a press without closing the sheet. */
export function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  function handlePress() {
    // The second press of a double press on the opening control arrives during the animation.
    if (animatedIndex.get() >= MIN_OPEN_INDEX) onPress();
  }

  return (
    <Animated.View aria-hidden style={[style, fadeStyle]}>
      <Pressable
        testID="sheet-backdrop"
        tabIndex={-1}
        onPress={handlePress}
        className="flex-1 bg-backdrop"
      />
    </Animated.View>
  );
}
