import { computeMean, computeSampleSd, isPresent } from './statistics';

/** A baseline covers this many dates before the day shown, never the day itself. */
export const BASELINE_DAY_COUNT = 30;
export const MIN_BASELINE_VALUE_COUNT = 7;

export interface Baseline {
  mean: number;
  sd: number;
  valueCount: number;
}

/** `usual` is within one SD of the mean. */
export type BaselinePosition = 'above' | 'usual' | 'below';

/** Skips missing values. Returns null with fewer than `MIN_BASELINE_VALUE_COUNT`. */
export function computeBaseline(values: readonly (number | null)[]): Baseline | null {
  const presentValues = values.filter(isPresent);
  if (presentValues.length < MIN_BASELINE_VALUE_COUNT) return null;
  return {
    mean: computeMean(presentValues),
    sd: computeSampleSd(presentValues),
    valueCount: presentValues.length,
  };
}

export function getBaselinePosition(value: number, baseline: Baseline): BaselinePosition {
  if (Math.abs(value - baseline.mean) <= baseline.sd) return 'usual';
  return value > baseline.mean ? 'above' : 'below';
}

/** Returns the values that count as `usual`. */
export function getUsualRange({ mean, sd }: Baseline) {
  return { min: mean - sd, max: mean + sd };
}
