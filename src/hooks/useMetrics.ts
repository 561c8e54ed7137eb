import { useSettings } from '@/contexts/runtime-context';
import { METRIC_TABLES, type MetricTable } from '@/lib/metrics/metric-table';

/** Returns the metric table in the user's units. */
export function useMetrics(): MetricTable {
  return METRIC_TABLES[useSettings().unitsWeight];
}
