import { readConnection } from '@/db/connection.repository';
import { readUnfinishedJobs } from '@/db/jobs.repository';
import { extendBackfill } from './backfill';
import { isTodayReadDue } from './background-check';
import { readBatch, selectNextBatch } from './batches';
import { canContinue, selectProblem } from './failures';
import { findBlockedOutcome, NO_PROBLEM, recordOutcome } from './outcome';
import { refreshScores, rescoreStaleDays } from './rescore';
import type { ReadProgress, ReadSubject, SyncOutcome, SyncProblem, SyncRun } from './sync.types';
import { queueTodayJob, readToday } from './today';

/** How a run learns of the requests that arrive while it is active, and reports on today. */
export interface RunObserver {
  isTodayRequested(): boolean;
  /** Returns whether a background check was requested, and clears the request. */
  takeBackgroundCheck(): boolean;
  onTodayStart(): void;
  onTodayProgress(subject: ReadSubject, progress: ReadProgress): void;
  onTodayEnd(problem: SyncProblem | null): void;
  /** Resolves after `delayMs`, or earlier on a new request or an abort. */
  waitForQuota(delayMs: number): Promise<void>;
}

async function runTodayJob(run: SyncRun, observer: RunObserver): Promise<void> {
  // A read of today is a new attempt for the types that failed earlier in this run.
  run.failures = [];
  observer.onTodayStart();
  await Promise.all([queueTodayJob(run), readToday(run, observer.onTodayProgress)]);
  observer.onTodayEnd(selectProblem(run.failures));
}

/** Does the most urgent piece of work. False when none is left. */
async function runNextStep(run: SyncRun, observer: RunObserver): Promise<boolean> {
  const isCheckRequested = observer.takeBackgroundCheck();
  if (observer.isTodayRequested() || (isCheckRequested && (await isTodayReadDue(run)))) {
    await runTodayJob(run, observer);
    return true;
  }

  const batch = await selectNextBatch(run);
  if (batch.length === 0) return extendBackfill(run);

  const delayMs = run.source.getBulkDelayMs();
  // The previous step's days are scored while this one waits on the network.
  await Promise.all([
    rescoreStaleDays(run),
    delayMs > 0 ? observer.waitForQuota(delayMs) : readBatch(run, batch),
  ]);
  return true;
}

export async function executeRun(run: SyncRun, observer: RunObserver): Promise<SyncOutcome> {
  const { reader } = run.database;
  const blockedOutcome = await findBlockedOutcome(run);
  if (blockedOutcome) {
    if (observer.isTodayRequested() && (await readConnection(reader))) await queueTodayJob(run);
    await refreshScores(run);
    return blockedOutcome;
  }

  if ((await readUnfinishedJobs(reader)).today) await runTodayJob(run, observer);
  let hasWork = true;
  while (hasWork && canContinue(run)) hasWork = await runNextStep(run, observer);
  if (run.signal.aborted) return NO_PROBLEM;

  const outcome = await recordOutcome(run);
  await refreshScores(run);
  return outcome;
}
