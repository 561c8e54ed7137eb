import { getUtcMidnight, HOUR_MS, MINUTE_MS, type Instant } from '@/domain/dates';
import type { ZoneMinutes } from '@/domain/records';
import type { BandDay, NightlyValues } from '@dev/sample/band-history.types';
import { createRecordId, getInstantAtHour } from '@dev/sample/band-records';
import { getTotalsAt, getUploadedDay, getWeighInTime } from '@dev/sample/uploads';
import type { AccountSnapshot } from '../accounts/account.types';
import { formatSleep } from './sleep-format';
import {
  formatCivilTime,
  formatDate,
  formatDuration,
  formatInstant,
  formatInt64,
  formatInterval,
  formatSampleTime,
} from './wire-format';

/** The share of the band's steps that the phone counts a second time. */
const PHONE_STEP_RATIO = 0.755;

export interface Point {
  id?: string;
  /** The instant that filters compare, and its UTC offset. */
  time: Instant;
  offsetMin: number;
  /** A duplicate from the second source: `list` returns it and `reconcile` does not. */
  isFromPhone?: boolean;
  value: object;
}

/** Returns the uploaded points of one data type on `day`, oldest first. */
export type PointLister = (day: BandDay, account: AccountSnapshot) => Point[];

export function getLightZoneMinutes(totalMin: number, zoneMin: ZoneMinutes): number {
  return Math.max(0, totalMin - zoneMin.fatBurn - zoneMin.cardio - zoneMin.peak);
}

export const listSleepPoints: PointLister = (day, { uploadTime }) =>
  getUploadedDay(day, uploadTime).sleep.flatMap((session) => {
    const value = formatSleep(session);
    const point = { id: session.id, time: session.endUtc, offsetMin: session.endOffsetMin, value };
    if (!session.isMain) return [point];
    const phoneValue = { interval: value.interval, type: 'STAGES', metadata: { processed: true } };
    return [{ ...point, id: `${session.id}0`, isFromPhone: true, value: phoneValue }, point];
  });

export const listExercisePoints: PointLister = (day, { uploadTime }) =>
  getUploadedDay(day, uploadTime).workouts.map(({ zoneMin, ...workout }) => ({
    id: workout.id,
    time: workout.startUtc,
    offsetMin: workout.offsetMin,
    value: {
      interval: formatInterval(workout.startUtc, workout.endUtc, workout.offsetMin),
      exerciseType: workout.type.toUpperCase(),
      displayName: workout.name ?? undefined,
      activeDuration: formatDuration(workout.durationMin),
      metricsSummary: {
        caloriesKcal: workout.calories ?? undefined,
        averageHeartRateBeatsPerMinute: formatInt64(workout.avgHr),
        ...(zoneMin && {
          heartRateZoneDurations: {
            lightTime: formatDuration(getLightZoneMinutes(workout.durationMin, zoneMin)),
            moderateTime: formatDuration(zoneMin.fatBurn),
            vigorousTime: formatDuration(zoneMin.cardio),
            peakTime: formatDuration(zoneMin.peak),
          },
        }),
      },
      exerciseMetadata: {},
      createTime: formatInstant(workout.endUtc),
      updateTime: formatInstant(workout.endUtc),
    },
  }));

export const listWeightPoints: PointLister = (day, { uploadTime }) => {
  const { weightKg, offsetMin } = getUploadedDay(day, uploadTime);
  if (weightKg === undefined) return [];
  const time = getWeighInTime(day);
  const value = {
    sampleTime: formatSampleTime(time, offsetMin),
    weightGrams: Math.round(weightKg * 1000),
  };
  return [{ id: createRecordId(time), time, offsetMin, value }];
};

/** One interval per hour from the band, and one from the phone for the same walks. */
export const listStepPoints: PointLister = (day, { uploadTime }) => {
  const { offsetMin } = day;
  // The last hour includes a workout that ends after midnight.
  const getStepsAt = (time: Instant) => {
    const cutoff = time < getInstantAtHour(day, 24) ? Math.min(time, uploadTime) : uploadTime;
    return getTotalsAt(day, cutoff).steps ?? 0;
  };
  return Array.from({ length: 24 }, (_, hour) => getInstantAtHour(day, hour)).flatMap((time) => {
    const count = getStepsAt(time + HOUR_MS) - getStepsAt(time);
    if (count === 0) return [];
    const end = Math.min(time + HOUR_MS, uploadTime);
    const interval = {
      ...formatInterval(time, end, offsetMin),
      civilStartTime: formatCivilTime(time, offsetMin),
      civilEndTime: formatCivilTime(end, offsetMin),
    };
    const phoneValue = { interval, count: formatInt64(count * PHONE_STEP_RATIO) };
    return [
      { time, offsetMin, value: phoneValue, isFromPhone: true },
      { time, offsetMin, value: { interval, count: formatInt64(count) } },
    ];
  });
};

export const listHeartRatePoints: PointLister = ({ date, offsetMin }, { history, uploadTime }) => {
  const block = history?.getHeartRate(date);
  if (!block) return [];
  return [...block.bpm].flatMap((bpm, index) => {
    const time = block.start + index * MINUTE_MS;
    if (bpm === 0 || time > uploadTime) return [];
    const sampleTime = formatSampleTime(time, offsetMin);
    return [{ time, offsetMin, value: { sampleTime, beatsPerMinute: formatInt64(bpm) } }];
  });
};

export function createNightlyLister(
  field: keyof NightlyValues,
  formatValue: (value: number) => object,
): PointLister {
  return (day, { uploadTime }) => {
    const reading = getUploadedDay(day, uploadTime).nightly[field];
    if (reading === undefined) return [];
    const value = { date: formatDate(day.date), ...formatValue(reading) };
    return [{ time: getUtcMidnight(day.date), offsetMin: 0, value }];
  };
}
