import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { AppText } from '../AppText';

/** Clears the tab bar and a pinned footer button. */
const BOTTOM_OFFSET = 88;

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1, isVisible }) =>
    isVisible && (
      <View role="alert" className="pointer-events-none mx-4 rounded-3xl bg-foreground px-5 py-3">
        <AppText variant="control" hasScaleLimit className="text-center text-background">
          {text1}
        </AppText>
      </View>
    ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
