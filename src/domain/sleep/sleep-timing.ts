import {
  floorToMinute,
  getMinuteOfDay,
  MINUTE_MS,
  MINUTES_PER_DAY,
  wrapMinuteOfDay,
} from '../dates';
import { computeCircularStats, computeMean, isPresent, roundHalfUp } from '../statistics';
import type { Night } from './night';
import { getOffsetChangeMin } from './night-details';
import type { SleepDay } from './sleep-days';

export const MIN_CONSISTENCY_NIGHT_COUNT = 5;

export interface SleepTiming {
  nightCount: number;
  meanAsleepMin: number;
  /** `meanBedtime` and `meanWake` are circular means, in whole minutes after midnight. */
  meanBedtime: number;
  meanWake: number;
  /** The circular SD of bedtimes. Null below `MIN_CONSISTENCY_NIGHT_COUNT`. */
  consistencyMin: number | null;
}

export function listNights(sleepDays: readonly SleepDay[]): Night[] {
  return sleepDays.map((day) => day.night).filter(isPresent);
}

/** Reads each time at the offset that it was recorded in. Returns null without nights. */
export function computeSleepTiming(nights: readonly Night[]): SleepTiming | null {
  if (nights.length === 0) return null;
  const bedtimes = computeCircularStats(
    nights.map((night) => getMinuteOfDay(night.bedtime, night.bedtimeOffsetMin)),
  );
  const wakes = computeCircularStats(
    nights.map((night) => getMinuteOfDay(night.wake, night.wakeOffsetMin)),
  );
  return {
    nightCount: nights.length,
    meanAsleepMin: computeMean(nights.map((night) => night.asleepMin)),
    meanBedtime: wrapMinuteOfDay(roundHalfUp(bedtimes.mean)),
    meanWake: wrapMinuteOfDay(roundHalfUp(wakes.mean)),
    consistencyMin: nights.length >= MIN_CONSISTENCY_NIGHT_COUNT ? bedtimes.sd : null,
  };
}

/**
 * Returns the wall-clock bedtime and wake of `night` in minutes that do not wrap at midnight.
 * `start` is within 12 hours of `meanBedtime`, so that 23:50 and 00:10 are 20 minutes apart.
 */
export function getClockSpan(night: Night, meanBedtime: number) {
  const origin = meanBedtime - MINUTES_PER_DAY / 2;
  const bedtime = getMinuteOfDay(night.bedtime, night.bedtimeOffsetMin);
  const start = origin + wrapMinuteOfDay(bedtime - origin);
  const elapsedMin = (floorToMinute(night.wake) - floorToMinute(night.bedtime)) / MINUTE_MS;
  return { start, end: start + elapsedMin + getOffsetChangeMin(night) };
}
