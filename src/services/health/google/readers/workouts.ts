import * as z from 'zod/mini';
import { MINUTES_PER_DAY, toLocalDate } from '@/domain/dates';
import type { Workout, ZoneMinutes } from '@/domain/records';
import { REJECTED_POINT, type PointResult } from './collect-records';
import {
  createIntervalSchema,
  createSessionReader,
  getIntervalMinutes,
  getIntervalOffsets,
  getSessionId,
  sessionIdShape,
} from './sessions';
import {
  createDurationSchema,
  createNumberSchema,
  createReadingSchema,
  MAX_BPM,
  MIN_BPM,
} from './wire-schemas';

const MAX_WORKOUT_MINUTES = 7 * MINUTES_PER_DAY;
const MAX_CALORIES = 50_000;

const durationSchema = z.optional(createDurationSchema(MAX_WORKOUT_MINUTES));

const zoneMinutesSchema = z.pipe(
  z.object({
    moderateTime: durationSchema,
    vigorousTime: durationSchema,
    peakTime: durationSchema,
  }),
  z.transform((zones): ZoneMinutes => ({
    fatBurn: zones.moderateTime ?? 0,
    cardio: zones.vigorousTime ?? 0,
    peak: zones.peakTime ?? 0,
  })),
);

const metricsSchema = z.object({
  averageHeartRateBeatsPerMinute: z.optional(createReadingSchema(MIN_BPM, MAX_BPM)),
  // The service sends "NaN" for a double that it could not compute.
  caloriesKcal: z.optional(z.union([createNumberSchema(0, MAX_CALORIES), z.literal('NaN')])),
  heartRateZoneDurations: z.optional(zoneMinutesSchema),
});

const exercisePointSchema = z.object({
  ...sessionIdShape,
  exercise: z.object({
    interval: createIntervalSchema(MAX_WORKOUT_MINUTES),
    exerciseType: z.optional(z.string()),
    displayName: z.optional(z.string()),
    activeDuration: durationSchema,
    metricsSummary: z.optional(metricsSchema),
  }),
});

function toWorkoutType(exerciseType: string | undefined): string {
  if (!exerciseType || exerciseType === 'EXERCISE_TYPE_UNSPECIFIED') return 'other';
  return exerciseType.toLowerCase();
}

function roundMetric(value: number | 'NaN' | null | undefined): number | null {
  return typeof value === 'number' ? Math.round(value) : null;
}

function parseExercisePoint(input: unknown, timeZone: string): PointResult<Workout> {
  const point = exercisePointSchema.safeParse(input).data;
  if (!point) return REJECTED_POINT;
  const { interval, exerciseType, displayName, activeDuration, metricsSummary } = point.exercise;
  const { startOffsetMin } = getIntervalOffsets(interval, timeZone);
  const record: Workout = {
    id: getSessionId(point, interval),
    localDate: toLocalDate(interval.startTime, startOffsetMin),
    type: toWorkoutType(exerciseType),
    name: displayName || null,
    startUtc: interval.startTime,
    endUtc: interval.endTime,
    offsetMin: startOffsetMin,
    durationMin: Math.round(activeDuration ?? getIntervalMinutes(interval)),
    avgHr: roundMetric(metricsSummary?.averageHeartRateBeatsPerMinute),
    calories: roundMetric(metricsSummary?.caloriesKcal),
    zoneMin: metricsSummary?.heartRateZoneDurations ?? null,
  };
  return { record, isRejected: false };
}

export const workoutsReader = createSessionReader(
  'exercise',
  'civil_start_time',
  parseExercisePoint,
);
