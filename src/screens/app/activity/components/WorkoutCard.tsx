import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { StatRow } from '@/components/StatRow';
import { useSettings } from '@/contexts/runtime-context';
import type { Workout } from '@/domain/records';
import { formatDuration, formatRecordedTime } from '@/lib/format-time';
import {
  formatSpokenWorkout,
  getWorkoutIcon,
  getWorkoutTitle,
  listWorkoutStats,
} from '../workout-text';

export function WorkoutCard({ workout, onPress }: { workout: Workout; onPress?: () => void }) {
  const { clock } = useSettings();
  const startTime = formatRecordedTime(workout.startUtc, workout.offsetMin, clock);
  const duration = workout.durationMin < 1 ? 'Under 1 min' : formatDuration(workout.durationMin);
  return (
    <Card spokenLabel={formatSpokenWorkout(workout, clock)} onPress={onPress}>
      <CardHeader
        title={getWorkoutTitle(workout)}
        subtitle={`${startTime} · ${duration}`}
        icon={getWorkoutIcon(workout)}
        color="strain"
        hasChevron={onPress !== undefined}
      />
      <StatRow stats={listWorkoutStats(workout)} />
    </Card>
  );
}
