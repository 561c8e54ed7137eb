import { useState } from 'react';
import { showToast } from '@/components/overlays/show-toast';
import { useRuntime } from '@/contexts/runtime-context';
import { describeExportError } from '@/lib/backup-messages';
import { shareExport } from '@/services/backup/export';
import { useSingleMutation } from './useSingleMutation';

/** Exports the user's data to the share sheet. `progress` is 0 to 100. A failure shows a toast. */
export function useExport() {
  const runtime = useRuntime();
  const [progress, setProgress] = useState(0);
  const { start, isPending } = useSingleMutation('export', {
    mutationFn: () => shareExport(runtime, setProgress),
    onMutate: () => setProgress(0),
    onError: (error) => showToast(describeExportError(error)),
  });
  return { startExport: () => start(), progress, isExporting: isPending };
}
