import type { DataType, ReadRequest } from '@/domain/data-types';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates';
import { getDayReadRange } from '@/services/health/day-reads';

/** Heart rate is read by UTC date, one day earlier, to include the evening before the first night. */
const HEART_RATE_LEAD_DAYS = 1;

function shiftHeartRateRange({ type, range }: ReadRequest, dayCount: number): DateRange {
  if (type !== 'heartRate') return range;
  return { from: addDays(range.from, dayCount), to: addDays(range.to, dayCount) };
}

/** Returns the read of `type` for the local dates `range`, whose following date is already read. */
export function createHistoryRead(type: DataType, range: DateRange): ReadRequest {
  return { type, range: shiftHeartRateRange({ type, range }, -HEART_RATE_LEAD_DAYS) };
}

/** The inverse of `createHistoryRead`. */
export function getLocalRange(read: ReadRequest): DateRange {
  return shiftHeartRateRange(read, HEART_RATE_LEAD_DAYS);
}

/** Returns the newest local date of `type` that a read of `today` does not cover. */
export function getNewestHistoryDate(type: DataType, today: LocalDate): LocalDate {
  return addDays(getLocalRange({ type, range: getDayReadRange(type, today) }).from, -1);
}
