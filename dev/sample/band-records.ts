import { getUtcMidnight, MINUTE_MS, type Instant } from '@/domain/dates';
import type { SleepLevel, SleepSegment, Workout, ZoneMinutes } from '@/domain/records';
import { computeSum } from '@/domain/statistics';
import type { BandDay } from './band-history.types';

const STEPS_PER_MINUTE = new Map([
  ['running', 155],
  ['walking', 112],
  ['hiking', 95],
]);

/** Returns a 19-digit id, as the service's are: too long for a JavaScript number. */
export function createRecordId(start: Instant): string {
  return `700000${start}`;
}

/** Returns the whole minute nearest to the wall-clock `hour`, which may be fractional, on `day`. */
export function getInstantAtHour(day: Pick<BandDay, 'date' | 'offsetMin'>, hour: number): Instant {
  return getUtcMidnight(day.date) + (Math.round(hour * 60) - day.offsetMin) * MINUTE_MS;
}

export function sumLevelMinutes(segments: SleepSegment[], level: SleepLevel): number {
  return (
    computeSum(segments.map((segment) => (segment.level === level ? segment.seconds : 0))) / 60
  );
}

/** Returns what `workouts` contribute to their day's steps and zone minutes. */
export function sumWorkouts(workouts: Workout[]): ZoneMinutes & { steps: number } {
  const sumZone = (zone: keyof ZoneMinutes) =>
    computeSum(workouts.map(({ zoneMin }) => zoneMin?.[zone] ?? 0));
  const stepCounts = workouts.map(
    ({ type, durationMin }) => durationMin * (STEPS_PER_MINUTE.get(type) ?? 0),
  );
  return {
    steps: computeSum(stepCounts),
    fatBurn: sumZone('fatBurn'),
    cardio: sumZone('cardio'),
    peak: sumZone('peak'),
  };
}
