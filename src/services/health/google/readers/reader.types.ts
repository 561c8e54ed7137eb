import type { DateRange, Instant } from '@/domain/dates';
import type { PagedRequest } from '../http/paging';

export interface ReadContext {
  range: DateRange;
  now: Instant;
  /** The device's zone, for points without a UTC offset. */
  timeZone: string;
}

export interface ParsedRecords<Item> {
  records: Item[];
  rejectedCount: number;
}

/** The request and the response parser of one data type. */
export interface Reader<Item> {
  /** Returns null when the range cannot hold data. */
  buildRequest(context: ReadContext): PagedRequest | null;
  parsePoints(points: unknown[], context: ReadContext): ParsedRecords<Item>;
}
