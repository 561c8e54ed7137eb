import { EmptyCard } from '@/components/EmptyState';
import { HeartRateCard } from '@/components/metrics/HeartRateCard';
import { useSettings } from '@/contexts/runtime-context';
import { MINUTE_MS } from '@/domain/dates';
import type { Workout } from '@/domain/records';
import { isPresent } from '@/domain/statistics';
import { formatRecordedTime } from '@/lib/format-time';
import type { Absence } from '@/lib/metrics/absence';

const MIN_READING_COUNT = 2;

interface WorkoutHeartRateCardProps {
  workout: Workout;
  readings: (number | null)[];
  absence: Absence;
}

export function WorkoutHeartRateCard({ workout, readings, absence }: WorkoutHeartRateCardProps) {
  const { clock } = useSettings();
  if (absence.kind === 'noData' && readings.filter(isPresent).length < MIN_READING_COUNT) {
    return <EmptyCard message="Not enough heart-rate data to chart this workout" />;
  }

  const lastIndex = readings.length - 1;
  return (
    <HeartRateCard
      readings={readings}
      period="during the workout"
      tickIndexes={[...new Set([0, Math.round(lastIndex / 2), lastIndex])]}
      formatIndex={(index) =>
        formatRecordedTime(workout.startUtc + index * MINUTE_MS, workout.offsetMin, clock)
      }
      absence={absence}
    />
  );
}
