import { readSyncedRange } from '@/db/daily-metrics.repository';
import type { Orm } from '@/db/database.types';
import { readUnfinishedJobs, saveJob } from '@/db/jobs.repository';
import { readProfile, updateProfile } from '@/db/profile.repository';
import { hasScoresBelowVersion, markScoresStale } from '@/db/scores.repository';
import { readSleepSessions, storeSleepSessions } from '@/db/sleep.repository';
import { readWorkouts, storeWorkouts } from '@/db/workouts.repository';
import {
  addDays,
  expandRange,
  getTrailingRange,
  toLocalDate,
  type DateRange,
  type Instant,
} from '@/domain/dates';
import { advanceJob, createJob } from '@/domain/jobs';
import { METHOD_VERSION } from '@/domain/scores/day-scores';
import { SLEEP_CONTEXT_DAY_COUNT } from '@/domain/sleep/sleep-days';
import type { SyncJob } from '@/domain/sync.types';
import { rescoreStaleDays } from './rescore';
import type { LocalDependencies } from './sync.types';

/** With its context days, one step is one rescoring transaction. */
const DAYS_PER_STEP = 26;

/** Derives each record's date again from its stored instant and offset. */
async function redateRecords(orm: Orm, range: DateRange, now: Instant): Promise<void> {
  const sessions = (await readSleepSessions(orm, range)).map((session) => ({
    ...session,
    localDate: toLocalDate(session.endUtc, session.endOffsetMin),
  }));
  const workouts = (await readWorkouts(orm, range)).map((workout) => ({
    ...workout,
    localDate: toLocalDate(workout.startUtc, workout.offsetMin),
  }));
  await storeSleepSessions(orm, sessions, { range, isComplete: false, now });
  await storeWorkouts(orm, workouts, { range, isComplete: false, now });
}

async function readOrCreateJob(orm: Orm): Promise<SyncJob | null> {
  const { rebuild } = await readUnfinishedJobs(orm);
  if (rebuild && rebuild.cursorDate >= rebuild.fromDate) return rebuild;
  // A job that an earlier app version began leaves its first dates outdated, so it starts again.
  if (rebuild && !(await hasScoresBelowVersion(orm, METHOD_VERSION))) return rebuild;
  const range = await readSyncedRange(orm);
  return range && createJob('rebuild', range);
}

/** Re-dates the next range and marks it stale. False once the stored data is at `METHOD_VERSION`. */
async function rebuildNextRange(orm: Orm, now: Instant): Promise<boolean> {
  if ((await readProfile(orm)).dataVersion >= METHOD_VERSION) return false;

  const job = await readOrCreateJob(orm);
  if (!job || job.cursorDate < job.fromDate) {
    if (job) await saveJob(orm, advanceJob(job, null));
    await updateProfile(orm, { dataVersion: METHOD_VERSION });
    return false;
  }

  const range = getTrailingRange(job.cursorDate, DAYS_PER_STEP);
  await redateRecords(orm, range, now);
  await markScoresStale(orm, [
    expandRange(range, SLEEP_CONTEXT_DAY_COUNT, SLEEP_CONTEXT_DAY_COUNT),
  ]);
  await saveJob(orm, advanceJob(job, addDays(range.from, -1)));
  return true;
}

/** Brings stored history to `METHOD_VERSION`: locally, newest first and resumably. */
export async function rebuildHistory(
  dependencies: LocalDependencies,
  signal: AbortSignal,
): Promise<void> {
  const { database, clock } = dependencies;
  const rebuildNext = () =>
    database.write((transaction) => rebuildNextRange(transaction, clock.now()));
  while (!signal.aborted && (await rebuildNext())) {
    await rescoreStaleDays(dependencies, signal);
  }
}
