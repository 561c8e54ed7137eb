import { useDataset, useSettings } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { readSleepDays } from '@/db/sleep.repository';
import { getTrailingRange, type LocalDate } from '@/domain/dates';
import {
  BALANCE_FORMULA,
  computeSleepBalance,
  type SleepBalance,
} from '@/domain/sleep/sleep-balance';
import { suggestBedtime, type SuggestedBedtime } from '@/domain/sleep/suggested-bedtime';
import { useLiveQuery } from './useLiveQuery';

export interface SleepBalanceReport {
  date: LocalDate;
  balance: SleepBalance;
  /** Tonight's bedtime. Null on a past date, and while the balance has too few nights. */
  bedtime: SuggestedBedtime | null;
}

/** The balance of the nights up to `date` against the user's sleep goal. */
export function useSleepBalance(date: LocalDate) {
  const { clock } = useDataset();
  const { sleepGoalMin } = useSettings();
  const isToday = date === useToday();
  return useLiveQuery<SleepBalanceReport>({
    key: ['sleepBalance', date, sleepGoalMin, isToday],
    topics: ['history'],
    read: async (orm) => {
      const range = getTrailingRange(date, BALANCE_FORMULA.lookbackDayCount);
      const sleepDays = await readSleepDays(orm, range, clock.now());
      const balance = computeSleepBalance(sleepDays, sleepGoalMin);
      return { date, balance, bedtime: isToday ? suggestBedtime(sleepDays, balance) : null };
    },
  });
}
