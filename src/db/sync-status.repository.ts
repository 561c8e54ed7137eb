import { readConnection, readDevice } from './connection.repository';
import type { Orm } from './database.types';
import { readCoverage, readUnfinishedJobs } from './jobs.repository';
import { countRejectedRecords } from './reads.repository';

export type SyncStatus = Awaited<ReturnType<typeof readSyncStatus>>;

export async function readSyncStatus(orm: Orm) {
  const [connection, device, jobs, coverage, rejectedRecordCount] = await Promise.all([
    readConnection(orm),
    readDevice(orm),
    readUnfinishedJobs(orm),
    readCoverage(orm),
    countRejectedRecords(orm),
  ]);
  return { connection, device, jobs, coverage, rejectedRecordCount };
}
