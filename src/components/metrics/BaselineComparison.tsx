import { AppText } from '@/components/AppText';
import { BaselineRange } from '@/components/charts/BaselineRange';
import { formatNumber } from '@/lib/format-number';
import { describeBaseline, getUsualBand } from '@/lib/metrics/baseline-text';
import type { MetricReading } from '@/lib/metrics/metric-reading';

/** Where a reading lies in its usual range, drawn and in words. Goes in a card. */
export function BaselineComparison({ reading }: { reading: MetricReading }) {
  const { metric, value, baseline } = reading;
  const description = describeBaseline(reading);
  return (
    <>
      {baseline && (
        <BaselineRange
          value={value}
          band={getUsualBand(baseline, metric)}
          color={metric.color}
          summary={description}
          // Rounded to 59, an edge of 58.7 would contradict a reading of 59 that is above it.
          formatValue={(edge) => formatNumber(edge, 1)}
        />
      )}
      <AppText variant="caption" tone="muted">
        {description}
      </AppText>
    </>
  );
}
