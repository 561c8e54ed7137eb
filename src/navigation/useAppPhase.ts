import { useRuntime, useSettings } from '@/contexts/runtime-context';
import { useObservable } from '@/hooks/useObservable';

/** Returns which set of screens the navigator offers. */
export function useAppPhase(): 'onboarding' | 'firstSync' | 'main' {
  const { disclaimerAcceptedAt, hasOwnData, sampleMode } = useSettings();
  const isFirstSync = useObservable(useRuntime().account.isFirstSync);

  if (isFirstSync) return 'firstSync';
  return disclaimerAcceptedAt !== null && (hasOwnData || sampleMode) ? 'main' : 'onboarding';
}
