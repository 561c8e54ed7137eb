import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ArcGauge } from '@/components/charts/ArcGauge';
import { Delta } from '@/components/Delta';
import { Figure } from '@/components/Figure';
import { describeBaseline } from '@/lib/metrics/baseline-text';
import {
  formatSpokenReading,
  POSITION_LABELS,
  type PresentReading,
} from '@/lib/metrics/metric-reading';

export function ReadinessGaugeCard({ reading }: { reading: PresentReading }) {
  const { metric, value, position, delta } = reading;
  return (
    <Card
      spokenLabel={`${formatSpokenReading(reading)} ${describeBaseline(reading)}`}
      className="items-center gap-0.5"
    >
      <View className="-mb-4">
        <ArcGauge value={value} max={100} color={metric.color}>
          <Figure size="xl" value={metric.formatValue(value)} />
          <AppText variant="caption" hasScaleLimit tone="muted" className="-mt-2">
            out of 100
          </AppText>
        </ArcGauge>
      </View>
      {position && (
        <AppText variant="title" className="text-center">
          {POSITION_LABELS[position]}
        </AppText>
      )}
      {delta ? (
        <Delta {...delta} className="text-center" />
      ) : (
        <AppText variant="caption" tone="muted" className="text-center">
          {describeBaseline(reading)}
        </AppText>
      )}
    </Card>
  );
}
