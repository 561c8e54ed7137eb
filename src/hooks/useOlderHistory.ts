import { useMutation } from '@tanstack/react-query';
import { useDataset } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import type { LocalDate } from '@/domain/dates';
import { describeOlderHistory, isHistoryLoadedFrom } from '@/lib/older-history';
import type { OlderHistoryExtent } from '@/services/sync/backfill';
import { useObservable } from './useObservable';
import { useSyncStatus } from './useSyncStatus';

/** `state` is null when there is nothing to show, as when the history reaches `neededFromDate`. */
export function useOlderHistory(neededFromDate?: LocalDate) {
  const { sync, isSample } = useDataset();
  const today = useToday();
  const status = useSyncStatus().data;
  const { outcome } = useObservable(sync.activity);
  const { mutate, isPending, isError, variables } = useMutation({
    mutationFn: (command: OlderHistoryExtent | 'stop') =>
      command === 'stop' ? sync.stopOlderHistory() : sync.loadOlderHistory(command),
  });

  const isRelevant = status && !(neededFromDate && isHistoryLoadedFrom(status, neededFromDate));
  return {
    state: isRelevant ? describeOlderHistory(status, today, isSample) : null,
    isPaused: outcome.problem !== null,
    isPending,
    pendingCommand: isPending ? variables : null,
    isError,
    loadHistory: (extent: OlderHistoryExtent) => mutate(extent),
    stopLoading: () => mutate('stop'),
  };
}
