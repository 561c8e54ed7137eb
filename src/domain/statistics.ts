import { MINUTES_PER_DAY } from './dates';

/** Absorbs binary representation error, so that 42.5 computed as 42.49999999999999 rounds up. */
const ROUNDING_EPSILON = 1e-9;

export function roundHalfUp(value: number, decimals = 0): number {
  const factor = 10 ** decimals;
  return Math.floor(value * factor + 0.5 + ROUNDING_EPSILON) / factor;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function isPresent<Value>(value: Value | null | undefined): value is Value {
  return value !== null && value !== undefined;
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Sample standard deviation (n − 1). `values` must have at least two elements. */
export function computeSampleSd(values: readonly number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1));
}

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

/** Circular mean and SD of times of day, in minutes: 23:50 and 00:10 average to midnight. */
export function computeCircularStats(minutesOfDay: readonly number[]) {
  const angles = minutesOfDay.map((minute) => minute * RADIANS_PER_MINUTE);
  const meanSine = computeMean(angles.map(Math.sin));
  const meanCosine = computeMean(angles.map(Math.cos));
  const resultantLength = clamp(Math.hypot(meanSine, meanCosine), Number.EPSILON, 1);
  const signedMean = roundHalfUp(Math.atan2(meanSine, meanCosine) / RADIANS_PER_MINUTE, 6);
  return {
    mean: (signedMean + MINUTES_PER_DAY) % MINUTES_PER_DAY,
    sd: Math.sqrt(2 * Math.log(1 / resultantLength)) / RADIANS_PER_MINUTE,
  };
}

/** Returns null when `values` holds no number. */
export function getExtent(
  values: readonly (number | null | undefined)[],
): { min: number; max: number } | null {
  const numbers = values.filter((value) => typeof value === 'number');
  return numbers.length === 0 ? null : { min: Math.min(...numbers), max: Math.max(...numbers) };
}
