import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { Size } from '../chart.types';

/**
 * Returns a view's size and the props to spread on that view. The first measurement is taken
 * before paint, so a drawing appears in the same frame as its card. Without `tracksHeight`,
 * `height` stays 0 and a change of height renders nothing.
 */
export function useMeasuredSize({ tracksHeight = true } = {}) {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  const updateSize = useCallback(
    (size: Size) => {
      // A covered screen reports zero. Keeping the last size avoids a redraw on return.
      if (size.width > 0) {
        setWidth(Math.round(size.width));
        if (tracksHeight) setHeight(Math.round(size.height));
      }
    },
    [tracksHeight],
  );

  useLayoutEffect(() => {
    const view = ref.current;
    if (view) updateSize({ width: view.offsetWidth, height: view.offsetHeight });
  }, [updateSize]);

  const onLayout = (event: LayoutChangeEvent) => updateSize(event.nativeEvent.layout);
  return [
    { width, height },
    { ref, onLayout },
  ] as const;
}
