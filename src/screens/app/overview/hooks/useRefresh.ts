import { useState } from 'react';
import { showToast } from '@/components/overlays/show-toast';
import { useDataset, useRuntime, useSettings } from '@/contexts/runtime-context';
import { describeSyncProblem } from '@/lib/sync-messages';

/** A sync that the user asks for. Unlike an automatic one, it reports its problem in a toast. */
export function useRefresh() {
  const dataset = useDataset();
  const serviceName = useRuntime().healthProvider.displayName;
  const { clock } = useSettings();
  // RefreshControl retracts unless `refreshing` is true in the render that follows its event.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    const problem = await dataset.sync.syncToday();
    setIsRefreshing(false);
    if (problem === null) return;

    const context = { serviceName, clock, timeZone: dataset.clock.getTimeZone(), retryAt: null };
    showToast(describeSyncProblem(problem, context).title);
  }

  return { refresh, isRefreshing };
}
