import { eq } from 'drizzle-orm';
import type { DateRange, LocalDate } from '@/domain/dates';
import { computeSourceHash } from '@/domain/hashing';
import type { Workout } from '@/domain/records';
import { listZoneValues } from '@/domain/zones';
import type { Orm } from './database.types';
import { storeDatedRows, type StoreOptions } from './dated-records';
import { workouts } from './schema/history';
import { isWithin } from './statements';

export function hashWorkout(workout: Workout): string {
  return computeSourceHash([
    [workout.localDate, workout.startUtc, workout.endUtc, workout.offsetMin],
    [workout.type, workout.name, workout.durationMin, workout.avgHr, workout.calories],
    workout.zoneMin && listZoneValues(workout.zoneMin),
  ]);
}

export function readWorkouts(orm: Orm, range: DateRange) {
  return orm
    .select()
    .from(workouts)
    .where(isWithin(workouts.localDate, range))
    .orderBy(workouts.startUtc, workouts.id)
    .all();
}

export async function readWorkout(orm: Orm, id: string): Promise<Workout | null> {
  return (await orm.select().from(workouts).where(eq(workouts.id, id)).get()) ?? null;
}

/** Returns the changed dates. */
export function storeWorkouts(
  orm: Orm,
  records: readonly Workout[],
  options: StoreOptions,
): Promise<LocalDate[]> {
  const rows = records.map((workout) => ({
    ...workout,
    sourceHash: hashWorkout(workout),
    updatedAt: options.now,
  }));
  return storeDatedRows(orm, workouts, rows, options);
}
