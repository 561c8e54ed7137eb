import { BASELINE_DAY_COUNT } from '../baselines';
import type { DataType } from '../data-types';
import { expandRange, type DateRange, type LocalDate } from '../dates';
import { AGE_FORMULA } from './age-score';

const AGE_LOOKBACK_DAY_COUNT = AGE_FORMULA.vo2maxDayCount - 1 + AGE_FORMULA.deltaDayCount;

/** How many dates before and after a changed record have scores that read it. */
const DEPENDENT_DAYS: Record<DataType, { before: number; after: number } | null> = {
  sleep: { before: 1, after: 1 },
  hrvMs: { before: 0, after: BASELINE_DAY_COUNT },
  restingHr: { before: 0, after: BASELINE_DAY_COUNT },
  // A UTC date overlaps up to two local dates, and a stress window starts on the evening before.
  heartRate: { before: 1, after: 2 },
  vo2max: { before: 0, after: AGE_LOOKBACK_DAY_COUNT },
  zoneMin: { before: 0, after: 0 },
  steps: null,
  activeMin: null,
  workouts: null,
  weightKg: null,
};

/** Returns the dates to rescore after a change to `type` on `date`, or null if no score reads it. */
export function getDependentRange(type: DataType, date: LocalDate): DateRange | null {
  const days = DEPENDENT_DAYS[type];
  return days && expandRange({ from: date, to: date }, days.before, days.after);
}

/** Returns the records that scoring `range` reads. The inverse of `getDependentRange`. */
export function getInputRanges(range: DateRange) {
  return {
    days: expandRange(range, Math.max(BASELINE_DAY_COUNT, AGE_LOOKBACK_DAY_COUNT), 0),
    heartRate: expandRange(range, 2, 1),
  };
}
