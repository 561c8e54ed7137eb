import type { ValueRange } from '@/components/charts/chart.types';

/** Bars from zero look equal when the shortest is at least this share of the longest. */
const INDISTINCT_RATIO = 0.9;

/** Starts at zero unless `values`, which must not be empty, are too close for that, as weights are. */
export function getBarScale(values: readonly number[]): ValueRange {
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (min === max || min < max * INDISTINCT_RATIO) return { min: 0, max };
  return { min: Math.max(0, Math.floor(min) - 1), max: Math.ceil(max) };
}
