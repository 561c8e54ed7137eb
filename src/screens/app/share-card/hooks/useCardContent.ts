import { useState } from 'react';
import { useDataset } from '@/contexts/runtime-context';
import type { DayReport } from '@/domain/day-report.types';
import { useMetricReader } from '@/hooks/useDayReport';
import { METRIC_KEYS, type MetricKey } from '@/lib/metrics/metric-table';
import { arrangeReadings, type CardContent } from '../card-content';

const DEFAULT_KEYS: MetricKey[] = ['readiness', 'sleepMin', 'hrvMs', 'steps'];

/** Offers the metrics that have a value in `report`. The selection outlasts a day without one. */
export function useCardContent(report: DayReport | undefined) {
  const { isSample } = useDataset();
  const readMetric = useMetricReader();
  const [selectedKeys, setSelectedKeys] = useState(DEFAULT_KEYS);

  const readings = report ? METRIC_KEYS.map((key) => ({ key, ...readMetric(report, key) })) : [];
  const presentReadings = readings.filter((reading) => reading.value !== null);
  const layout = arrangeReadings(presentReadings.filter(({ key }) => selectedKeys.includes(key)));
  const content: CardContent | null =
    report && layout ? { date: report.day.localDate, isSample, ...layout } : null;

  return {
    content,
    options: presentReadings.map(({ key, metric }) => ({ value: key, label: metric.label })),
    absentLabels: readings.filter(({ value }) => value === null).map(({ metric }) => metric.label),
    selectedKeys,
    setSelectedKeys,
  };
}
