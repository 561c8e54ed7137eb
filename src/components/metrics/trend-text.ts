import { getYear } from '@/domain/dates';
import { isPresent } from '@/domain/statistics';
import { ROLLING_AVERAGE } from '@/domain/trends';
import type { MetricTrend } from '@/hooks/useTrend';
import { describeDelta, type DeltaDescription } from '@/lib/metrics/quantities';

export function describeTrendDelta({
  metric,
  delta,
  points,
}: MetricTrend): DeltaDescription | null {
  if (delta === null) return null;
  return describeDelta(metric, delta, `the ${points.length} days before`);
}

/** "Shaded: your usual range. 29 of 30 days recorded." */
export function formatTrendCaption(trend: MetricTrend): string {
  const { metric, range, baseline, points, recordedDayCount } = trend;
  const spansNewYear = getYear(range.from) !== getYear(range.to);
  const hasPartialValue = points.some((point) => point.isPartial && point.value !== null);
  return [
    trend.rollingAverages && `Bold line: ${ROLLING_AVERAGE.dayCount}-day average.`,
    baseline && recordedDayCount > 0 && 'Shaded: your usual range.',
    `${recordedDayCount} of ${points.length} days recorded.`,
    hasPartialValue && 'Today joins the averages once it ends.',
    metric.scoreKind === 'age' && spansNewYear && 'It steps up at New Year, with your age.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatSpokenTrend({ metric, points, average }: MetricTrend): string {
  const subject = `${metric.fullLabel} over ${points.length} days`;
  if (!average) return `${subject}: no finished days recorded.`;

  const values = points.map((point) => (point.isPartial ? null : point.value)).filter(isPresent);
  const [mean, lowest, highest] = [average.mean, Math.min(...values), Math.max(...values)].map(
    (value) => metric.formatSpoken(value),
  );
  return `${subject}: average ${mean}, lowest ${lowest}, highest ${highest}.`;
}
