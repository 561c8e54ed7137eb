import { SparkBars } from '@/components/charts/SparkBars';
import { SparkLine } from '@/components/charts/SparkLine';
import { getUsualBand } from '@/lib/metrics/baseline-text';
import type { MetricReading } from '@/lib/metrics/metric-reading';

const DAY_COUNT = 14;

/** The two weeks that end on the reading's day. */
export function MetricSpark({ reading }: { reading: MetricReading }) {
  const { metric, baseline } = reading;
  const values = reading.recentValues.slice(-DAY_COUNT);
  if (metric.isRunningTotal) return <SparkBars values={values} color={metric.color} />;

  const band = baseline && getUsualBand(baseline, metric);
  return <SparkLine values={values} color={metric.color} band={band} />;
}
