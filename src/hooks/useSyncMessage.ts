import { useSyncExternalStore } from 'react';
import { useRuntime, useSettings } from '@/contexts/runtime-context';
import { describeSyncProblem, type SyncMessage } from '@/lib/sync-messages';
import type { Dataset } from '@/services/runtime/dataset.types';
import type { SyncProblem } from '@/services/sync/sync.types';

/** Why the last sync of `dataset` did not finish, in the user's words. Null after a clean sync. */
export function useSyncMessage(dataset: Dataset): (SyncMessage & { problem: SyncProblem }) | null {
  const { activity } = dataset.sync;
  const serviceName = useRuntime().healthProvider.displayName;
  const { clock } = useSettings();
  const { problem, retryAt } = useSyncExternalStore(
    activity.subscribe,
    () => activity.get().outcome,
  );
  if (problem === null) return null;

  const timeZone = dataset.clock.getTimeZone();
  return { problem, ...describeSyncProblem(problem, { serviceName, retryAt, timeZone, clock }) };
}
