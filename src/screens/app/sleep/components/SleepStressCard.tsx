import { View } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { TitledAbsenceCard } from '@/components/metrics/TitledAbsenceCard';
import type { Night } from '@/domain/sleep/night';
import type { StressCurve } from '@/domain/sleep/stress-curve';
import { formatSpokenReading, type MetricReading } from '@/lib/metrics/metric-reading';
import { STRESS_CHART_CAPTION } from '../lib/stress-text';
import { StressChart } from './StressChart';

interface SleepStressCardProps {
  reading: MetricReading;
  night: Night;
  curve: StressCurve | null;
  onOpenDetails: () => void;
}

export function SleepStressCard({ reading, night, curve, onOpenDetails }: SleepStressCardProps) {
  const { metric } = reading;
  if (reading.value === null) {
    return <TitledAbsenceCard title={metric.fullLabel} absence={reading.absence} />;
  }

  return (
    <Card>
      <View accessible role="group" aria-label={formatSpokenReading(reading)}>
        <CardHeader
          title={metric.fullLabel}
          subtitle={STRESS_CHART_CAPTION}
          trailing={<Figure value={metric.formatValue(reading.value)} unit={metric.unit} />}
        />
      </View>
      {curve && <StressChart night={night} curve={curve} height={110} />}
      <View className="flex-row flex-wrap items-center gap-3">
        <AppText variant="caption" tone="muted" className="shrink grow basis-32">
          Starts 2 hours before you fell asleep.
        </AppText>
        <AppButton isCompact variant="secondary" label="Details" onPress={onOpenDetails} />
      </View>
    </Card>
  );
}
