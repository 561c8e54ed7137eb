import type { DataType, ReadRequest } from '@/domain/data-types';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getTrailingRange,
  type LocalDate,
} from '@/domain/dates';
import { createHistoryRead, getNewestHistoryDate } from './history-ranges';

const DAILY_REREAD_DAY_COUNT = 30;

interface CatchUpState {
  today: LocalDate;
  historyStartDate: LocalDate;
  lastReadDate: LocalDate;
  /** The date of the band upload that the previous sync saw; null if none has seen one. */
  lastUploadDate: LocalDate | null;
  hasNewUpload: boolean;
}

/** Lists the re-reads that bring late uploads, edits and deletions older than today's read. */
export function listCatchUpReads(types: readonly DataType[], state: CatchUpState): ReadRequest[] {
  const { today, lastReadDate, lastUploadDate } = state;
  const rereadStart = getTrailingRange(today, DAILY_REREAD_DAY_COUNT).from;
  const sinceLastRead = addDays(lastReadDate, -1);
  // The first upload that a sync sees can hold any number of days.
  const sinceUnknownUpload = state.hasNewUpload ? rereadStart : sinceLastRead;
  const sinceLastUpload = lastUploadDate ? addDays(lastUploadDate, -1) : sinceUnknownUpload;

  // Without the limit, a band left unworn for months would make every sync re-read those months.
  const uploadGapStart = state.hasNewUpload
    ? sinceLastUpload
    : getLaterDate(sinceLastUpload, rereadStart);
  const gapStart = getEarlierDate(sinceLastRead, uploadGapStart);

  return types.map((type) => {
    const isRereadDue = lastReadDate !== today && type !== 'heartRate';
    const start = isRereadDue ? getEarlierDate(gapStart, rereadStart) : gapStart;
    return createHistoryRead(type, {
      from: getLaterDate(start, state.historyStartDate),
      to: getNewestHistoryDate(type, today),
    });
  });
}
