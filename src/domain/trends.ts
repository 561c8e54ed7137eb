import { BASELINE_DAY_COUNT, computeBaseline, type Baseline } from './baselines';
import {
  addDays,
  countDays,
  getEarlierDate,
  getTrailingRange,
  getWeekRange,
  isInRange,
  splitRange,
  type DateRange,
  type LocalDate,
} from './dates';
import { computeMean, isPresent } from './statistics';

export const TREND_DAY_COUNTS = [7, 30, 90, 365] as const;

export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

/** The previous period needs this share of the current one's values to be compared with it. */
const MIN_COMPARISON_RATIO = 0.5;

/** With fewer recorded days than `minRecordedDayCount`, the daily line is readable alone. */
export const ROLLING_AVERAGE = { dayCount: 7, minValueCount: 2, minRecordedDayCount: 45 };

export interface TrendPoint {
  date: LocalDate;
  value: number | null;
  /** True for a total that is still growing. It is drawn, but no average includes it. */
  isPartial: boolean;
}

export interface Average {
  mean: number;
  valueCount: number;
}

export interface WeeklyAverage {
  range: DateRange;
  average: Average | null;
}

export interface Trend {
  range: DateRange;
  /** One for every date of `range`, oldest first. */
  points: TrendPoint[];
  recordedDayCount: number;
  /** The trailing average at each of `points`. Null for a short or sparse series. */
  rollingAverages: (number | null)[] | null;
  average: Average | null;
  /** `average` minus that of the equally long period before `range`. */
  delta: number | null;
  /** The baseline of the last date of `range`. */
  baseline: Baseline | null;
  /** Newest first, back to the oldest one with a value. */
  weeks: WeeklyAverage[];
}

/** Returns the dates that `buildTrend` reads for `range`. */
export function getTrendInputRange(range: DateRange): DateRange {
  return getTrailingRange(range.to, Math.max(2 * countDays(range), BASELINE_DAY_COUNT + 1));
}

function listFinalValues(points: readonly TrendPoint[], range: DateRange): number[] {
  return points
    .filter((point) => !point.isPartial && isInRange(point.date, range))
    .map((point) => point.value)
    .filter(isPresent);
}

function computeAverage(points: readonly TrendPoint[], range: DateRange): Average | null {
  const values = listFinalValues(points, range);
  return values.length > 0 ? { mean: computeMean(values), valueCount: values.length } : null;
}

function computeRollingAverage(points: readonly TrendPoint[], endIndex: number): number | null {
  const values = points
    .slice(Math.max(0, endIndex + 1 - ROLLING_AVERAGE.dayCount), endIndex + 1)
    .map((point) => (point.isPartial ? null : point.value))
    .filter(isPresent);
  return values.length >= ROLLING_AVERAGE.minValueCount ? computeMean(values) : null;
}

function computeDelta(current: Average | null, previous: Average | null): number | null {
  if (!current || !previous) return null;
  const isComparable = previous.valueCount >= current.valueCount * MIN_COMPARISON_RATIO;
  return isComparable ? current.mean - previous.mean : null;
}

/** The oldest week keeps its dates before `range`, so that its average is the same in every range. */
function listWeeks(range: DateRange, firstWeekday: number): DateRange[] {
  const { from } = getWeekRange(range.from, firstWeekday);
  const { to } = getWeekRange(range.to, firstWeekday);
  return splitRange({ from, to }, 7).map((week) => ({
    from: week.from,
    to: getEarlierDate(week.to, range.to),
  }));
}

/** `inputPoints` cover `getTrendInputRange(range)`, oldest first. `firstWeekday` is 0 for Sunday. */
export function buildTrend(
  inputPoints: readonly TrendPoint[],
  range: DateRange,
  firstWeekday: number,
): Trend {
  const points = inputPoints.filter((point) => isInRange(point.date, range));
  const recordedDayCount = points.filter((point) => point.value !== null).length;
  const firstIndex = inputPoints.length - points.length;
  const average = computeAverage(points, range);
  const previousRange = getTrailingRange(addDays(range.from, -1), countDays(range));
  const baselineRange = getTrailingRange(addDays(range.to, -1), BASELINE_DAY_COUNT);
  const weeks = listWeeks(range, firstWeekday).map((week) => ({
    range: week,
    average: computeAverage(inputPoints, week),
  }));
  return {
    range,
    points,
    recordedDayCount,
    rollingAverages:
      recordedDayCount >= ROLLING_AVERAGE.minRecordedDayCount
        ? points.map((_, index) => computeRollingAverage(inputPoints, firstIndex + index))
        : null,
    average,
    delta: computeDelta(average, computeAverage(inputPoints, previousRange)),
    baseline: computeBaseline(listFinalValues(inputPoints, baselineRange)),
    weeks: weeks.slice(0, weeks.findLastIndex((week) => week.average !== null) + 1),
  };
}
