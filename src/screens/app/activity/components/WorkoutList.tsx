import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { EmptyCard } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import type { DayReport } from '@/domain/day-report.types';
import { describeMissingRecords } from '@/lib/metrics/absence';
import { useDayWorkouts } from '../hooks/useWorkouts';
import { WorkoutCard } from './WorkoutCard';

export function WorkoutList({ report }: { report: DayReport }) {
  const navigation = useNavigation();
  const workoutsQuery = useDayWorkouts(report.day.localDate);
  const absence = describeMissingRecords('workouts', report);
  const emptyMessage = absence.kind === 'noData' ? 'No workouts on this day' : absence.message;

  return (
    <QueryView query={workoutsQuery}>
      {(workouts) =>
        workouts.length === 0 ? (
          <EmptyCard icon={Dumbbell} message={emptyMessage} />
        ) : (
          workouts.map((workout) => (
            <WorkoutCard
              key={workout.id}
              workout={workout}
              onPress={() => navigation.navigate('Workout', { workoutId: workout.id })}
            />
          ))
        )
      }
    </QueryView>
  );
}
