import type { Orm } from '@/db/database.types';
import { readCoverage, updateCoverage } from '@/db/jobs.repository';
import { listPartialReads } from '@/db/reads.repository';
import type { DataType, ReadRequest } from '@/domain/data-types';
import type { Instant, LocalDate } from '@/domain/dates';
import type { HistoryCoverage } from '@/domain/sync.types';
import { getDateInZone } from '@/domain/time-zones';
import { queueDefaultBackfill } from './backfill';
import { listCatchUpReads } from './catch-up';
import { queueReads, restrictReads } from './read-jobs';
import type { SyncDependencies } from './sync.types';

/** A partial read is repeated in each sync, then once a day. After that, the service's record is invalid. */
const MAX_PARTIAL_READ_ATTEMPTS = { eachSync: 3, daily: 10 };

interface TodayReport {
  today: LocalDate;
  startedAt: Instant;
  permittedTypes: DataType[];
  failedReads: ReadRequest[];
  /** The band's latest upload; null when it is unknown. */
  uploadAt: Instant | null;
}

function listRereads(report: TodayReport, coverage: HistoryCoverage, timeZone: string) {
  const { historyStartDate, lastReadDate, lastSeenUploadAt, backfilledTypes } = coverage;
  if (historyStartDate === null || lastReadDate === null) return [];

  return listCatchUpReads(backfilledTypes, {
    today: report.today,
    historyStartDate,
    lastReadDate,
    lastUploadDate: lastSeenUploadAt ? getDateInZone(lastSeenUploadAt, timeZone) : null,
    hasNewUpload: report.uploadAt !== null && report.uploadAt !== lastSeenUploadAt,
  });
}

/** Queues all the work that follows a read of today, and advances the coverage past it. */
export async function planAfterToday(
  orm: Orm,
  dependencies: SyncDependencies,
  report: TodayReport,
): Promise<void> {
  const { today, uploadAt, permittedTypes } = report;
  const { clock, source } = dependencies;
  await restrictReads(orm, permittedTypes);

  const coverage = await readCoverage(orm);
  const frequency = coverage.lastReadDate === today ? 'eachSync' : 'daily';
  const partialReads = await listPartialReads(orm, MAX_PARTIAL_READ_ATTEMPTS[frequency]);
  const reads = [
    ...report.failedReads,
    ...partialReads.filter((read) => read.range.to < today),
    ...listRereads(report, coverage, clock.getTimeZone()),
  ].filter((read) => permittedTypes.includes(read.type));
  await queueReads(orm, { jobKind: 'background', reads, today, maxRangeDays: source.maxRangeDays });
  await queueDefaultBackfill(orm, dependencies);

  // The data requests ran beside the device request, so they can have missed a later upload.
  const isUploadCovered = uploadAt !== null && uploadAt <= report.startedAt;
  await updateCoverage(orm, {
    lastReadDate: today,
    lastSeenUploadAt: isUploadCovered ? uploadAt : coverage.lastSeenUploadAt,
  });
}
