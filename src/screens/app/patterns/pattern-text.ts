import {
  hasEnoughNights,
  MIN_NIGHTS_PER_SIDE,
  type Comparison,
  type MetricPattern,
  type PatternMetric,
  type Sides,
  type TagPattern,
} from '@/domain/journal/patterns';
import { CONFIDENCE_PERCENT, type Interval } from '@/domain/journal/welch-interval';
import { roundHalfUp } from '@/domain/statistics';
import { formatList } from '@/lib/format-list';
import { formatCount, formatNumber } from '@/lib/format-number';
import type { Metric } from '@/lib/metrics/metric-table';
import { getTagOption } from '@/lib/tag-options';

export const NOT_ENOUGH_CHECK_INS = 'Not enough check-ins yet';
const NO_CLEAR_DIFFERENCE = 'No clear difference';

const DECIMALS = 1;

const METRIC_NOUNS: Record<PatternMetric, string> = {
  sleepScore: 'sleep scores',
  stress: 'sleep stress',
  hrvMs: 'HRV',
  restingHr: 'resting heart rate',
  readiness: 'readiness',
};

export const SIDE_LABELS = [
  { side: 'tagged', label: 'With the tag' },
  { side: 'untagged', label: 'Without it' },
] as const;

export function formatMean(mean: number): string {
  return formatNumber(mean, DECIMALS);
}

/** "+2.6", "−7.3" or "0.0" */
function formatSigned(value: number): string {
  return `${roundHalfUp(value, DECIMALS) > 0 ? '+' : ''}${formatNumber(value, DECIMALS)}`;
}

/** Subtracts the rounded means, so that the three numbers on a card add up. */
export function formatDifference({ tagged, untagged }: Sides<number>): string {
  return formatSigned(roundHalfUp(tagged, DECIMALS) - roundHalfUp(untagged, DECIMALS));
}

export function getDifferenceUnit(metric: Metric): string {
  return metric.upperLimit === undefined ? metric.unit : 'points';
}

export function describeInterval(interval: Interval | null): string {
  if (!interval) return 'These nights vary too little to give a range';
  return `${CONFIDENCE_PERCENT}% range: ${formatSigned(interval.low)} to ${formatSigned(interval.high)}`;
}

export function describeOutcome(comparison: Comparison | null): string {
  if (!comparison) return NOT_ENOUGH_CHECK_INS;
  return comparison.direction
    ? `Clearly ${comparison.direction} with the tag`
    : NO_CLEAR_DIFFERENCE;
}

export function describeNightCounts({ tagged, untagged }: Sides<number>): string {
  return `${formatCount(tagged, 'night')} with the tag and ${formatNumber(untagged)} without it`;
}

/** "Alcohol goes with lower HRV and readiness, and higher sleep stress" */
export function describeFinding({ tag, metrics }: TagPattern): string {
  if (metrics.every(({ comparison }) => comparison === null)) return NOT_ENOUGH_CHECK_INS;

  const phrases = ['lower', 'higher'].flatMap((direction) => {
    const nouns = metrics
      .filter(({ comparison }) => comparison?.direction === direction)
      .map(({ metric }) => METRIC_NOUNS[metric]);
    return nouns.length > 0 ? [`${direction} ${formatList(nouns)}`] : [];
  });
  if (phrases.length === 0) return NO_CLEAR_DIFFERENCE;
  return `${getTagOption(tag).label} goes with ${phrases.join(', and ')}`;
}

/** Says what the finding rests on, or what it still needs. */
export function describeBasis({ nightCounts, unrecordedNightCount }: TagPattern): string {
  if (hasEnoughNights(nightCounts)) return `From ${describeNightCounts(nightCounts)}.`;

  const requirement = `Keep checking in, on days with this tag and without it. Each side needs ${MIN_NIGHTS_PER_SIDE} nights.`;
  if (unrecordedNightCount === 0) return requirement;
  return `${requirement} ${formatCount(unrecordedNightCount, 'day has', 'days have')} a check-in but no recorded night yet.`;
}

/** The screen-reader sentence of a metric's card. */
export function describeMetricPattern(
  { nightCounts, comparison }: MetricPattern,
  metric: Metric,
): string {
  const outcome = `${metric.fullLabel}: ${describeOutcome(comparison)}.`;
  if (!comparison) return `${outcome} ${describeNightCounts(nightCounts)}.`;

  const { means, interval } = comparison;
  const sides = SIDE_LABELS.map(
    ({ side, label }) =>
      `${label}, ${formatMean(means[side])} over ${formatCount(nightCounts[side], 'night')}.`,
  );
  const difference = `Difference ${formatDifference(means)} ${getDifferenceUnit(metric)}.`;
  return [outcome, ...sides, difference, `${describeInterval(interval)}.`].join(' ');
}
