import { useDataset } from '@/contexts/runtime-context';
import type { Orm } from '@/db/database.types';
import { readHeartRate } from '@/db/heart-rate.repository';
import { readScores } from '@/db/scores.repository';
import { readSleepDays } from '@/db/sleep.repository';
import type { LocalDate } from '@/domain/dates';
import type { SleepSession } from '@/domain/records';
import type { Night } from '@/domain/sleep/night';
import { buildStressCurve, type StressCurve } from '@/domain/sleep/stress-curve';
import { useLiveQuery } from '@/hooks/useLiveQuery';

interface SleepDetail {
  night: Night | null;
  naps: SleepSession[];
  /** Null without a stress score. */
  stressCurve: StressCurve | null;
}

async function readStressCurve(orm: Orm, date: LocalDate): Promise<StressCurve | null> {
  const [scores] = await readScores(orm, { from: date, to: date });
  const stress = scores?.inputs.stress;
  if (!stress || stress.value === null) return null;
  return buildStressCurve(stress, await readHeartRate(orm, stress.timeWindow));
}

export function useSleepDetail(date: LocalDate) {
  const { clock } = useDataset();
  return useLiveQuery<SleepDetail>({
    key: ['sleepDetail', date],
    topics: ['history'],
    async read(orm) {
      const [[sleepDay], stressCurve] = await Promise.all([
        readSleepDays(orm, { from: date, to: date }, clock.now()),
        readStressCurve(orm, date),
      ]);
      return { night: sleepDay?.night ?? null, naps: sleepDay?.naps ?? [], stressCurve };
    },
  });
}
