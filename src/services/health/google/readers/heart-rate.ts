import {
  addDays,
  floorToMinute,
  getUtcMidnight,
  listDates,
  MINUTE_MS,
  MINUTES_PER_DAY,
} from '@/domain/dates';
import type { HeartRateDay } from '@/domain/records';
import type { Reader } from './reader.types';
import { formatInstant, MAX_PAGE_SIZE } from './requests';
import { MAX_BPM, MIN_BPM, parseUtcTimestamp } from './wire-schemas';

/** Optional chaining makes any JSON value safe to read as this type. */
type UncheckedPoint = {
  startTime?: unknown;
  heartRate?: { beatsPerMinuteAvg?: unknown } | null;
} | null;

function isPlausibleBpm(value: unknown): value is number {
  return typeof value === 'number' && value >= MIN_BPM && value <= MAX_BPM;
}

/** Reads one-minute means. A UTC date without a reading has no record. */
export const heartRateReader: Reader<HeartRateDay> = {
  buildRequest({ range, now }) {
    const start = getUtcMidnight(range.from);
    const end = Math.min(getUtcMidnight(addDays(range.to, 1)), floorToMinute(now));
    if (end <= start) return null;
    return {
      method: 'POST',
      path: 'dataTypes/heart-rate/dataPoints:rollUp',
      params: {
        range: { startTime: formatInstant(start), endTime: formatInstant(end) },
        windowSize: '60s',
        pageSize: MAX_PAGE_SIZE,
      },
      itemsKey: 'rollupDataPoints',
    };
  },

  // A page has 8,640 points, so this loop validates without a schema and allocates nothing.
  parsePoints(points, { range }) {
    const rangeStart = getUtcMidnight(range.from);
    const days = listDates(range).map((utcDate) => ({
      utcDate,
      bpm: new Uint8Array(MINUTES_PER_DAY),
    }));
    let rejectedCount = 0;

    for (const point of points as UncheckedPoint[]) {
      const bpm = point?.heartRate?.beatsPerMinuteAvg;
      if (bpm === 0) continue;
      const minute = Math.floor((parseUtcTimestamp(point?.startTime) - rangeStart) / MINUTE_MS);
      const day = days[Math.floor(minute / MINUTES_PER_DAY)];
      if (day && isPlausibleBpm(bpm)) {
        day.bpm[minute % MINUTES_PER_DAY] = Math.round(bpm);
      } else {
        rejectedCount += 1;
      }
    }
    return { records: days.filter((day) => day.bpm.some(Boolean)), rejectedCount };
  },
};
