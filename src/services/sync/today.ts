import { readConnection, saveDevice, updateConnection } from '@/db/connection.repository';
import { readUnfinishedJobs, saveJob } from '@/db/jobs.repository';
import { listTypesInScopes } from '@/domain/data-types';
import { getTrailingRange, type LocalDate } from '@/domain/dates';
import { advanceJob, createJob } from '@/domain/jobs';
import type { Device } from '@/domain/records';
import type { SyncJob } from '@/domain/sync.types';
import { getToday } from '@/services/current-date';
import type { Clock } from '@/services/device/device.types';
import { RECENT_DAY_COUNT } from '@/services/health/day-reads';
import { HealthSourceError } from '@/services/health/health-source-error';
import { captureFailure, findFailureKind, selectProblem } from './failures';
import { NO_PROBLEM } from './outcome';
import { planAfterToday } from './planning';
import { markProvisionalDaysStale, rescoreNewestStaleDays } from './rescore';
import { settleAll } from './settle-all';
import { storeRead } from './store-read';
import type {
  LocalDependencies,
  ReadProgress,
  ReadSubject,
  SyncActivity,
  SyncRun,
} from './sync.types';

type ProgressListener = (subject: ReadSubject, progress: ReadProgress) => void;

function createTodayJob(clock: Clock): SyncJob {
  return createJob('today', getTrailingRange(getToday(clock), RECENT_DAY_COUNT));
}

/** Records that a read of today is owed, so that a later run makes it if this one cannot. */
export function queueTodayJob({ database, clock }: LocalDependencies): Promise<void> {
  return database.write(async (transaction) => {
    if (await readConnection(transaction)) await saveJob(transaction, createTodayJob(clock));
  });
}

export async function hasUnfinishedTodayJob({ database }: LocalDependencies): Promise<boolean> {
  return (await readUnfinishedJobs(database.reader)).today !== undefined;
}

/** Resolves to null without a band or the permission to read it, and to undefined on a failure. */
async function requestDevice(
  run: SyncRun,
  onProgress: ProgressListener,
): Promise<Device | null | undefined> {
  onProgress('device', 'pending');
  const device = await captureFailure(run, 'device', run.source.fetchDevice(run.signal));
  onProgress('device', device === undefined ? 'failed' : 'stored');
  return findFailureKind(run, 'device') === 'forbidden' ? null : device;
}

/** Reads, stores and scores today, and queues the reads that follow from it. */
async function readToday(
  run: SyncRun,
  today: LocalDate,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, clock, source, signal } = run;
  const connection = await readConnection(database.reader);
  if (!connection) return;

  const startedAt = clock.now();
  // Denied types are included, so that a refusal that has ended heals without a reconnect.
  const types = listTypesInScopes(connection.scopes);
  const reads = source.fetchDay(today, types, signal);
  const [device] = await settleAll([
    connection.scopes.includes('devices') ? requestDevice(run, onProgress) : null,
    ...reads.map(async (read) => {
      onProgress(read.type, 'pending');
      onProgress(read.type, (await storeRead(run, read)) ? 'stored' : 'failed');
    }),
  ]);

  const failedReads = reads.filter((read) => findFailureKind(run, read.type));
  const deniedTypes = types.filter((type) => findFailureKind(run, type) === 'forbidden');
  const permittedTypes = types.filter((type) => !deniedTypes.includes(type));
  const [firstDeniedType] = deniedTypes;
  if (firstDeniedType && permittedTypes.length === 0) {
    const error = new HealthSourceError('revoked', `All ${types.length} data types were forbidden`);
    run.failures.push({ subject: firstDeniedType, error });
  }
  const hasFailedEntirely = reads.length > 0 && failedReads.length === reads.length;
  if (signal.aborted || hasFailedEntirely) return;

  await database.write(async (transaction) => {
    await updateConnection(transaction, { deniedTypes, lastSyncAt: clock.now() });
    const uploadAt = device?.lastSyncTime ?? null;
    await planAfterToday(transaction, run, {
      today,
      startedAt,
      permittedTypes,
      failedReads,
      uploadAt,
    });
    if (device === undefined) return;
    await saveDevice(transaction, device);
    await saveJob(transaction, advanceJob(createTodayJob(clock), null));
  });
  await markProvisionalDaysStale(run);
  await rescoreNewestStaleDays(run);
}

/** Reads today, and reports the progress of each data type. */
export async function runTodayJob(run: SyncRun): Promise<void> {
  const today = getToday(run.clock);
  let todayProgress: SyncActivity['todayProgress'] = {};
  run.updateActivity({ isReadingToday: true, todayProgress });
  await readToday(run, today, (subject, progress) => {
    todayProgress = { ...todayProgress, [subject]: progress };
    run.updateActivity({ todayProgress });
  });

  if (selectProblem(run.failures)) return run.updateActivity({ isReadingToday: false });
  // A request that joined this read after midnight expects the new date.
  if (getToday(run.clock) !== today) return runTodayJob(run);
  run.updateActivity({ isReadingToday: false, outcome: NO_PROBLEM });
}
