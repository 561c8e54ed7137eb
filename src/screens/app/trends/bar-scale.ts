import type { ValueRange } from '@/components/charts/chart.types';
import type { Metric } from '@/lib/metrics/metric-table';

/** Bars from zero look equal when the shortest is at least this share of the longest. */
const INDISTINCT_RATIO = 0.9;

/**
 * Scores, totals and durations start at zero. So do measurements, unless `values`, which must not be
 * empty, are too close for that, as weights are.
 */
export function getBarScale(
  values: readonly number[],
  { upperLimit, isRunningTotal, isDuration }: Partial<Metric> = {},
): ValueRange {
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (upperLimit || isRunningTotal || isDuration) return { min: 0, max: upperLimit ?? max };
  if (min === max || min < max * INDISTINCT_RATIO) return { min: 0, max };
  return { min: Math.max(0, Math.floor(min) - 1), max: Math.ceil(max) };
}
