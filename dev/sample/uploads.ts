import {
  expandRange,
  getUtcMidnight,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  toLocalDate,
  toUtcDate,
  type Instant,
} from '@/domain/dates';
import type { Workout, ZoneMinutes } from '@/domain/records';
import type { ActivityTotals, BandDay, BandHistory, BandSleep } from './band-history.types';
import { clamp, sumBy } from './numbers';

const ACTIVE_HOURS = { start: 6, end: 22 };
const DEFAULT_WAKE_HOUR = 8;

/** Returns the instant of the wall-clock `hour`, which may be fractional, on `day`. */
export function getInstantAtHour(day: Pick<BandDay, 'date' | 'offsetMin'>, hour: number): Instant {
  return getUtcMidnight(day.date) + (Math.round(hour * 60) - day.offsetMin) * MINUTE_MS;
}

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
  const fraction = Math.max(0, elapsedHours / (ACTIVE_HOURS.end - ACTIVE_HOURS.start));
  if (fraction >= 1) return day.totals;

  const { steps, activeMin, zoneMin } = day.totals;
  const finishedWorkouts = day.workouts.filter((workout) => workout.endUtc <= instant);
  const scaleTotal = (total: number) => Math.floor(total * fraction);
  const scaleZone = (totals: ZoneMinutes, zone: keyof ZoneMinutes) => {
    const getMinutes = (workout: Workout) => workout.zoneMin?.[zone] ?? 0;
    const otherMinutes = Math.max(0, totals[zone] - sumBy(day.workouts, getMinutes));
    return Math.min(totals[zone], scaleTotal(otherMinutes) + sumBy(finishedWorkouts, getMinutes));
  };
  return {
    steps: steps && scaleTotal(steps),
    activeMin: activeMin && {
      light: scaleTotal(activeMin.light),
      moderate: scaleTotal(activeMin.moderate),
      vigorous: scaleTotal(activeMin.vigorous),
    },
    zoneMin: zoneMin && {
      fatBurn: scaleZone(zoneMin, 'fatBurn'),
      cardio: scaleZone(zoneMin, 'cardio'),
      peak: scaleZone(zoneMin, 'peak'),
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
