import { useDataset, useLocale } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { readPlans } from '@/db/plans.repository';
import { readDaySummaries } from '@/db/scores.repository';
import { readSleepDays } from '@/db/sleep.repository';
import { readWorkouts } from '@/db/workouts.repository';
import { expandRange, getWeekRange } from '@/domain/dates';
import { evaluatePlanWeek } from '@/domain/plans/plan-week';
import { useLiveQuery } from '@/hooks/useLiveQuery';

/** Every plan with its progress in the current week. */
export function usePlanWeeks() {
  const { clock } = useDataset();
  const today = useToday();
  const range = getWeekRange(today, useLocale().firstWeekday);

  return useLiveQuery({
    key: ['planWeeks', range, today],
    topics: ['plans', 'history'],
    async read(orm) {
      const [plans, days, sleepDays, workouts] = await Promise.all([
        readPlans(orm),
        readDaySummaries(orm, range),
        readSleepDays(orm, expandRange(range, 0, 1), clock.now()),
        readWorkouts(orm, range),
      ]);
      const records = { days, sleepDays, workouts };
      return {
        range,
        items: plans.map((plan) => ({ plan, week: evaluatePlanWeek(plan, records, today) })),
      };
    },
  });
}
