import { getMinuteOfDay, MINUTES_PER_DAY } from '../dates';
import { computeCircularStats, computeMean, isPresent, roundHalfUp } from '../statistics';
import type { Night } from './night';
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
    meanBedtime: roundHalfUp(bedtimes.mean) % MINUTES_PER_DAY,
    meanWake: roundHalfUp(wakes.mean) % MINUTES_PER_DAY,
    consistencyMin: nights.length >= MIN_CONSISTENCY_NIGHT_COUNT ? bedtimes.sd : null,
  };
}
