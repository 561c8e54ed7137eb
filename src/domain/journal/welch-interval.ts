import { invIncBeta } from 'mathfn';
import { computeMean, computeSampleSd } from '../statistics';

/** Five metrics are tested at once, so 99% each keeps a tag's false-positive rate near 5%. */
export const CONFIDENCE_PERCENT = 99;

export interface Interval {
  low: number;
  high: number;
}

/** Returns null for a constant sample, whose variance is no estimate of the population's. */
function estimateVariance(sample: number[]): number | null {
  return sample.every((value) => value === sample[0]) ? null : computeSampleSd(sample) ** 2;
}

/**
 * Returns the two-sided critical value of Student's t, from P(|T| > t) = I_x(df/2, 1/2)
 * at x = df / (df + t²).
 */
export function computeCriticalValue(degreesOfFreedom: number): number {
  const betaQuantile = invIncBeta(1 - CONFIDENCE_PERCENT / 100, degreesOfFreedom / 2, 0.5);
  return Math.sqrt((degreesOfFreedom * (1 - betaQuantile)) / betaQuantile);
}

/**
 * Returns the Welch confidence interval of `mean(first) - mean(second)`, or null if both samples
 * are constant. One constant sample takes the other's variance: five equal resting heart rates occur
 * by chance, and a variance of 0 would make the interval far too narrow.
 */
export function computeWelchInterval(first: number[], second: number[]): Interval | null {
  const firstVariance = estimateVariance(first) ?? estimateVariance(second);
  if (firstVariance === null) return null;
  const secondVariance = estimateVariance(second) ?? firstVariance;

  const firstMeanVariance = firstVariance / first.length;
  const secondMeanVariance = secondVariance / second.length;
  const differenceVariance = firstMeanVariance + secondMeanVariance;
  const degreesOfFreedom =
    differenceVariance ** 2 /
    (firstMeanVariance ** 2 / (first.length - 1) + secondMeanVariance ** 2 / (second.length - 1));

  const margin = computeCriticalValue(degreesOfFreedom) * Math.sqrt(differenceVariance);
  const difference = computeMean(first) - computeMean(second);
  return { low: difference - margin, high: difference + margin };
}
