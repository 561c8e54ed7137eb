import { readConnection } from '@/db/connection.repository';
import { readCoverage, readUnfinishedJobs } from '@/db/jobs.repository';
import { listProvisionalDates } from '@/db/scores.repository';
import { getToday } from '@/services/current-date';
import { captureFailure, findFailureKind } from './failures';
import type { SyncRun } from './sync.types';

/** Decides, with at most one request, whether a background run must read today. */
export async function isTodayReadDue(run: SyncRun): Promise<boolean> {
  const { reader } = run.database;
  const [connection, coverage, jobs, provisionalDates] = await Promise.all([
    readConnection(reader),
    readCoverage(reader),
    readUnfinishedJobs(reader),
    listProvisionalDates(reader),
  ]);
  const isWorkPending = Object.keys(jobs).length > 0 || provisionalDates.length > 0;
  const isRereadDue = coverage.lastReadDate !== getToday(run.clock);
  if (isWorkPending || isRereadDue || !connection?.scopes.includes('devices')) return true;

  const device = await captureFailure(run, 'device', run.source.fetchDevice(run.signal));
  if (device === undefined) return findFailureKind(run, 'device') === 'forbidden';

  const uploadAt = device?.lastSyncTime ?? null;
  return uploadAt !== null && uploadAt !== coverage.lastSeenUploadAt;
}
