import * as z from 'zod/mini';
import { MINUTE_MS, type Instant, type LocalDate } from '@/domain/dates';
import { getZoneOffsetMin } from '@/domain/time-zones';
import { collectRecords, type PointResult } from './collect-records';
import type { Reader } from './reader.types';
import { buildDateFilter, buildReconcileRequest } from './requests';
import { instantSchema, offsetSchema, resourceIdSchema } from './wire-schemas';

/** The largest page of sleep or exercise sessions. */
const SESSION_PAGE_SIZE = 25;

/** `reconcile` identifies a point by `dataPointName`, and `list` by `name`. */
export const sessionIdShape = {
  dataPointName: z.optional(resourceIdSchema),
  name: z.optional(resourceIdSchema),
};

interface Interval {
  startTime: Instant;
  endTime: Instant;
  startUtcOffset?: number;
  endUtcOffset?: number;
}

export function getIntervalMinutes({ startTime, endTime }: Interval): number {
  return (endTime - startTime) / MINUTE_MS;
}

export function createIntervalSchema(maxMinutes: number): z.ZodMiniType<Interval> {
  const hasValidLength = (interval: Interval) =>
    interval.endTime >= interval.startTime && getIntervalMinutes(interval) <= maxMinutes;
  return z
    .object({
      startTime: instantSchema,
      endTime: instantSchema,
      startUtcOffset: z.optional(offsetSchema),
      endUtcOffset: z.optional(offsetSchema),
    })
    .check(z.refine(hasValidLength));
}

/** Derives the id from `interval` when the point has none. */
export function getSessionId(
  point: { dataPointName?: string; name?: string },
  interval: Interval,
): string {
  return point.dataPointName || point.name || `${interval.startTime}-${interval.endTime}`;
}

/** A missing offset falls back to that of the other end, then to `timeZone`. */
export function getIntervalOffsets(interval: Interval, timeZone: string) {
  const { startTime, endTime, startUtcOffset, endUtcOffset } = interval;
  return {
    startOffsetMin: startUtcOffset ?? endUtcOffset ?? getZoneOffsetMin(startTime, timeZone),
    endOffsetMin: endUtcOffset ?? startUtcOffset ?? getZoneOffsetMin(endTime, timeZone),
  };
}

/** The service filters sleep only by its end, and exercise only by its start. */
export function createSessionReader<Session extends { id: string; localDate: LocalDate }>(
  dataType: 'sleep' | 'exercise',
  filterField: 'civil_start_time' | 'civil_end_time',
  parsePoint: (input: unknown, timeZone: string) => PointResult<Session>,
): Reader<Session> {
  return {
    buildRequest({ range }) {
      const filter = buildDateFilter(`${dataType}.interval.${filterField}`, range);
      return buildReconcileRequest(dataType, filter, SESSION_PAGE_SIZE);
    },
    parsePoints(points, { range, timeZone }) {
      const results = points.map((point) => parsePoint(point, timeZone));
      return collectRecords(results, range);
    },
  };
}
