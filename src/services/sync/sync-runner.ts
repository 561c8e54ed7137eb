import type { Orm } from '@/db/database.types';
import { createTaskQueue } from '@/db/task-queue';
import { createObservable, type Observable } from '@/services/observable';
import { cancelOlderHistory, queueOlderHistory, type OlderHistoryExtent } from './backfill';
import { isTodayReadDue } from './background-check';
import { selectProblem } from './failures';
import { getExceptionOutcome, NO_PROBLEM } from './outcome';
import { rebuildHistory } from './rebuild';
import { refreshScores } from './rescore';
import { executeRun } from './sync-run';
import type {
  SyncActivity,
  SyncDependencies,
  SyncOutcome,
  SyncProblem,
  SyncRun,
} from './sync.types';
import { hasUnfinishedTodayJob, queueTodayJob, runTodayJob } from './today';

/** Serializes all sync work on one database. Sync failures appear in `activity`, never as rejections. */
export interface SyncRunner {
  readonly activity: Observable<SyncActivity>;
  /** Reads today ahead of other work, or joins the read under way. The other jobs continue after it. */
  syncToday(): Promise<SyncProblem | null>;
  /** Reads today only if it can have changed. Resolves when no work is left. */
  runBackgroundCheck(): Promise<void>;
  /** Continues the unfinished jobs. Resolves when no work is left. */
  resumeJobs(): Promise<void>;
  /** Does the work that needs no network: completing nights, rescoring and the version rebuild. */
  runLocalWork(): Promise<void>;
  loadOlderHistory(extent: OlderHistoryExtent): Promise<void>;
  stopOlderHistory(): Promise<void>;
  /** Cancels every earlier request, and starts no run until `work` has settled. Jobs stay saved. */
  runExclusive<Result>(work: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

const INITIAL_ACTIVITY: SyncActivity = {
  isReadingToday: false,
  todayProgress: {},
  outcome: NO_PROBLEM,
};

/** While `isPaused` returns true, requests end at once without any read or write. */
export function createSyncRunner(
  dependencies: SyncDependencies,
  isPaused: () => boolean = () => false,
): SyncRunner {
  const activity = createObservable(INITIAL_ACTIVITY);
  const runQueue = createTaskQueue();
  // Separate from `runQueue`, so that local work never waits on the network.
  const localQueue = createTaskQueue();
  let cancellation = new AbortController();
  let preemption = new AbortController();
  let todayRead: Promise<SyncProblem | null> | null = null;

  function updateActivity(changes: Partial<SyncActivity>): void {
    activity.set({ ...activity.get(), ...changes });
  }

  /** Preempts the earlier runs. Nothing is lost, because every run continues the saved jobs. */
  function enqueueRun(execute: (run: SyncRun) => Promise<SyncOutcome | null>) {
    preemption.abort();
    preemption = new AbortController();
    const run: SyncRun = {
      ...dependencies,
      signal: cancellation.signal,
      preemption: preemption.signal,
      failures: [],
      updateActivity,
    };
    return runQueue.enqueue(async () => {
      if (isPaused() || run.signal.aborted) return null;
      const outcome = await execute(run).catch(getExceptionOutcome);
      if (outcome) updateActivity({ isReadingToday: false, outcome });
      return outcome;
    });
  }

  /** Resolves when today has been read, or when the run ends without reading it. */
  function enqueueTodayRun(): Promise<SyncProblem | null> {
    return new Promise((resolve) => {
      void enqueueRun(async (run) => {
        await queueTodayJob(run);
        return executeRun(run, async () => {
          await runTodayJob(run);
          resolve(selectProblem(run.failures));
        });
      }).then((outcome) => resolve(outcome?.problem ?? null));
    });
  }

  function syncToday(): Promise<SyncProblem | null> {
    todayRead ??= enqueueTodayRun().finally(() => (todayRead = null));
    return todayRead;
  }

  /** Continues the jobs, after a read of today if `isTodayDue`. Joins a read that is under way. */
  function runJobs(isTodayDue: (run: SyncRun) => Promise<boolean>): Promise<void> {
    async function requestTodayIfDue(run: SyncRun): Promise<void> {
      if ((await isTodayDue(run)) && !run.signal.aborted) void syncToday();
    }
    if (!todayRead) void enqueueRun((run) => executeRun(run, requestTodayIfDue));
    return runQueue.waitUntilIdle();
  }

  const resumeJobs = () => runJobs(hasUnfinishedTodayJob);

  async function changeJobs(change: (transaction: Orm) => Promise<void>): Promise<void> {
    await dependencies.database.write(change);
    void resumeJobs();
  }

  return {
    activity,
    syncToday,
    runBackgroundCheck: () => runJobs(isTodayReadDue),
    resumeJobs,
    runLocalWork() {
      const { signal } = cancellation;
      return localQueue.enqueue(async () => {
        if (isPaused()) return;
        try {
          await refreshScores(dependencies, signal);
          await rebuildHistory(dependencies, signal);
        } catch (error) {
          updateActivity({ outcome: getExceptionOutcome(error) });
        }
      });
    },
    loadOlderHistory: (extent) =>
      changeJobs((transaction) => queueOlderHistory(transaction, dependencies, extent)),
    stopOlderHistory: () =>
      changeJobs((transaction) => cancelOlderHistory(transaction, dependencies)),
    runExclusive(work) {
      preemption.abort();
      cancellation.abort();
      cancellation = new AbortController();
      return runQueue.enqueue(() => {
        activity.set(INITIAL_ACTIVITY);
        return work();
      });
    },
    waitUntilIdle: runQueue.waitUntilIdle,
  };
}
