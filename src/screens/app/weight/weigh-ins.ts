import type { LocalDate } from '@/domain/dates';
import type { DaySummary } from '@/domain/scores/day-scores';
import { roundHalfUp } from '@/domain/statistics';
import type { Metric } from '@/lib/metrics/metric-table';
import { describeDelta, type DeltaDescription } from '@/lib/metrics/quantities';

export interface WeighIn {
  date: LocalDate;
  value: number;
  /** Null for the oldest weigh-in. */
  delta: DeltaDescription | null;
}

/** `days` are oldest first; the result is newest first. */
export function listWeighIns(days: readonly DaySummary[], metric: Metric): WeighIn[] {
  // Rounded first, so that each delta is the difference of the two figures on screen.
  const readings = days.flatMap((day) => {
    const value = metric.readValue(day);
    return value === null
      ? []
      : { date: day.localDate, value: roundHalfUp(value, metric.decimals) };
  });
  return readings
    .map((reading, index) => {
      const previous = readings[index - 1];
      const delta = previous
        ? describeDelta(metric, reading.value - previous.value, 'the one before')
        : null;
      return { ...reading, delta };
    })
    .reverse();
}
