import type { DataType } from '@/domain/data-types';
import { addDays, getTrailingRange, type DateRange, type LocalDate } from '@/domain/dates';
import type { HealthSource } from './health-source';

export const RECENT_DAY_COUNT = 3;

/** The 30-day baseline, plus the 7 days of the weekly age delta. */
const BASELINE_INPUT_DAY_COUNT = 37;

/** Returns the range of `type` that `HealthSource.fetchDay` reads for `localDate`. */
export function getDayReadRange(type: DataType, localDate: LocalDate): DateRange {
  switch (type) {
    case 'hrvMs':
    case 'restingHr':
    case 'vo2max':
      return getTrailingRange(localDate, BASELINE_INPUT_DAY_COUNT);
    case 'heartRate':
      // UTC dates: one more on each side covers every offset and the evening before the first night.
      return { from: addDays(localDate, -RECENT_DAY_COUNT), to: addDays(localDate, 1) };
    default:
      return getTrailingRange(localDate, RECENT_DAY_COUNT);
  }
}

/** Derives `HealthSource.fetchDay` from a source's `fetchRange`. */
export function createFetchDay(fetchRange: HealthSource['fetchRange']): HealthSource['fetchDay'] {
  return (localDate, types, signal) =>
    types.map((type) => {
      const request = { type, range: getDayReadRange(type, localDate) };
      return { ...request, result: fetchRange(request, signal) };
    });
}
