import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ArcGauge } from '@/components/charts/ArcGauge';
import { Delta } from '@/components/Delta';
import { Figure } from '@/components/Figure';
import { AbsenceCard } from '@/components/metrics/AbsenceCard';
import { StatRow } from '@/components/StatRow';
import { STRAIN_FORMULA } from '@/domain/scores/strain-score';
import { formatSpokenReading, type MetricReading } from '@/lib/metrics/metric-reading';
import { formatOptionalNumber } from '../workout-text';

interface StrainCardProps {
  strain: MetricReading;
  totals: MetricReading[];
}

export function StrainCard({ strain, totals }: StrainCardProps) {
  const stats = totals.map(({ metric, value }) => ({
    label: metric.label,
    value: formatOptionalNumber(value),
  }));
  if (strain.value === null) {
    const hasTotals = totals.some((total) => total.value !== null);
    return <AbsenceCard reading={strain}>{hasTotals && <StatRow stats={stats} />}</AbsenceCard>;
  }

  const { metric, value, delta, isPartial } = strain;
  return (
    <Card spokenLabel={[strain, ...totals].map(formatSpokenReading).join(' ')}>
      <View className="items-center">
        <View className="-mb-4">
          <ArcGauge value={value} max={STRAIN_FORMULA.maximum} color={metric.color}>
            <Figure size="lg" value={metric.formatValue(value)} />
            <AppText
              variant="caption"
              hasScaleLimit
              tone="muted"
              className="-mt-1"
            >{`Strain of ${STRAIN_FORMULA.maximum}`}</AppText>
          </ArcGauge>
        </View>
        {delta && <Delta {...delta} className="text-center" />}
        {isPartial && (
          <AppText variant="caption" tone="muted">
            so far today
          </AppText>
        )}
      </View>
      <StatRow stats={stats} />
    </Card>
  );
}
