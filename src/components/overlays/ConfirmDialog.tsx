import { Portal } from 'heroui-native/portal';
import { useId, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { cn } from 'tailwind-variants';
import { AppButton, type ButtonAction } from '../AppButton';
import { AppText } from '../AppText';
import { useOverlayRegistration } from './OverlayStack';
import { useAcceptsInput } from './useAcceptsInput';

const FADE_IN = FadeIn.duration(150);

interface DialogContentProps {
  title: string;
  message: string;
  /** One or two buttons above Cancel. While one is busy, every button is disabled. */
  actions: readonly ButtonAction[];
  onCancel: () => void;
  cancelLabel?: string;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** The caller closes the dialog, also after an action. */
export function ConfirmDialog({
  isOpen,
  ...contentProps
}: DialogContentProps & { isOpen: boolean }) {
  const portalName = useId();
  if (!isOpen) return null;
  return (
    <Portal name={portalName}>
      <DialogContent {...contentProps} />
    </Portal>
  );
}

function DialogContent({
  title,
  message,
  actions,
  onCancel,
  cancelLabel = 'Cancel',
  children,
}: DialogContentProps) {
  const acceptsInput = useAcceptsInput();
  const isBusy = actions.some((action) => action.isBusy);

  function requestCancel() {
    if (!isBusy) onCancel();
  }

  useOverlayRegistration(requestCancel);

  return (
    <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
      <View className="flex-1 items-center justify-center bg-backdrop px-5 pt-safe-offset-5 pb-safe-offset-5">
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestCancel}
          className="w-full max-w-96 shrink overflow-hidden rounded-4xl border border-separator bg-overlay"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
            <AppText role="heading" variant="headline" hasScaleLimit className="px-1 pt-1">
              {title}
            </AppText>
            <AppText tone="muted" className="px-1">
              {message}
            </AppText>
            {children}
            <View className={cn('mt-3 gap-2', !acceptsInput && 'pointer-events-none')}>
              {actions.map((action) => (
                <AppButton key={action.label} isDisabled={isBusy} {...action} />
              ))}
              <AppButton
                variant="secondary"
                label={cancelLabel}
                isDisabled={isBusy}
                onPress={onCancel}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Animated.View>
  );
}
