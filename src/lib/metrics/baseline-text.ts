import { getUsualRange, MIN_BASELINE_VALUE_COUNT, type Baseline } from '@/domain/baselines';
import { clamp, isPresent } from '@/domain/statistics';
import { formatCount, formatNumber } from '../format-number';
import { POSITION_LABELS, type MetricReading } from './metric-reading';
import type { Quantity } from './quantities';

/** Mean ± SD can reach values that the quantity cannot. */
export function getUsualBand(baseline: Baseline, { upperLimit = Infinity }: Quantity) {
  const { min, max } = getUsualRange(baseline);
  return { min: clamp(min, 0, upperLimit), max: clamp(max, 0, upperLimit) };
}

/** "Above your usual of 46.0 ± 6.1, from 28 days." */
export function describeBaseline(reading: MetricReading): string {
  const { baseline, recentValues } = reading;
  if (!baseline) {
    if (reading.isBaselineLoading) return 'Your usual range appears once your history has loaded.';
    const valueCount = recentValues.slice(0, -1).filter(isPresent).length;
    return `Your usual range needs ${MIN_BASELINE_VALUE_COUNT} earlier days and has ${valueCount}.`;
  }
  const position = reading.value === null ? null : reading.position;
  const subject = position ? `${POSITION_LABELS[position]} of` : 'Your usual is';
  const usual = `${formatNumber(baseline.mean, 1)} ± ${formatNumber(baseline.sd, 1)}`;
  return `${subject} ${usual}, from ${formatCount(baseline.valueCount, 'day')}.`;
}
