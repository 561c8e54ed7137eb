import {
  DAY_MS,
  getUtcMidnight,
  isInRange,
  listDates,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toLocalDate,
} from '@/domain/dates';
import { getInstant } from '../dates';

/** By default a staged main sleep from 23:00 to 07:00 UTC on `date`, which scores 93. */
export function createSleep(date, overrides = {}) {
  const session = {
    id: `sleep-${date}`,
    startUtc: getInstant(date, -1),
    endUtc: getInstant(date, 7),
    startOffsetMin: 0,
    endOffsetMin: 0,
    durationMin: 440,
    deepMin: 80,
    lightMin: 260,
    remMin: 100,
    wakeMin: 40,
    isMain: true,
    isNap: false,
    isProcessed: true,
    stages: [],
    ...overrides,
  };
  return { ...session, localDate: toLocalDate(session.endUtc, session.endOffsetMin) };
}

/** By default a run from 08:00 to 08:30 UTC on `date`. */
export function createWorkout(date, overrides = {}) {
  return {
    id: `run-${date}`,
    localDate: date,
    type: 'running',
    name: null,
    startUtc: getInstant(date, 8),
    endUtc: getInstant(date, 8.5),
    offsetMin: 0,
    durationMin: 30,
    avgHr: 140,
    calories: 300,
    zoneMin: null,
    ...overrides,
  };
}

/** The values vary by date, so that a record on the wrong date or a stale baseline shows. */
function createDay(date) {
  const dayNumber = getUtcMidnight(date) / DAY_MS;
  return {
    sleep: [createSleep(date)],
    workouts: [createWorkout(date)],
    heartRate: new Uint8Array(MINUTES_PER_DAY).fill(60 + (dayNumber % 7)),
    steps: 7000 + (dayNumber % 11) * 100,
    activeMin: 30 + (dayNumber % 9),
    zoneMin: { fatBurn: 20, cardio: dayNumber % 15, peak: 0 },
    restingHr: 54 + (dayNumber % 4),
    hrvMs: 45 + (dayNumber % 13),
    vo2max: 44 + (dayNumber % 3),
    weightKg: 72.6,
  };
}

function readHeartRate(utcDate, heartRate, uploadAt) {
  const uploadedMinuteCount = Math.floor((uploadAt - getUtcMidnight(utcDate)) / MINUTE_MS);
  if (uploadedMinuteCount <= 0) return [];
  return [{ utcDate, bpm: heartRate.slice().fill(0, uploadedMinuteCount) }];
}

/** A day of every data type for each date from `firstDate` on. */
export function createFixedHistory(firstDate) {
  const editsByDate = new Map();
  const getDay = (date) => ({
    ...(date >= firstDate && createDay(date)),
    ...editsByDate.get(date),
  });

  function readDate(type, date, uploadAt) {
    const value = getDay(date)[type] ?? null;
    if (value === null) return [];
    if (type === 'heartRate') return readHeartRate(date, value, uploadAt);
    if (Array.isArray(value)) return value.filter((session) => session.endUtc <= uploadAt);
    return getUtcMidnight(date) <= uploadAt ? [{ localDate: date, value }] : [];
  }

  return {
    /** Replaces the data types in `changes`. Null deletes one. */
    editDay(date, changes) {
      editsByDate.set(date, { ...editsByDate.get(date), ...changes });
    },
    /** Returns the records of a read request that the band had uploaded by `uploadAt`. */
    readRecords: ({ type, range }, uploadAt) =>
      listDates(range)
        .flatMap((date) => readDate(type, date, uploadAt))
        .filter((record) => isInRange(record.localDate ?? record.utcDate, range)),
  };
}
