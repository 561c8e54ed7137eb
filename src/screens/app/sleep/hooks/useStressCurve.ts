import { readHeartRate } from '@/db/heart-rate.repository';
import { readScores } from '@/db/scores.repository';
import type { LocalDate } from '@/domain/dates';
import { buildStressCurve } from '@/domain/sleep/stress-curve';
import { useLiveQuery } from '@/hooks/useLiveQuery';

/** The minutes behind the stress score of `date`, or null without a score. */
export function useStressCurve(date: LocalDate) {
  return useLiveQuery({
    key: ['stressCurve', date],
    topics: ['history'],
    async read(orm) {
      const [scores] = await readScores(orm, { from: date, to: date });
      const stress = scores?.inputs.stress;
      if (!stress || stress.value === null) return null;
      return buildStressCurve(stress, await readHeartRate(orm, stress.timeWindow));
    },
  });
}
