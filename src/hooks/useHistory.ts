import { useDataset } from '@/contexts/runtime-context';
import { findFirstDataDate } from '@/db/daily-metrics.repository';
import { readSleepDays } from '@/db/sleep.repository';
import type { DateRange } from '@/domain/dates';
import { useLiveQuery } from './useLiveQuery';

/** The night and naps of every date of `range`, oldest first. */
export function useSleepDays(range: DateRange) {
  const { clock } = useDataset();
  // A night that time completes is rescored, and that write refetches this query.
  return useLiveQuery({
    key: ['sleepDays', range],
    topics: ['history'],
    read: (orm) => readSleepDays(orm, range, clock.now()),
  });
}

/** The oldest date with data, or null. */
export function useFirstDataDate() {
  return useLiveQuery({ key: ['firstDataDate'], topics: ['history'], read: findFirstDataDate });
}
