import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ArcGauge } from '@/components/charts/ArcGauge';
import { ContributionBar } from '@/components/charts/ContributionBar';
import { Icon } from '@/components/Icon';
import { AbsenceNote } from '@/components/metrics/AbsenceNote';
import { MIN_BASELINE_VALUE_COUNT } from '@/domain/baselines';
import type { ScoreResults } from '@/domain/scores/day-scores';
import type { AbsentReading } from '@/lib/metrics/metric-reading';

interface MissingReadinessCardProps {
  reading: AbsentReading;
  score?: ScoreResults['readiness'];
}

export function MissingReadinessCard({
  reading: { metric, absence },
  score,
}: MissingReadinessCardProps) {
  const cause = score?.value === null ? score.absence : null;
  const showsProgress = absence.kind === 'buildingBaseline' && cause?.reason === 'buildingBaseline';
  return (
    <Card>
      <View className="-mb-3 items-center">
        <ArcGauge value={null} max={100} color={metric.color} size={112}>
          <Icon icon={metric.icon} color={metric.color} size={36} />
        </ArcGauge>
      </View>
      <AbsenceNote absence={absence} />
      {showsProgress && (
        <ContributionBar
          segments={Array.from({ length: cause.valueCount }, () => ({
            value: 1,
            color: metric.color,
          }))}
          max={MIN_BASELINE_VALUE_COUNT}
          summary={`${cause.valueCount} of ${MIN_BASELINE_VALUE_COUNT} nights recorded`}
        />
      )}
    </Card>
  );
}
