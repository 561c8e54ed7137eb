import { insertMissingDays, storeDailyReadings } from '@/db/daily-metrics.repository';
import type { Orm } from '@/db/database.types';
import type { StoreOptions } from '@/db/dated-records';
import { storeHeartRateDays } from '@/db/heart-rate.repository';
import { recordReadResult } from '@/db/reads.repository';
import { markScoresStale } from '@/db/scores.repository';
import { storeSleepSessions } from '@/db/sleep.repository';
import { storeWorkouts } from '@/db/workouts.repository';
import type { ReadResult } from '@/domain/data-types';
import type { Instant, LocalDate } from '@/domain/dates';
import { getDependentRange } from '@/domain/scores/dependencies';
import { isPresent } from '@/domain/statistics';
import type { InFlightRead } from '@/services/health/health-source';
import { captureFailure } from './failures';
import { updateReadJobs } from './read-jobs';
import type { SyncRun } from './sync.types';

function storeRecords(orm: Orm, result: ReadResult, options: StoreOptions): Promise<LocalDate[]> {
  switch (result.type) {
    case 'sleep':
      return storeSleepSessions(orm, result.records, options);
    case 'workouts':
      return storeWorkouts(orm, result.records, options);
    case 'heartRate':
      return storeHeartRateDays(orm, result.records, options);
    default:
      return storeDailyReadings(orm, result.type, result.records, options);
  }
}

/** Writes what `result` changes, and marks the scores that depend on it as stale. */
async function applyReadResult(orm: Orm, result: ReadResult, now: Instant): Promise<void> {
  const { type, range, rejectedCount } = result;
  const newDates = type === 'heartRate' ? [] : await insertMissingDays(orm, range, now);
  const changedDates = await storeRecords(orm, result, {
    range,
    isComplete: rejectedCount === 0,
    now,
  });
  await markScoresStale(orm, [
    ...newDates.map((date) => ({ from: date, to: date })),
    ...changedDates.map((date) => getDependentRange(type, date)).filter(isPresent),
  ]);
}

/** Awaits `read` and stores it with its job's position in one transaction. True if it was stored. */
export async function storeRead(run: SyncRun, read: InFlightRead): Promise<boolean> {
  const result = await captureFailure(run, read.type, read.result);
  if (!result) return false;

  return run.database.write(async (transaction) => {
    if (run.signal.aborted) return false;
    await applyReadResult(transaction, result, run.clock.now());
    await recordReadResult(transaction, result);
    await updateReadJobs(transaction);
    return true;
  });
}
