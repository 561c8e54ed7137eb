import { wrapMinuteOfDay } from '../dates';
import { computeMean, roundHalfUp } from '../statistics';
import { BALANCE_FORMULA, type SleepBalance } from './sleep-balance';
import type { SleepDay } from './sleep-days';
import { computeSleepTiming, listNights } from './sleep-timing';

export const BEDTIME_FORMULA = {
  catchUpNightCount: 7,
  maxCatchUpMin: 30,
  maxAdvanceMin: 60,
  stepMin: 5,
  /** Fractions are rounded to the printed precision, so that the printed steps are exact. */
  decimals: 2,
} as const;

/** Keeps the division by efficiency finite. */
const MIN_EFFICIENCY = 1;

/** Times of day are minutes after midnight, from 0 up to 1440. Names ending in `Min` are durations. */
export interface SuggestedBedtime {
  minuteOfDay: number;
  /** The number of nights behind the usual values. */
  nightCount: number;
  usualBedtime: number;
  usualWake: number;
  usualEfficiency: number;
  goalMin: number;
  owedMin: number;
  uncappedCatchUpMin: number;
  catchUpMin: number;
  targetAsleepMin: number;
  targetInBedMin: number;
  unroundedBedtime: number;
  roundedBedtime: number;
  earliestBedtime: number;
  /** True when `earliestBedtime` replaced `roundedBedtime`. */
  isLimited: boolean;
}

function computeSleepTarget({ goalMin, shortfallMin }: SleepBalance, usualEfficiency: number) {
  const { catchUpNightCount, maxCatchUpMin, decimals } = BEDTIME_FORMULA;
  const owedMin = Math.max(0, shortfallMin);
  const uncappedCatchUpMin = roundHalfUp(owedMin / catchUpNightCount, decimals);
  const catchUpMin = Math.min(uncappedCatchUpMin, maxCatchUpMin);
  const targetAsleepMin = goalMin + catchUpMin;
  const targetInBedMin = roundHalfUp((100 * targetAsleepMin) / usualEfficiency);
  return { goalMin, owedMin, uncappedCatchUpMin, catchUpMin, targetAsleepMin, targetInBedMin };
}

/** Returns a bedtime for the night after the last of `sleepDays`, or null without a balance. */
export function suggestBedtime(
  sleepDays: readonly SleepDay[],
  balance: SleepBalance,
): SuggestedBedtime | null {
  const { maxAdvanceMin, stepMin, decimals } = BEDTIME_FORMULA;
  const nights = listNights(sleepDays.slice(-BALANCE_FORMULA.lookbackDayCount));
  const timing = computeSleepTiming(nights);
  if (!timing || balance.status === 'insufficientNights') return null;

  const { nightCount, meanBedtime: usualBedtime, meanWake: usualWake } = timing;
  const meanEfficiency = computeMean(nights.map((night) => night.efficiency));
  const usualEfficiency = Math.max(MIN_EFFICIENCY, roundHalfUp(meanEfficiency, decimals));
  const target = computeSleepTarget(balance, usualEfficiency);

  // Counted back from `usualWake` without wrapping, so that they compare across midnight.
  const unrounded = usualWake - target.targetInBedMin;
  const rounded = roundHalfUp(unrounded / stepMin) * stepMin;
  const limit = usualWake - wrapMinuteOfDay(usualWake - usualBedtime) - maxAdvanceMin;
  const earliest = Math.ceil(limit / stepMin) * stepMin;

  return {
    minuteOfDay: wrapMinuteOfDay(Math.max(rounded, earliest)),
    nightCount,
    usualBedtime,
    usualWake,
    usualEfficiency,
    ...target,
    unroundedBedtime: wrapMinuteOfDay(unrounded),
    roundedBedtime: wrapMinuteOfDay(rounded),
    earliestBedtime: wrapMinuteOfDay(earliest),
    isLimited: earliest > rounded,
  };
}
