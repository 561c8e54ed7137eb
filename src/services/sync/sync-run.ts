import { extendBackfill } from './backfill';
import { readBatch, selectNextBatch } from './batches';
import { hasFatalFailure, selectProblem } from './failures';
import { findBlockedOutcome, recordOutcome } from './outcome';
import { refreshScores, rescoreStaleDays } from './rescore';
import { settleAll } from './settle-all';
import type { SyncOutcome, SyncRun } from './sync.types';

/** Resolves after `delayMs`, or as soon as `run` is preempted. */
function waitForQuota({ clock, preemption }: SyncRun, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.schedule(endWait, delayMs);
    function endWait(): void {
      cancelTimer();
      preemption.removeEventListener('abort', endWait);
      resolve();
    }
    preemption.addEventListener('abort', endWait);
    if (preemption.aborted) endWait();
  });
}

/** Works through the pending reads until none is left, a failure is fatal or `run` is preempted. */
async function continueJobs(run: SyncRun): Promise<void> {
  const { preemption } = run;
  while (!preemption.aborted && !hasFatalFailure(run)) {
    const batch = await selectNextBatch(run);
    if (batch.length > 0) {
      const delayMs = run.source.getBulkDelayMs();
      // The previous batch is scored while this one waits on the network.
      await settleAll([
        rescoreStaleDays(run, preemption),
        delayMs > 0 ? waitForQuota(run, delayMs) : readBatch(run, batch),
      ]);
    } else {
      // `extendBackfill` counts a night as data only once it is scored.
      await rescoreStaleDays(run, preemption);
      if (preemption.aborted || !(await extendBackfill(run))) return;
    }
  }
}

/** Runs `firstStep`, then the jobs. Resolves to null when it leaves the outcome to the next run. */
export async function executeRun(
  run: SyncRun,
  firstStep: (run: SyncRun) => Promise<void>,
): Promise<SyncOutcome | null> {
  let outcome = await findBlockedOutcome(run);
  if (!outcome) {
    await firstStep(run);
    await continueJobs(run);
    if (run.signal.aborted || (run.preemption.aborted && !selectProblem(run.failures))) return null;
    outcome = await recordOutcome(run);
  }
  await refreshScores(run, run.preemption);
  return outcome;
}
