import {
  computeBaseline,
  getBaselinePosition,
  type Baseline,
  type BaselinePosition,
} from '@/domain/baselines';
import type { DayReport } from '@/domain/day-report.types';
import { describeAbsence, type Absence, type DayTiming } from './absence';
import type { Metric } from './metric-table';
import { describeDelta, type DeltaDescription } from './quantities';

export const POSITION_LABELS: Record<BaselinePosition, string> = {
  above: 'Above your usual',
  usual: 'About your usual',
  below: 'Below your usual',
};

interface ReadingBase {
  metric: Metric;
  /** The 30 baseline dates and then the day itself. */
  recentValues: (number | null)[];
  baseline: Baseline | null;
  /** True while the sync has yet to read some of the baseline's dates. */
  isBaselineLoading: boolean;
}

export interface PresentReading extends ReadingBase {
  value: number;
  /** `delta` and `position` are null without a baseline. */
  delta: DeltaDescription | null;
  position: BaselinePosition | null;
  /** True for today's running totals, which say "so far". */
  isPartial: boolean;
}

export interface AbsentReading extends ReadingBase {
  value: null;
  absence: Absence;
}

/** One metric on one day, compared with its 30-day baseline. */
export type MetricReading = PresentReading | AbsentReading;

export function readMetric(metric: Metric, report: DayReport, timing: DayTiming): MetricReading {
  const value = metric.readValue(report.day);
  const baselineValues = report.baselineDays.map(metric.readValue);
  const baseline = computeBaseline(baselineValues);
  const isBaselineLoading = metric.dataTypes.some((type) =>
    report.loadingBaselineTypes.includes(type),
  );
  const reading = { metric, baseline, isBaselineLoading, recentValues: [...baselineValues, value] };
  if (value === null)
    return { ...reading, value, absence: describeAbsence(metric, report, timing) };

  return {
    ...reading,
    value,
    delta: baseline && describeDelta(metric, value - baseline.mean, 'usual'),
    position: baseline && getBaselinePosition(value, baseline),
    isPartial: timing.isToday && metric.isRunningTotal === true,
  };
}

/** "Resting heart rate: 54 beats per minute, down 2 beats per minute vs usual." */
export function formatSpokenReading(reading: MetricReading): string {
  const { metric } = reading;
  if (reading.value === null) return `${metric.fullLabel}: ${reading.absence.message}.`;

  const scale = metric.upperLimit ? ` out of ${metric.upperLimit}` : '';
  const partial = reading.isPartial ? ' so far' : '';
  const delta = reading.delta ? `, ${reading.delta.spokenText}` : '';
  return `${metric.fullLabel}: ${metric.formatSpoken(reading.value)}${scale}${partial}${delta}.`;
}
