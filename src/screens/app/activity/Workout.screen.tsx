import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { EmptyCard, EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import { describeMissingRecords } from '@/lib/metrics/absence';
import type { RootRoutes } from '@/navigation/routes.types';
import { WorkoutCard } from './components/WorkoutCard';
import { WorkoutHeartRateCard } from './components/WorkoutHeartRateCard';
import { ZonesCard } from './components/ZonesCard';
import { useWorkoutDetail } from './hooks/useWorkouts';

export function WorkoutScreen({ route }: NativeStackScreenProps<RootRoutes, 'Workout'>) {
  const detailQuery = useWorkoutDetail(route.params.workoutId);
  return (
    <DayDetailPage title="Workout">
      {(report) => (
        <QueryView query={detailQuery}>
          {(detail) => {
            if (!detail) {
              return (
                <EmptyState
                  icon={Dumbbell}
                  color="muted"
                  title="This workout is gone"
                  message="It was deleted in your band’s app."
                />
              );
            }
            const { zoneMin } = detail.workout;
            return (
              <>
                <WorkoutCard workout={detail.workout} />
                <WorkoutHeartRateCard
                  {...detail}
                  absence={describeMissingRecords('heartRate', report)}
                />
                {zoneMin ? (
                  <ZonesCard zoneMin={zoneMin} />
                ) : (
                  <EmptyCard message="No zone time was recorded for this workout" />
                )}
              </>
            );
          }}
        </QueryView>
      )}
    </DayDetailPage>
  );
}
