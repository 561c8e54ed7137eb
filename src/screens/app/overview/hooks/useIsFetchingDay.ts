import { useSyncExternalStore } from 'react';
import { useDataset } from '@/contexts/runtime-context';
import type { DayReport } from '@/domain/day-report.types';

/** True while a sync runs and the date of `report` has never been scored, as on each new day. */
export function useIsFetchingDay(report: DayReport | undefined): boolean {
  const { activity } = useDataset().sync;
  return useSyncExternalStore(
    activity.subscribe,
    () => report?.scores === null && activity.get().isReadingToday,
  );
}
