import { useDataset } from '@/contexts/runtime-context';
import { readSleepDays } from '@/db/sleep.repository';
import type { DateRange } from '@/domain/dates';
import { computeSleepTiming, listNights } from '@/domain/sleep/sleep-timing';
import { useLiveQuery } from '@/hooks/useLiveQuery';

/** The night of every date of `range`, null where there is none, and their averages. */
export function useTimingTrend(range: DateRange) {
  const { clock } = useDataset();
  return useLiveQuery({
    key: ['timingTrend', range],
    topics: ['history'],
    async read(orm) {
      const sleepDays = await readSleepDays(orm, range, clock.now());
      return {
        range,
        nights: sleepDays.map((day) => day.night),
        timing: computeSleepTiming(listNights(sleepDays)),
      };
    },
  });
}
