import { addDays, getEarlierDate, toUtcDate, type LocalDate } from '../dates';
import type { HistoryCoverage, JobKind, SyncJob } from '../sync.types';

/** The coverage of a history that has been read at least once. */
export interface BoundedCoverage extends HistoryCoverage {
  historyStartDate: LocalDate;
  lastReadDate: LocalDate;
}

function isBounded(coverage: HistoryCoverage): coverage is BoundedCoverage {
  return coverage.historyStartDate !== null && coverage.lastReadDate !== null;
}

/** Narrows `coverage`, which includes planned reads, to the dates that no unfinished job owes. */
export function getCompletedCoverage(
  coverage: HistoryCoverage,
  { backfill, background }: Partial<Record<JobKind, SyncJob>>,
): BoundedCoverage | null {
  if (!isBounded(coverage)) return null;
  const { historyStartDate, lastReadDate, hasWholeHistory } = coverage;
  return {
    ...coverage,
    historyStartDate: backfill ? addDays(backfill.cursorDate, 1) : historyStartDate,
    hasWholeHistory: hasWholeHistory && !backfill,
    lastReadDate: getEarlierDate(lastReadDate, background?.fromDate ?? lastReadDate),
  };
}

/** Returns the date from which the service can hold data that `coverage` lacks. */
function getFirstOpenDate({ lastReadDate, lastSeenUploadAt }: BoundedCoverage): LocalDate {
  const lastUploadDate = lastSeenUploadAt === null ? lastReadDate : toUtcDate(lastSeenUploadAt);
  return addDays(getEarlierDate(lastReadDate, lastUploadDate), -1);
}

/** Joins two coverages. With a gap between them, the result ends before it, so that a sync reads it. */
export function mergeCoverage(stored: HistoryCoverage, restored: BoundedCoverage): BoundedCoverage {
  if (!isBounded(stored)) return restored;

  const [earlier, later] =
    restored.lastReadDate > stored.lastReadDate ? [stored, restored] : [restored, stored];
  if (later.historyStartDate <= earlier.historyStartDate) return later;

  const hasGap = later.historyStartDate >= getFirstOpenDate(earlier);
  const { lastReadDate, lastSeenUploadAt } = hasGap ? earlier : later;
  const backfilledTypes = earlier.backfilledTypes.filter((type) =>
    later.backfilledTypes.includes(type),
  );
  return { ...earlier, backfilledTypes, lastReadDate, lastSeenUploadAt };
}
