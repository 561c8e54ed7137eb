import { useEffect, useMemo, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';

const DRAG_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 8;
const LONG_PRESS_MS = 250;
const RELEASE_TIMEOUT_MS = 1500;

/**
 * Tracks the horizontal position of a tap, a long press, a sideways drag or a hovering mouse.
 * A vertical drag activates none of them, so the enclosing scroll view receives it.
 */
export function useScrubGesture() {
  const [pointer, setPointer] = useState<{ x: number; isReleased: boolean } | null>(null);

  useEffect(() => {
    if (!pointer?.isReleased) return;
    const timer = setTimeout(() => setPointer(null), RELEASE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pointer]);

  const gesture = useMemo(() => {
    const movePointer = ({ x }: { x: number }) => setPointer({ x, isReleased: false });
    const releasePointer = ({ x }: { x: number }) => setPointer({ x, isReleased: true });
    const createPan = () =>
      Gesture.Pan().runOnJS(true).onStart(movePointer).onUpdate(movePointer).onEnd(releasePointer);

    const drag = createPan()
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE]);
    const longPress = createPan().activateAfterLongPress(LONG_PRESS_MS);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SCROLL_ACTIVATION_DISTANCE)
      .onEnd(releasePointer);
    const hover = Gesture.Hover()
      .runOnJS(true)
      .onUpdate((event) => {
        if (event.pointerType !== PointerType.TOUCH) movePointer(event);
      })
      .onEnd((event) => {
        if (event.pointerType !== PointerType.TOUCH) setPointer(null);
      });

    return Gesture.Simultaneous(hover, Gesture.Race(drag, longPress, tap));
  }, []);

  return { gesture, pointerX: pointer?.x ?? null };
}
