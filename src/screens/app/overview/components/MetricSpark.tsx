import { View } from 'react-native';
import { SparkBars } from '@/components/charts/SparkBars';
import { SparkLine } from '@/components/charts/SparkLine';
import { isPresent } from '@/domain/statistics';
import { getUsualBand } from '@/lib/metrics/baseline-text';
import type { MetricReading } from '@/lib/metrics/metric-reading';

const DAY_COUNT = 14;
const MIN_VALUE_COUNT = 2;

interface MetricSparkProps {
  reading: MetricReading;
  className?: string;
}

/** The two weeks that end on the reading's day. */
export function MetricSpark({ reading, className }: MetricSparkProps) {
  const { metric, baseline } = reading;
  const values = reading.recentValues.slice(-DAY_COUNT);
  if (values.filter(isPresent).length < MIN_VALUE_COUNT) return null;

  return (
    <View className={className}>
      {metric.isRunningTotal ? (
        <SparkBars values={values} color={metric.color} />
      ) : (
        <SparkLine
          values={values}
          color={metric.color}
          band={baseline && getUsualBand(baseline, metric)}
        />
      )}
    </View>
  );
}
