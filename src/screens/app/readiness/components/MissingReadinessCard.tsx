import { ContributionBar } from '@/components/charts/ContributionBar';
import { AbsenceCard } from '@/components/metrics/AbsenceCard';
import { MIN_BASELINE_VALUE_COUNT } from '@/domain/baselines';
import type { ScoreResults } from '@/domain/scores/day-scores';
import type { AbsentReading } from '@/lib/metrics/metric-reading';

interface MissingReadinessCardProps {
  reading: AbsentReading;
  score?: ScoreResults['readiness'];
}

export function MissingReadinessCard({ reading, score }: MissingReadinessCardProps) {
  const { absence, metric } = reading;
  const cause = score?.value === null ? score.absence : null;
  // `absence` differs from `cause` while the baseline's days are still loading.
  const showsProgress = absence.kind === 'buildingBaseline' && cause?.reason === 'buildingBaseline';
  return (
    <AbsenceCard reading={reading}>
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
    </AbsenceCard>
  );
}
