import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import type { FocusEvent, LayoutChangeEvent, View } from 'react-native';

/** Leaves room for the error message below an input. */
const BOTTOM_MARGIN = 36;

/**
 * Scrolls the focused input into view when the keyboard shrinks the viewport of a sheet. The sheet
 * only resizes its content, and iOS keeps the scroll offset.
 */
export function useRevealFocusedInput() {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedInput = useRef<FocusEvent['target']>(null);
  const viewportHeight = useRef(0);

  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    if (!hasShrunk || !contentRef.current) return;

    focusedInput.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + BOTTOM_MARGIN - layout.height);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  // Focus and blur events bubble from every input to the content view.
  const focusHandlers = {
    onFocus(event: FocusEvent) {
      focusedInput.current = event.target;
    },
    onBlur() {
      focusedInput.current = null;
    },
  };

  return { scrollViewRef, contentRef, focusHandlers, handleViewportLayout };
}
