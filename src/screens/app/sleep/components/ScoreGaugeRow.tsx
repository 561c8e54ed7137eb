import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ArcGauge } from '@/components/charts/ArcGauge';
import { Figure } from '@/components/Figure';
import type { PresentReading } from '@/lib/metrics/metric-reading';

/** A score in its gauge, with `children` beside it or, when they do not fit, below it. */
export function ScoreGaugeRow({
  reading,
  children,
}: PropsWithChildren<{ reading: PresentReading }>) {
  const { metric, value } = reading;
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 xs:gap-x-5">
      <ArcGauge value={value} max={100} color={metric.color} size={112}>
        <Figure value={metric.formatValue(value)} size="md" />
      </ArcGauge>
      <View className="shrink grow basis-[7.5rem] pb-2">{children}</View>
    </View>
  );
}
