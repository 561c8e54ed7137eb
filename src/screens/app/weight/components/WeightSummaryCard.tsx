import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Delta } from '@/components/Delta';
import { Figure } from '@/components/Figure';
import { AbsenceCard } from '@/components/metrics/AbsenceCard';
import { AbsenceNote } from '@/components/metrics/AbsenceNote';
import { BaselineComparison } from '@/components/metrics/BaselineComparison';
import { useSettings } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import type { DayReport } from '@/domain/day-report.types';
import type { DailyReading } from '@/domain/records';
import { formatShortDate } from '@/lib/format-date';
import { describeBaseline } from '@/lib/metrics/baseline-text';
import { formatSpokenReading, type MetricReading } from '@/lib/metrics/metric-reading';
import { convertWeight, WEIGHTS } from '@/lib/metrics/quantities';

function EarlierWeighIn({ localDate, value: weightKg }: DailyReading<'weightKg'>) {
  const { unitsWeight } = useSettings();
  const today = useToday();
  const { formatValue, unit } = WEIGHTS[unitsWeight];
  return (
    <View accessible className="items-center self-stretch border-b border-separator pb-4">
      <Figure size="xl" value={formatValue(convertWeight(weightKg, unitsWeight))} unit={unit} />
      <AppText variant="caption" tone="muted" className="text-center">
        Last weighed {formatShortDate(localDate, today)}
      </AppText>
    </View>
  );
}

interface WeightSummaryCardProps extends Pick<DayReport, 'latestWeight'> {
  reading: MetricReading;
}

export function WeightSummaryCard({ reading, latestWeight }: WeightSummaryCardProps) {
  const { metric } = reading;
  if (reading.value === null) {
    if (!latestWeight) return <AbsenceCard reading={reading} />;
    return (
      <Card>
        <EarlierWeighIn {...latestWeight} />
        <AbsenceNote absence={reading.absence} />
      </Card>
    );
  }

  return (
    <Card spokenLabel={`${formatSpokenReading(reading)} ${describeBaseline(reading)}`}>
      <View className="items-center">
        <Figure size="xl" value={metric.formatValue(reading.value)} unit={metric.unit} />
        {reading.delta && <Delta {...reading.delta} className="text-center" />}
      </View>
      <BaselineComparison reading={reading} />
    </Card>
  );
}
