import { isInRange, type DateRange, type LocalDate } from '@/domain/dates';
import type { ParsedRecords } from './reader.types';

export interface PointResult<Item> {
  /** Null when the point is invalid or holds no reading. */
  record: Item | null;
  /** True when some or all of the point is unusable. */
  isRejected: boolean;
}

export const REJECTED_POINT: PointResult<never> = { record: null, isRejected: true };

/**
 * Returns the records that are inside `range`, unique and sorted by id, or by date when they have
 * none. A record outside `range` or in conflict with another contradicts the request, so it counts
 * as rejected.
 */
export function collectRecords<Item extends { id?: string; localDate: LocalDate }>(
  results: PointResult<Item>[],
  range: DateRange,
): ParsedRecords<Item> {
  const getKey = (record: Item) => record.id ?? record.localDate;
  const recordByKey = new Map<string, Item>();

  function isAcceptable(record: Item): boolean {
    const duplicate = recordByKey.get(getKey(record));
    if (duplicate) return JSON.stringify(duplicate) === JSON.stringify(record);
    return isInRange(record.localDate, range);
  }

  let rejectedCount = 0;
  for (const { record, isRejected } of results) {
    const isDropped = record !== null && !isAcceptable(record);
    if (isRejected || isDropped) rejectedCount += 1;
    if (record && !isDropped) recordByKey.set(getKey(record), record);
  }
  const records = [...recordByKey.values()];
  records.sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
  return { records, rejectedCount };
}
