import { readHeartRate } from '@/db/heart-rate.repository';
import { readWorkout, readWorkouts } from '@/db/workouts.repository';
import { floorToMinute, MINUTE_MS, type LocalDate } from '@/domain/dates';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export function useDayWorkouts(date: LocalDate) {
  return useLiveQuery({
    key: ['dayWorkouts', date],
    topics: ['history'],
    read: (orm) => readWorkouts(orm, { from: date, to: date }),
  });
}

/** The workout and its heart rate per minute, or null once a sync has deleted it. */
export function useWorkoutDetail(workoutId: string) {
  return useLiveQuery({
    key: ['workoutDetail', workoutId],
    topics: ['history'],
    async read(orm) {
      const workout = await readWorkout(orm, workoutId);
      if (!workout) return null;
      const timeWindow = {
        start: floorToMinute(workout.startUtc),
        end: floorToMinute(workout.endUtc) + MINUTE_MS,
      };
      return { workout, readings: await readHeartRate(orm, timeWindow) };
    },
  });
}
