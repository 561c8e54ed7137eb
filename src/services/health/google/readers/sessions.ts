import * as z from 'zod/mini';
import { MINUTE_MS, type Instant } from '@/domain/dates';
import { getZoneOffsetMin } from '@/domain/time-zones';
import { instantSchema, offsetSchema, resourceIdSchema } from './wire-schemas';

/** The largest page of sleep or exercise sessions. */
export const SESSION_PAGE_SIZE = 25;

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
