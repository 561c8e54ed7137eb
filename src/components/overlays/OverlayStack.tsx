import {
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { createRequiredContext } from '@/lib/required-context';

const [OverlayIdsContext, useOverlayIds] = createRequiredContext<string[]>('OverlayProvider');
const [SetOverlayIdsContext, useSetOverlayIds] =
  createRequiredContext<Dispatch<SetStateAction<string[]>>>('OverlayProvider');

/** Tracks the open sheets and dialogs, so that screen readers reach only the topmost one. */
export function OverlayStackProvider({ children }: PropsWithChildren) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <OverlayIdsContext value={overlayIds}>{children}</OverlayIdsContext>
    </SetOverlayIdsContext>
  );
}

export function useTopOverlayId(): string | undefined {
  return useOverlayIds().at(-1);
}

/** Keeps the caller on the stack while it is mounted, and returns its id. */
export function useOverlayRegistration(onBackPress: () => void): string {
  const overlayId = useId();
  const setOverlayIds = useSetOverlayIds();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    // An open keyboard would cover the new overlay.
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // BackHandler calls the newest listener first, which belongs to the topmost overlay.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return overlayId;
}
