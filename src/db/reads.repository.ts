import { and, desc, eq, gte, inArray, lt, lte, sum, type SQL } from 'drizzle-orm';
import type { DataType, ReadRequest, ReadResult } from '@/domain/data-types';
import { addDays, type DateRange } from '@/domain/dates';
import type { ReadJobKind } from '@/domain/sync.types';
import type { Orm } from './database.types';
import { connections, partialReads, pendingReads } from './schema/sync';
import { insertRows, isWithin } from './statements';

type ReadTable = typeof pendingReads | typeof partialReads;

type PartialReadRow = typeof partialReads.$inferSelect;

interface PendingReadFilter {
  jobKind?: ReadJobKind;
  types?: DataType[];
}

/** SQLite treats a negative LIMIT as none. */
const NO_LIMIT = -1;

function toRequest({ type, fromDate, toDate }: ReadTable['$inferSelect']): ReadRequest {
  return { type, range: { from: fromDate, to: toDate } };
}

function toColumns({ type, range }: ReadRequest) {
  return { type, fromDate: range.from, toDate: range.to };
}

function isCoveredBy(table: ReadTable, { type, range }: ReadRequest): SQL | undefined {
  return and(eq(table.type, type), isWithin(table.fromDate, range), isWithin(table.toDate, range));
}

function isOverlapping(table: ReadTable, range: DateRange): SQL | undefined {
  return and(lte(table.fromDate, range.to), gte(table.toDate, range.from));
}

function matchesFilter({ jobKind, types }: PendingReadFilter): SQL | undefined {
  return and(
    jobKind && eq(pendingReads.jobKind, jobKind),
    types && inArray(pendingReads.type, types),
  );
}

/** Returns the matching reads, newest first. */
export async function listPendingReads(
  orm: Orm,
  filter: PendingReadFilter,
  limit = NO_LIMIT,
): Promise<ReadRequest[]> {
  const rows = await orm
    .select()
    .from(pendingReads)
    .where(matchesFilter(filter))
    .orderBy(desc(pendingReads.toDate))
    .limit(limit);
  return rows.map(toRequest);
}

/** Returns the types that are still to be read for the first time somewhere in `range`. */
export async function listLoadingTypes(orm: Orm, range: DateRange): Promise<DataType[]> {
  const rows = await orm
    .selectDistinct({ type: pendingReads.type })
    .from(pendingReads)
    // Without a connection, the pending reads wait for a reconnect and nothing is loading.
    .crossJoin(connections)
    .where(and(matchesFilter({ jobKind: 'backfill' }), isOverlapping(pendingReads, range)));
  return rows.map((row) => row.type);
}

export function addPendingReads(
  orm: Orm,
  jobKind: ReadJobKind,
  requests: readonly ReadRequest[],
): Promise<void> {
  const rows = requests.map((request) => ({ jobKind, ...toColumns(request) }));
  return insertRows(orm, pendingReads, rows);
}

export async function deletePendingReads(orm: Orm, filter: PendingReadFilter): Promise<void> {
  await orm.delete(pendingReads).where(matchesFilter(filter));
}

/** Returns the parts of a partial read outside the range of `result`, as reads not yet repeated. */
function subtractRead(row: PartialReadRow, { range, rejectedCount }: ReadResult): PartialReadRow[] {
  const remainingCount = Math.max(0, row.rejectedCount - rejectedCount);
  const olderPart = { ...row, toDate: addDays(range.from, -1) };
  const newerPart = { ...row, fromDate: addDays(range.to, 1) };
  return [olderPart, newerPart]
    .filter((part) => part.fromDate <= part.toDate)
    .map((part, index) => ({
      ...part,
      // The dates of the rejected records are unknown, so one part carries their count.
      rejectedCount: index === 0 ? remainingCount : 0,
      attemptCount: 0,
    }));
}

/** Removes the pending reads that `result` covers, and records whether it rejected any records. */
export async function recordReadResult(orm: Orm, result: ReadResult): Promise<void> {
  const { type, range, rejectedCount } = result;
  await orm.delete(pendingReads).where(isCoveredBy(pendingReads, result));

  const superseded = await orm
    .delete(partialReads)
    .where(and(eq(partialReads.type, type), isOverlapping(partialReads, range)))
    .returning();
  const rows = superseded.flatMap((row) => subtractRead(row, result));
  if (rejectedCount > 0) {
    const attemptCount = Math.max(0, ...superseded.map((row) => row.attemptCount)) + 1;
    rows.push({ ...toColumns(result), rejectedCount, attemptCount });
  }
  await insertRows(orm, partialReads, rows);
}

/** Returns the partial reads with fewer than `maxAttemptCount` attempts. */
export async function listPartialReads(orm: Orm, maxAttemptCount: number): Promise<ReadRequest[]> {
  const rows = await orm
    .select()
    .from(partialReads)
    .where(lt(partialReads.attemptCount, maxAttemptCount));
  return rows.map(toRequest);
}

export async function countRejectedRecords(orm: Orm): Promise<number> {
  const [row] = await orm.select({ total: sum(partialReads.rejectedCount) }).from(partialReads);
  return Number(row?.total ?? 0);
}
