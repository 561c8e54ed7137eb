import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { cn } from 'tailwind-variants';
import { useTopOverlayId } from './OverlayStack';
import { SheetContext } from './sheet-context';
import { SheetHeader } from './SheetHeader';
import { useRevealFocusedInput } from './useRevealFocusedInput';

interface SheetBodyProps extends PropsWithChildren {
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Makes the sheet ask "Discard changes?" before the user closes it. */
  hasUnsavedChanges?: boolean;
}

/** The content of a `Sheet`. It sizes the sheet, and scrolls when it is taller than the screen. */
export function SheetBody({ footer, hasUnsavedChanges = false, children }: SheetBodyProps) {
  const sheet = useContext(SheetContext);
  if (!sheet) throw new Error('SheetBody must be rendered inside a Sheet');
  const { overlayId, title, requestClose, setHasUnsavedChanges, setContentHeight } = sheet;

  // False while the sheet is covered or closing, so that a second press cannot save twice.
  const isTopmost = useTopOverlayId() === overlayId;
  const [headerHeight, measureHeader] = useLayoutHeight();
  const [bodyHeight, measureBody] = useLayoutHeight();
  const [footerHeight, measureFooter] = useLayoutHeight();
  const { scrollViewRef, contentRef, focusHandlers, handleViewportLayout } =
    useRevealFocusedInput();

  useEffect(() => {
    setHasUnsavedChanges(hasUnsavedChanges);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);

  useEffect(() => {
    if (bodyHeight > 0) setContentHeight(headerHeight + bodyHeight + footerHeight);
  }, [headerHeight, bodyHeight, footerHeight, setContentHeight]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={requestClose}
      className={cn('flex-1', !isTopmost && 'pointer-events-none')}
    >
      <View onLayout={measureHeader}>
        <SheetHeader title={title} handlesSwipe={hasUnsavedChanges} onClose={requestClose} />
      </View>
      <BottomSheetScrollView
        ref={scrollViewRef}
        onLayout={handleViewportLayout}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          onLayout={measureBody}
          className="gap-4 px-4 py-2"
          {...focusHandlers}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      <View onLayout={measureFooter} className="gap-2 px-4 pt-2 pb-safe-or-4">
        {footer}
      </View>
    </View>
  );
}

function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  const measureHeight = (event: LayoutChangeEvent) =>
    setHeight(Math.ceil(event.nativeEvent.layout.height));
  return [height, measureHeight] as const;
}
