import { readConnection, saveBackoff, updateConnection } from '@/db/connection.repository';
import { listPendingReads } from '@/db/reads.repository';
import { listPermittedTypes } from '@/domain/connection';
import { DATA_TYPES, type DataType, type ReadRequest } from '@/domain/data-types';
import { findFailureKind } from './failures';
import { restrictReads } from './read-jobs';
import { settleAll } from './settle-all';
import { storeRead } from './store-read';
import type { SyncRun } from './sync.types';

/** Ninety days of every type but heart rate. */
const SUMMARY_BATCH_SIZE = 15;

/** Each response is over a megabyte, so this bounds memory. */
const HEART_RATE_BATCH_SIZE = 3;

/** Selects the pending reads to run in parallel next: newest first, heart rate after the rest. */
export async function selectNextBatch(run: SyncRun): Promise<ReadRequest[]> {
  const { reader } = run.database;
  const types = DATA_TYPES.filter((type) => !findFailureKind(run, type));
  const summaryTypes = types.filter((type) => type !== 'heartRate');
  const heartRateTypes = types.filter((type) => type === 'heartRate');
  const [summaryReads, heartRateReads] = await Promise.all([
    listPendingReads(reader, { types: summaryTypes }, SUMMARY_BATCH_SIZE),
    listPendingReads(reader, { types: heartRateTypes }, HEART_RATE_BATCH_SIZE),
  ]);

  const newestSummaryDate = summaryReads[0]?.range.to ?? '';
  const readyReads = heartRateReads.filter((read) => read.range.to >= newestSummaryDate);
  return readyReads.length > 0 ? readyReads : summaryReads;
}

function denyTypes({ database }: SyncRun, types: DataType[]): Promise<void> {
  return database.write(async (transaction) => {
    const connection = await readConnection(transaction);
    if (!connection) return;
    const deniedTypes = [...new Set([...connection.deniedTypes, ...types])];
    await updateConnection(transaction, { deniedTypes });
    await restrictReads(transaction, listPermittedTypes({ ...connection, deniedTypes }));
  });
}

export async function readBatch(run: SyncRun, batch: readonly ReadRequest[]): Promise<void> {
  await settleAll(
    batch.map((request) =>
      storeRead(run, { ...request, result: run.source.fetchRange(request, run.signal) }),
    ),
  );
  // Occasional 429s in a long backfill are not consecutive, so each waits one minute.
  if (run.failures.length === 0) {
    return run.database.write((transaction) => saveBackoff(transaction, null));
  }

  const forbiddenTypes = batch
    .map((request) => request.type)
    .filter((type) => findFailureKind(run, type) === 'forbidden');
  if (forbiddenTypes.length > 0) await denyTypes(run, forbiddenTypes);
}
