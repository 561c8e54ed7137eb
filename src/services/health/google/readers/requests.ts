import { addDays, type DateRange, type Instant, type LocalDate } from '@/domain/dates';
import type { PagedRequest } from '../http/paging';

export const MAX_PAGE_SIZE = 10_000;

/** Formats `instant` as RFC 3339 in UTC, in whole seconds. */
export function formatInstant(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}

/** `end` is exclusive: the service has only the `>=` and `<` operators. */
export function buildFilter(field: string, start: string, end: string): string {
  return `${field} >= "${start}" AND ${field} < "${end}"`;
}

export function buildDateFilter(field: string, range: DateRange): string {
  return buildFilter(field, range.from, addDays(range.to, 1));
}

/** Unlike `list`, `reconcile` merges the duplicates that several sources record. */
export function buildReconcileRequest(
  dataType: string,
  filter: string,
  pageSize = MAX_PAGE_SIZE,
): PagedRequest {
  return {
    method: 'GET',
    path: `dataTypes/${dataType}/dataPoints:reconcile`,
    params: { filter, pageSize: String(pageSize) },
    itemsKey: 'dataPoints',
  };
}

function toCivilTime(date: LocalDate) {
  const [year, month, day] = date.split('-').map(Number);
  return { date: { year, month, day } };
}

/** Requests totals per local date, merged across sources. */
export function buildDailyRollUpRequest(dataType: string, range: DateRange): PagedRequest {
  return {
    method: 'POST',
    path: `dataTypes/${dataType}/dataPoints:dailyRollUp`,
    // No `pageSize`: the service refuses one below the day count or above the range limit.
    params: {
      range: { start: toCivilTime(range.from), end: toCivilTime(addDays(range.to, 1)) },
      windowSizeDays: 1,
    },
    itemsKey: 'rollupDataPoints',
  };
}
