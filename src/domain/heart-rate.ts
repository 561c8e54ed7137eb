import { getUtcMidnight, MINUTE_MS, type Instant } from './dates';
import type { HeartRateDay } from './records';

/** `start` is inclusive and `end` exclusive. Both are on whole minutes. */
export interface TimeWindow {
  start: Instant;
  end: Instant;
}

/** Returns one element per minute of `timeWindow`, null where there is no reading. */
export function sliceHeartRate(
  days: readonly HeartRateDay[],
  timeWindow: TimeWindow,
): (number | null)[] {
  const minuteCount = Math.max(0, (timeWindow.end - timeWindow.start) / MINUTE_MS);
  const readings = new Array<number | null>(minuteCount).fill(null);
  for (const { utcDate, bpm } of days) {
    const dayStartIndex = (getUtcMidnight(utcDate) - timeWindow.start) / MINUTE_MS;
    const endIndex = Math.min(minuteCount, dayStartIndex + bpm.length);
    for (let index = Math.max(0, dayStartIndex); index < endIndex; index++) {
      readings[index] = bpm[index - dayStartIndex] || null;
    }
  }
  return readings;
}

/** Keeps the readings of `preferred`, and fills its minutes without one from `fallback`. */
export function mergeHeartRateDays(preferred: HeartRateDay, fallback: HeartRateDay): HeartRateDay {
  return {
    ...preferred,
    bpm: preferred.bpm.map((bpm, index) => bpm || (fallback.bpm[index] ?? 0)),
  };
}
