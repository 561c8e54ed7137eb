import {
  expandRange,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  toLocalDate,
  toUtcDate,
  type Instant,
} from '@/domain/dates';
import { clamp, computeSum } from '@/domain/statistics';
import type { ActivityTotals, BandDay, BandHistory, BandSleep } from './band-history.types';
import { getInstantAtHour, sumWorkouts } from './band-records';

const ACTIVE_HOURS = { start: 6, end: 22 };
const DEFAULT_WAKE_HOUR = 8;

function getWakeTime(day: BandDay): Instant {
  const mainSleep = day.sleep.find((session) => session.isMain);
  return mainSleep?.endUtc ?? getInstantAtHour(day, DEFAULT_WAKE_HOUR);
}

export function getWeighInTime(day: BandDay): Instant {
  // The bounds keep the weigh-in on `day.date` when the offset changes during the day.
  return clamp(getWakeTime(day), getInstantAtHour(day, 4), getInstantAtHour(day, 23));
}

/** Returns the totals accumulated by `instant`: evenly over the day, plus finished workouts. */
export function getTotalsAt(day: BandDay, instant: Instant): ActivityTotals {
  if (instant < getInstantAtHour(day, 0)) return {};
  const elapsedHours = (instant - getInstantAtHour(day, ACTIVE_HOURS.start)) / HOUR_MS;
  const fraction = clamp(elapsedHours / (ACTIVE_HOURS.end - ACTIVE_HOURS.start), 0, 1);
  const allWorkouts = sumWorkouts(day.workouts);
  const finishedWorkouts = sumWorkouts(day.workouts.filter(({ endUtc }) => endUtc <= instant));

  function scaleTotal(total: number, ...workoutFields: (keyof typeof allWorkouts)[]): number {
    const workoutPart = computeSum(workoutFields.map((field) => allWorkouts[field]));
    const finishedPart = computeSum(workoutFields.map((field) => finishedWorkouts[field]));
    return Math.min(total, Math.ceil(Math.max(0, total - workoutPart) * fraction) + finishedPart);
  }

  const { steps, activeMin, zoneMin } = day.totals;
  return {
    steps: steps && scaleTotal(steps, 'steps'),
    activeMin: activeMin && {
      light: scaleTotal(activeMin.light),
      moderate: scaleTotal(activeMin.moderate, 'fatBurn'),
      vigorous: scaleTotal(activeMin.vigorous, 'cardio', 'peak'),
    },
    zoneMin: zoneMin && {
      fatBurn: scaleTotal(zoneMin.fatBurn, 'fatBurn'),
      cardio: scaleTotal(zoneMin.cardio, 'cardio'),
      peak: scaleTotal(zoneMin.peak, 'peak'),
    },
  };
}

function toUnfinishedSession(session: BandSleep, uploadTime: Instant): BandSleep {
  return {
    id: session.id,
    localDate: toLocalDate(uploadTime, session.startOffsetMin),
    startUtc: session.startUtc,
    endUtc: uploadTime,
    startOffsetMin: session.startOffsetMin,
    endOffsetMin: session.startOffsetMin,
    durationMin: null,
    deepMin: null,
    lightMin: null,
    remMin: null,
    wakeMin: null,
    isMain: false,
    isNap: false,
    isProcessed: false,
    stages: [],
  };
}

/** Returns the part of `day` that an upload at `uploadTime` contains. */
export function getUploadedDay(day: BandDay, uploadTime: Instant): BandDay {
  // A day later, even a workout that crossed midnight has ended.
  if (uploadTime >= getInstantAtHour(day, 48)) return day;
  return {
    ...day,
    sleep: day.sleep
      .filter((session) => session.startUtc < uploadTime)
      .map((session) =>
        session.endUtc <= uploadTime ? session : toUnfinishedSession(session, uploadTime),
      ),
    workouts: day.workouts.filter((workout) => workout.endUtc <= uploadTime),
    totals: getTotalsAt(day, uploadTime),
    nightly: getWakeTime(day) <= uploadTime ? day.nightly : {},
    weightKg: getWeighInTime(day) <= uploadTime ? day.weightKg : undefined,
  };
}

/** Returns `minuteCount` readings from the whole minute `start`, with 0 after `uploadTime`. */
export function readUploadedHeartRate(
  history: BandHistory,
  start: Instant,
  minuteCount: number,
  uploadTime: Instant,
): Uint8Array {
  const bpm = new Uint8Array(minuteCount);
  const uploadedCount = clamp(Math.floor((uploadTime - start) / MINUTE_MS) + 1, 0, minuteCount);
  const utcRange = { from: toUtcDate(start), to: toUtcDate(start + uploadedCount * MINUTE_MS) };
  for (const date of listDates(expandRange(utcRange, 1, 1))) {
    const block = history.getHeartRate(date);
    if (!block) continue;
    const blockIndex = Math.floor((block.start - start) / MINUTE_MS);
    const fromIndex = Math.max(0, blockIndex);
    const toIndex = Math.min(uploadedCount, blockIndex + block.bpm.length);
    if (fromIndex < toIndex) {
      bpm.set(block.bpm.subarray(fromIndex - blockIndex, toIndex - blockIndex), fromIndex);
    }
  }
  return bpm;
}
