import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog } from './ConfirmDialog';
import { useOverlayRegistration } from './OverlayStack';
import { SheetContext } from './sheet-context';
import { SheetBackdrop, SheetBackground } from './SheetSurfaces';
import { hideToast } from './show-toast';

const TOP_MARGIN = 12;
const ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };

/** Leaves shorter drags to horizontal lists and to the gesture of `SheetHeader`. */
const DRAG_ACTIVATION_RANGE: [number, number] = [-16, 16];

interface OpenSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A bottom sheet whose content is one `SheetBody`. The content mounts each time the sheet opens.
 * Keep form state in a component inside the sheet, and let that component render the body.
 *
 * @example
 * <Sheet isOpen={isOpen} onClose={close} title="New plan">
 *   <PlanForm />
 * </Sheet>
 *
 * // In PlanForm:
 * <SheetBody hasUnsavedChanges={isDirty} footer={saveButton}>{fields}</SheetBody>
 */
export function Sheet({ isOpen, ...sheetProps }: OpenSheetProps & { isOpen: boolean }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ title, onClose, children }: OpenSheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const topInset = useSafeAreaInsets().top + TOP_MARGIN;
  const maxHeight = useSafeAreaFrame().height - topInset;
  const [contentHeight, setContentHeight] = useState(maxHeight);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = useCallback(() => {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }, [hasUnsavedChanges, onClose]);

  const overlayId = useOverlayRegistration(requestClose);

  // The modal's portal keeps the last content on screen until the closing animation ends.
  useEffect(() => {
    const modal = modalRef.current;
    // An earlier toast would cover the last field.
    hideToast();
    modal?.present();
    return () => {
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  function handleDismiss() {
    const wasClosedBySwipe = modalRef.current !== null;
    if (wasClosedBySwipe) onClose();
  }

  const controller = useMemo(
    () => ({ overlayId, title, requestClose, setHasUnsavedChanges, setContentHeight }),
    [overlayId, title, requestClose],
  );

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop onPress={requestClose} {...props} />,
    [requestClose],
  );

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        stackBehavior="push"
        // Dynamic sizing measures only the scrolling content, without the header and the footer.
        enableDynamicSizing={false}
        snapPoints={[Math.min(contentHeight, maxHeight)]}
        topInset={topInset}
        animationConfigs={ANIMATION}
        // Overdrag pads the sheet below the screen, and focus can then scroll its header out of view.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        activeOffsetY={DRAG_ACTIVATION_RANGE}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBlurBehavior="restore"
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        // The defaults would merge the content into one screen-reader element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onDismiss={handleDismiss}
      >
        <SheetContext value={controller}>{children}</SheetContext>
      </BottomSheetModal>
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        title="Discard changes?"
        message="What you entered here has not been saved."
        actions={[{ label: 'Discard', variant: 'danger', onPress: onClose }]}
        cancelLabel="Keep editing"
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
