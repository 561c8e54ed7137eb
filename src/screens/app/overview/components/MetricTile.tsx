import { Tile } from '@/components/Tile';
import { memoizeByValue } from '@/lib/memoize-component';
import type { MetricReading } from '@/lib/metrics/metric-reading';
import { useMetricCardProps } from '../hooks/useMetricCardProps';
import { MetricSpark } from './MetricSpark';
import { ReadingSummary } from './ReadingSummary';

export const MetricTile = memoizeByValue(function MetricTile({
  reading,
}: {
  reading: MetricReading;
}) {
  const { label, icon, color } = reading.metric;
  const cardProps = useMetricCardProps(reading);
  return (
    <Tile title={label} icon={icon} color={color} {...cardProps}>
      <ReadingSummary reading={reading} />
      <MetricSpark reading={reading} className="mt-auto" />
    </Tile>
  );
});
