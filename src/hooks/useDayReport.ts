import { useCallback } from 'react';
import { useCurrentHour, useToday } from '@/contexts/TimeProvider';
import { readDayReport } from '@/db/day-report.repository';
import type { LocalDate } from '@/domain/dates';
import type { DayReport } from '@/domain/day-report.types';
import { readMetric, type MetricReading } from '@/lib/metrics/metric-reading';
import type { MetricKey } from '@/lib/metrics/metric-table';
import { useLiveQuery } from './useLiveQuery';
import { useMetrics } from './useMetrics';

export function useDayReport(date: LocalDate) {
  return useLiveQuery({
    key: ['dayReport', date],
    topics: ['history', 'sync'],
    read: (orm) => readDayReport(orm, date),
  });
}

/** Returns a function that reads one metric from a report, in the user's units. */
export function useMetricReader(): (report: DayReport, key: MetricKey) => MetricReading {
  const metrics = useMetrics();
  const today = useToday();
  const isBeforeNoon = useCurrentHour() < 12;
  return useCallback(
    (report, key) =>
      readMetric(metrics[key], report, { isToday: report.day.localDate === today, isBeforeNoon }),
    [metrics, today, isBeforeNoon],
  );
}
