import { MINUTE_MS } from '@/domain/dates';
import type { Workout, ZoneMinutes } from '@/domain/records';
import { computeMean } from '@/domain/statistics';
import type { ActivityTotals, BandDay, HeartRateBlock } from './band-history.types';
import { createRecordId, getInstantAtHour, sumWorkouts } from './band-records';
import type { ScheduledWorkout } from './day-scenario';
import type { Random } from './random';

const ZONE_FLOOR_BPM = { fatBurn: 108, cardio: 140, peak: 160 };
const START_BPM = 84;

/** Between the usual hours of workouts and naps. */
const BRISK_WALK_HOURS = [9.3, 14, 16.6, 19.7];

/** Heart rate oscillates by `swingBpm` around `meanBpm`, as hills or sets make it. */
const WORKOUT_PROFILES = {
  running: { name: 'Run', meanMin: 36, meanBpm: 144, swingBpm: 15 },
  walking: { name: 'Walk', meanMin: 30, meanBpm: 106, swingBpm: 6 },
  biking: { name: 'Bike ride', meanMin: 24, meanBpm: 118, swingBpm: 13 },
  strength_training: { name: 'Strength training', meanMin: 42, meanBpm: 116, swingBpm: 20 },
  yoga: { name: 'Yoga', meanMin: 32, meanBpm: 90, swingBpm: 8 },
  hiking: { name: 'Hike', meanMin: 85, meanBpm: 116, swingBpm: 16 },
};

export interface GeneratedWorkout {
  workout: Workout;
  heartRate: HeartRateBlock;
}

function generateReadings(type: ScheduledWorkout['type'], random: Random): number[] {
  const { meanMin, meanBpm, swingBpm } = WORKOUT_PROFILES[type];
  const durationMin = Math.round(meanMin * random.drawNormal(1, 0.15));
  const steadyBpm = random.drawNormal(meanBpm, 3);
  const radiansPerMinute = random.drawNumber(0.3, 0.6);
  return Array.from({ length: durationMin }, (_, minute) => {
    const warmUpFraction = 1 - Math.exp(-(minute + 1) / 2.5);
    const swing =
      swingBpm * (0.7 * Math.sin(minute * radiansPerMinute) + minute / durationMin - 0.4);
    const bpm = START_BPM + warmUpFraction * (steadyBpm + swing - START_BPM);
    return Math.round(random.drawNormal(bpm, 2));
  });
}

function countZoneMinutes(readings: number[]): ZoneMinutes {
  const countBetween = (min: number, max: number) =>
    readings.filter((bpm) => bpm >= min && bpm < max).length;
  return {
    fatBurn: countBetween(ZONE_FLOOR_BPM.fatBurn, ZONE_FLOOR_BPM.cardio),
    cardio: countBetween(ZONE_FLOOR_BPM.cardio, ZONE_FLOOR_BPM.peak),
    peak: countBetween(ZONE_FLOOR_BPM.peak, Infinity),
  };
}

/** The workout's summary is computed from its heart rate, so the two always agree. */
export function generateWorkout(
  day: Pick<BandDay, 'date' | 'offsetMin'>,
  { type, startHour }: ScheduledWorkout,
  random: Random,
): GeneratedWorkout {
  const startUtc = getInstantAtHour(day, startHour);
  const readings = generateReadings(type, random);
  const avgHr = Math.round(computeMean(readings));
  const caloriesPerMinute = (avgHr - 62) / 8;
  return {
    heartRate: { start: startUtc, bpm: Uint8Array.from(readings) },
    workout: {
      id: createRecordId(startUtc),
      localDate: day.date,
      type,
      name: WORKOUT_PROFILES[type].name,
      startUtc,
      endUtc: startUtc + readings.length * MINUTE_MS,
      offsetMin: day.offsetMin,
      durationMin: readings.length,
      avgHr,
      calories: Math.round(readings.length * caloriesPerMinute),
      zoneMin: countZoneMinutes(readings),
    },
  };
}

/** Short walks outside workouts. Each of their minutes is in the fat-burn zone. */
export function generateBriskWalks(
  day: Pick<BandDay, 'date' | 'offsetMin'>,
  random: Random,
): HeartRateBlock[] {
  return BRISK_WALK_HOURS.filter(() => random.drawBoolean(0.6)).map((hour) => ({
    start: getInstantAtHour(day, random.drawNormal(hour, 0.04)),
    bpm: Uint8Array.from(
      { length: random.drawInteger(2, 9) },
      () => ZONE_FLOOR_BPM.fatBurn + random.drawInteger(0, 8),
    ),
  }));
}

export function generateTotals(
  workouts: Workout[],
  briskWalkMin: number,
  random: Random,
): ActivityTotals {
  const { steps, fatBurn, cardio, peak } = sumWorkouts(workouts);
  const otherSteps = Math.round(random.drawNormal(6200, 1200));
  return {
    steps: steps + otherSteps,
    zoneMin: { fatBurn: fatBurn + briskWalkMin, cardio, peak },
    activeMin: {
      light: Math.round(otherSteps / 35),
      moderate: fatBurn + briskWalkMin + random.drawInteger(6, 20),
      vigorous: cardio + peak,
    },
  };
}
