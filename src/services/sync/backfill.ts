import { readConnection } from '@/db/connection.repository';
import { findFirstDataDate } from '@/db/daily-metrics.repository';
import type { Orm } from '@/db/database.types';
import { readCoverage, readUnfinishedJobs, saveJob, updateCoverage } from '@/db/jobs.repository';
import { deletePendingReads } from '@/db/reads.repository';
import { listPermittedTypes } from '@/domain/connection';
import { addDays, getEarlierDate, getTrailingRange, type LocalDate } from '@/domain/dates';
import { advanceJob } from '@/domain/jobs';
import type { SyncJob } from '@/domain/sync.types';
import { getToday } from '@/services/current-date';
import { createHistoryRead, getNewestHistoryDate } from './history-ranges';
import { queueReads } from './read-jobs';
import type { SyncDependencies } from './sync.types';

export const DEFAULT_HISTORY_DAY_COUNT = 90;

export const YEAR_DAY_COUNT = 365;

export type OlderHistoryExtent = 'year' | 'all';

/** Queues the reads that extend every permitted type back to `targetDate`. */
async function queueBackfill(
  orm: Orm,
  { clock, source }: SyncDependencies,
  targetDate: LocalDate,
): Promise<void> {
  const connection = await readConnection(orm);
  if (!connection) return;

  const today = getToday(clock);
  const types = listPermittedTypes(connection);
  const { historyStartDate, backfilledTypes } = await readCoverage(orm);
  const from = getEarlierDate(targetDate, historyStartDate ?? targetDate);
  const reads = types.map((type) => {
    const isPlanned = historyStartDate !== null && backfilledTypes.includes(type);
    const to = isPlanned ? addDays(historyStartDate, -1) : getNewestHistoryDate(type, today);
    return createHistoryRead(type, { from, to });
  });
  await queueReads(orm, { jobKind: 'backfill', reads, today, maxRangeDays: source.maxRangeDays });
  await updateCoverage(orm, { historyStartDate: from, backfilledTypes: types });
}

export function queueDefaultBackfill(orm: Orm, dependencies: SyncDependencies): Promise<void> {
  const range = getTrailingRange(getToday(dependencies.clock), dependencies.historyDayCount);
  return queueBackfill(orm, dependencies, range.from);
}

export async function queueOlderHistory(
  orm: Orm,
  dependencies: SyncDependencies,
  extent: OlderHistoryExtent,
): Promise<void> {
  const today = getToday(dependencies.clock);
  const { historyStartDate } = await readCoverage(orm);
  const newestDate = extent === 'all' ? (historyStartDate ?? today) : today;
  await queueBackfill(orm, dependencies, getTrailingRange(newestDate, YEAR_DAY_COUNT).from);

  const { backfill } = await readUnfinishedJobs(orm);
  if (backfill && extent === 'all') await saveJob(orm, { ...backfill, isOpenEnded: true });
}

function finishBackfill(orm: Orm, backfill: SyncJob): Promise<void> {
  return saveJob(orm, advanceJob({ ...backfill, isOpenEnded: false }, null));
}

/**
 * Once an open-ended backfill has read its whole range, extends it to a year before the oldest
 * data, or finishes it if that year is already read. True if it was extended.
 */
export async function extendBackfill(dependencies: SyncDependencies): Promise<boolean> {
  return dependencies.database.write(async (orm) => {
    const { backfill } = await readUnfinishedJobs(orm);
    if (!backfill?.isOpenEnded || backfill.cursorDate >= backfill.fromDate) return false;

    const firstDataDate = (await findFirstDataDate(orm, backfill.fromDate)) ?? backfill.toDate;
    const targetDate = addDays(firstDataDate, -YEAR_DAY_COUNT);
    const hasWholeHistory = targetDate >= backfill.fromDate;
    if (!hasWholeHistory) {
      await queueBackfill(orm, dependencies, targetDate);
      const extended = (await readUnfinishedJobs(orm)).backfill;
      if (extended && extended.fromDate < backfill.fromDate) return true;
    }
    await finishBackfill(orm, backfill);
    await updateCoverage(orm, { hasWholeHistory });
    return false;
  });
}

/** Cancels the backfill beyond the default range. What is stored stays. */
export async function cancelOlderHistory(orm: Orm, dependencies: SyncDependencies): Promise<void> {
  const { backfill } = await readUnfinishedJobs(orm);
  if (!backfill) return;

  await deletePendingReads(orm, { jobKind: 'backfill' });
  await finishBackfill(orm, backfill);
  await updateCoverage(orm, {
    historyStartDate: addDays(backfill.cursorDate, 1),
    hasWholeHistory: false,
  });
  await queueDefaultBackfill(orm, dependencies);
}
