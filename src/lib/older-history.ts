import type { SyncStatus } from '@/db/sync-status.repository';
import { needsReconnect } from '@/domain/connection';
import { addDays, getTrailingRange, type LocalDate } from '@/domain/dates';
import { countJobDays } from '@/domain/jobs';
import type { SyncJob } from '@/domain/sync.types';
import {
  DEFAULT_HISTORY_DAY_COUNT,
  YEAR_DAY_COUNT,
  type OlderHistoryExtent,
} from '@/services/sync/backfill';
import { formatMonthYear, formatShortDate } from './format-date';
import { formatCount, formatNumber } from './format-number';

export interface HistoryProgress {
  kind: 'loading';
  message: string;
  /** Null while the end of the history is unknown. */
  percent: number | null;
  /** The default range always loads, so only a longer one can be stopped. */
  canStop: boolean;
}

interface HistoryOffer {
  kind: 'idle';
  message: string;
  /** What can still be loaded. */
  extents: OlderHistoryExtent[];
}

type HistoryStatus = Pick<SyncStatus, 'connection' | 'coverage' | 'jobs'>;

/** "41 of 365 days" or, for an open-ended job, "Back to March 2024". */
export function formatJobProgress(job: SyncJob): string {
  if (job.isOpenEnded) return `Back to ${formatMonthYear(addDays(job.cursorDate, 1))}`;
  const { finishedDays, totalDays } = countJobDays(job);
  return `${formatNumber(finishedDays)} of ${formatCount(totalDays, 'day')}`;
}

function describeProgress(backfill: SyncJob): HistoryProgress {
  const { isOpenEnded, progress } = backfill;
  return {
    kind: 'loading',
    message: formatJobProgress(backfill),
    percent: isOpenEnded ? null : progress,
    canStop: isOpenEnded || countJobDays(backfill).totalDays > DEFAULT_HISTORY_DAY_COUNT,
  };
}

/** Returns null before the first sync. */
export function describeOlderHistory(
  { connection, coverage, jobs }: HistoryStatus,
  today: LocalDate,
  isSample = false,
): HistoryProgress | HistoryOffer | null {
  const { historyStartDate, hasWholeHistory } = coverage;
  if (historyStartDate === null) return null;
  if (connection && jobs.backfill) return describeProgress(jobs.backfill);
  if (hasWholeHistory) {
    return { kind: 'idle', message: 'Your whole history is on this phone.', extents: [] };
  }

  const subject = isSample ? 'The sample is loaded' : 'This phone has your history';
  const start = `${subject} from ${formatShortDate(historyStartDate, today)}.`;
  if (!connection || needsReconnect(connection)) {
    return { kind: 'idle', message: `${start} Connect to load earlier days.`, extents: [] };
  }
  const hasYear = historyStartDate <= getTrailingRange(today, YEAR_DAY_COUNT).from;
  return {
    kind: 'idle',
    message: `${start} Earlier days can load while you use the app.`,
    extents: hasYear ? ['all'] : ['year', 'all'],
  };
}

/** True when the history reaches back to `date` and no backfill is under way. */
export function isHistoryLoadedFrom({ coverage, jobs }: HistoryStatus, date: LocalDate): boolean {
  if (jobs.backfill) return false;
  return coverage.hasWholeHistory || (coverage.historyStartDate ?? date) <= date;
}
