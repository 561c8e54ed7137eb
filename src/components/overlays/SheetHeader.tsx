import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const SWIPE_ACTIVATION_OFFSET = 8;

interface SheetHeaderProps {
  title: string;
  /** True while the sheet's own swipe is disabled. A swipe down then calls `onClose`. */
  handlesSwipe: boolean;
  onClose: () => void;
}

export function SheetHeader({ title, handlesSwipe, onClose }: SheetHeaderProps) {
  const swipeDown = Gesture.Pan()
    .enabled(handlesSwipe)
    .activeOffsetY(SWIPE_ACTIVATION_OFFSET)
    .runOnJS(true)
    .onEnd(onClose);

  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false} className="gap-2 px-4 pt-2.5 pb-2">
        <View className="h-1.25 w-10 self-center rounded-full bg-separator" />
        <View className="flex-row items-center gap-3">
          <AppText
            role="heading"
            variant="headline"
            hasScaleLimit
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
}
