import { readConnection, readDevice } from './connection.repository';
import type { Orm } from './database.types';
import { readCoverage, readUnfinishedJobs } from './jobs.repository';
import { countRejectedRecords } from './reads.repository';

export type SyncStatus = Awaited<ReturnType<typeof readSyncStatus>>;

export async function readSyncStatus(orm: Orm) {
  const [connection, device, savedJobs, coverage, rejectedRecordCount] = await Promise.all([
    readConnection(orm),
    readDevice(orm),
    readUnfinishedJobs(orm),
    readCoverage(orm),
    countRejectedRecords(orm),
  ]);
  // Without a connection only the rebuild runs. The other jobs wait for a reconnect.
  const { rebuild } = savedJobs;
  const jobs: typeof savedJobs = connection ? savedJobs : { ...(rebuild && { rebuild }) };
  return { connection, device, jobs, coverage, rejectedRecordCount };
}
