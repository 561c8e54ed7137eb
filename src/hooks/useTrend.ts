import { useLocale } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { readDaySummaries } from '@/db/scores.repository';
import type { DateRange } from '@/domain/dates';
import { buildTrend, getTrendInputRange, type Trend } from '@/domain/trends';
import type { Metric, MetricKey } from '@/lib/metrics/metric-table';
import { useLiveQuery } from './useLiveQuery';
import { useMetrics } from './useMetrics';

export interface MetricTrend extends Trend {
  metric: Metric;
}

/** One metric over `range`, in the user's units. */
export function useTrend(metricKey: MetricKey, range: DateRange) {
  const metric = useMetrics()[metricKey];
  const today = useToday();
  const { firstWeekday } = useLocale();

  return useLiveQuery<MetricTrend>({
    key: ['trend', metricKey, metric.unit, range, today, firstWeekday],
    topics: ['history'],
    async read(orm) {
      const days = await readDaySummaries(orm, getTrendInputRange(range));
      const points = days.map((day) => ({
        date: day.localDate,
        value: metric.readValue(day),
        isPartial: metric.isRunningTotal === true && day.localDate === today,
      }));
      return { metric, ...buildTrend(points, range, firstWeekday) };
    },
  });
}
