import { useState } from 'react';
import { useRuntime } from '@/contexts/runtime-context';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import { applyRestore, prepareRestore, type RestoreRequest } from '@/services/backup/restore';
import { showToast } from '../overlays/show-toast';

export type RestoreFlow = ReturnType<typeof useRestore>;

/** Restores the user's data from a picked file. Pass the result to `RestoreDialogs`. */
export function useRestore() {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<number | null>(null);

  // `gcTime: 0` releases the file's records as soon as the dialog closes.
  const preparation = useSingleMutation('prepareRestore', {
    gcTime: 0,
    mutationFn: () => prepareRestore(runtime, setProgress),
  });
  const application = useSingleMutation('applyRestore', {
    gcTime: 0,
    mutationFn: (request: RestoreRequest) => applyRestore(runtime, request, setProgress),
    onMutate: () => setProgress(0),
    onSuccess() {
      dismiss();
      // A toast outlives Onboarding, which a restore closes.
      showToast('Your data is restored');
    },
  });

  function dismiss(): void {
    preparation.reset();
    application.reset();
    setProgress(null);
  }

  const request = preparation.data ?? null;
  return {
    startRestore: () => preparation.start(),
    isBusy: preparation.isPending || application.isPending,
    /** 0 to 100 while a file is checked or restored. Null until one is picked. */
    progress,
    request,
    error: preparation.error ?? application.error,
    confirm: () => request && application.start(request),
    dismiss,
  };
}
