import { createTaskQueue } from '@/db/task-queue';
import { createObservable, type Observable } from '@/services/observable';
import { cancelOlderHistory, queueOlderHistory, type OlderHistoryExtent } from './backfill';
import { getExceptionOutcome, NO_PROBLEM } from './outcome';
import { rebuildHistory } from './rebuild';
import { refreshScores } from './rescore';
import { executeRun, type RunObserver } from './sync-run';
import type { SyncActivity, SyncDependencies, SyncProblem } from './sync.types';

/** Serialises all sync work on one database. Sync failures appear in `activity`, never as rejections. */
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
  /** Aborts the active run and starts none until `work` has settled. */
  runExclusive<Result>(work: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

/** While `isPaused` returns true, requests end at once without any read or write. */
export function createSyncRunner(
  dependencies: SyncDependencies,
  isPaused: () => boolean = () => false,
): SyncRunner {
  const { database, clock } = dependencies;
  const activity = createObservable<SyncActivity>({
    isReadingToday: false,
    todayProgress: {},
    outcome: NO_PROBLEM,
  });
  const updateActivity = (changes: Partial<SyncActivity>) =>
    activity.set({ ...activity.get(), ...changes });

  const todayCallbacks: ((problem: SyncProblem | null) => void)[] = [];
  const taskQueue = createTaskQueue();
  let queuedRun: Promise<void> | null = null;
  let activeController: AbortController | null = null;
  let localWork: Promise<void> | null = null;
  let exclusiveCount = 0;
  let isCheckRequested = false;
  let isResumeRequested = false;
  let endQuotaWait = () => {};

  function endTodayRequests(problem: SyncProblem | null): void {
    updateActivity({ isReadingToday: false });
    todayCallbacks.splice(0).forEach((callback) => callback(problem));
  }

  const observer: RunObserver = {
    isTodayRequested: () => todayCallbacks.length > 0,
    takeBackgroundCheck() {
      const wasRequested = isCheckRequested;
      isCheckRequested = false;
      return wasRequested;
    },
    onTodayStart: () => updateActivity({ isReadingToday: true, todayProgress: {} }),
    onTodayProgress: (subject, progress) =>
      updateActivity({ todayProgress: { ...activity.get().todayProgress, [subject]: progress } }),
    onTodayEnd(problem) {
      isCheckRequested = false;
      if (!problem) updateActivity({ outcome: NO_PROBLEM });
      endTodayRequests(problem);
    },
    waitForQuota: (delayMs) =>
      new Promise((resolve) => {
        const cancelTimer = clock.schedule(resolve, delayMs);
        endQuotaWait = () => {
          cancelTimer();
          resolve();
        };
        if (exclusiveCount > 0 || todayCallbacks.length > 0) endQuotaWait();
      }),
  };

  async function startRun(): Promise<void> {
    queuedRun = null;
    // The previous run serves the requests that arrive in time, which leaves this one nothing.
    if (!isResumeRequested && !isCheckRequested && todayCallbacks.length === 0) return;
    isResumeRequested = false;
    if (isPaused() || exclusiveCount > 0) return endTodayRequests(null);

    activeController = new AbortController();
    const run = {
      ...dependencies,
      signal: activeController.signal,
      failures: [],
      storedReadCount: 0,
    };
    const outcome = await executeRun(run, observer).catch(getExceptionOutcome);
    // After an exception, other reads of the run can still be in flight.
    activeController.abort();
    updateActivity({ outcome });
    if (outcome.problem || queuedRun === null) endTodayRequests(outcome.problem);
  }

  function requestRun(): Promise<void> {
    endQuotaWait();
    queuedRun ??= taskQueue.enqueue(startRun);
    return queuedRun;
  }

  function resumeJobs(): Promise<void> {
    isResumeRequested = true;
    return requestRun();
  }

  async function doLocalWork(): Promise<void> {
    await refreshScores(dependencies);
    await rebuildHistory(dependencies, isPaused);
  }

  return {
    activity,
    syncToday: () =>
      new Promise((resolve) => {
        todayCallbacks.push(resolve);
        void requestRun();
      }),
    runBackgroundCheck() {
      isCheckRequested = true;
      return requestRun();
    },
    resumeJobs,
    async runLocalWork() {
      if (isPaused()) return;
      localWork ??= doLocalWork()
        .catch((error: unknown) => updateActivity({ outcome: getExceptionOutcome(error) }))
        .finally(() => (localWork = null));
      await localWork;
    },
    async loadOlderHistory(extent) {
      await database.write((transaction) => queueOlderHistory(transaction, dependencies, extent));
      void resumeJobs();
    },
    stopOlderHistory: () =>
      database.write((transaction) => cancelOlderHistory(transaction, dependencies)),
    runExclusive(work) {
      exclusiveCount++;
      activeController?.abort();
      endQuotaWait();
      return taskQueue.enqueue(() => {
        exclusiveCount--;
        updateActivity({ outcome: NO_PROBLEM, todayProgress: {} });
        return work();
      });
    },
    waitUntilIdle: taskQueue.waitUntilIdle,
  };
}
