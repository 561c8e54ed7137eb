import {
  addDays,
  DAY_MS,
  getUtcMidnight,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
  type LocalDate,
} from './dates';
import type { TimeWindow } from './heart-rate';
import type { SleepSession, Workout } from './records';
import { getZoneOffsetMin } from './time-zones';

/** A record further away than this says nothing about an instant's offset. */
const MAX_OBSERVATION_DAY_COUNT = 3;

/** `getDayWindow` needs the records of this many dates on each side of its date. */
export const OFFSET_CONTEXT_DAY_COUNT = MAX_OBSERVATION_DAY_COUNT + 2;

/** One local date in UTC. It is not 24 hours long when the offset changed during it. */
export interface DayWindow extends TimeWindow {
  startOffsetMin: number;
  endOffsetMin: number;
  /** The first instant at which `endOffsetMin` applies. */
  offsetChangeAt: Instant;
}

export interface OffsetEvidence {
  sessions: readonly SleepSession[];
  workouts: readonly Workout[];
  /** The device's zone, which applies where no record is near. */
  timeZone: string;
}

function estimateOffsetMin(
  instant: Instant,
  { sessions, workouts, timeZone }: OffsetEvidence,
): number {
  const getDistanceMs = (observation: { at: Instant }) => Math.abs(observation.at - instant);
  const [nearest] = [
    ...sessions.map((session) => ({ at: session.startUtc, offsetMin: session.startOffsetMin })),
    ...sessions.map((session) => ({ at: session.endUtc, offsetMin: session.endOffsetMin })),
    ...workouts.map((workout) => ({ at: workout.startUtc, offsetMin: workout.offsetMin })),
  ]
    .filter((observation) => getDistanceMs(observation) <= MAX_OBSERVATION_DAY_COUNT * DAY_MS)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));

  // A zone that agrees with the nearest record also knows of a DST transition in between.
  const isInDeviceZone = !nearest || getZoneOffsetMin(nearest.at, timeZone) === nearest.offsetMin;
  return isInDeviceZone ? getZoneOffsetMin(instant, timeZone) : nearest.offsetMin;
}

function getMidnight(date: LocalDate, evidence: OffsetEvidence) {
  const utcMidnight = getUtcMidnight(date);
  const approximation = utcMidnight - estimateOffsetMin(utcMidnight, evidence) * MINUTE_MS;
  const offsetMin = estimateOffsetMin(approximation, evidence);
  return { instant: utcMidnight - offsetMin * MINUTE_MS, offsetMin };
}

/** Consecutive dates share a midnight, so every heart-rate minute belongs to exactly one. */
export function getDayWindow(date: LocalDate, evidence: OffsetEvidence): DayWindow {
  const { instant: start, offsetMin: startOffsetMin } = getMidnight(date, evidence);
  const { instant: end, offsetMin: endOffsetMin } = getMidnight(addDays(date, 1), evidence);

  let offsetChangeAt = start;
  while (offsetChangeAt < end && estimateOffsetMin(offsetChangeAt, evidence) !== endOffsetMin) {
    offsetChangeAt += HOUR_MS;
  }
  return {
    start,
    end,
    startOffsetMin,
    endOffsetMin,
    offsetChangeAt: Math.min(offsetChangeAt, end),
  };
}

export function getOffsetInDay(dayWindow: DayWindow, instant: Instant): number {
  return instant < dayWindow.offsetChangeAt ? dayWindow.startOffsetMin : dayWindow.endOffsetMin;
}
