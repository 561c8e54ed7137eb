import { addDays, getUtcMidnight, MINUTE_MS, toLocalDate, toUtcDate } from '@/domain/dates';
import { EMPTY_DAILY_VALUES } from '@/domain/records';
import { buildSleepDays } from '@/domain/sleep/sleep-days';

function parseOffsetMin(isoTime) {
  const wallClockAsUtc = `${isoTime.replace(/(Z|[+-]\d\d:\d\d)$/, '')}Z`;
  return (Date.parse(wallClockAsUtc) - Date.parse(isoTime)) / MINUTE_MS;
}

/** Builds a finished main sleep, asleep throughout. `start` and `end` are ISO times with offsets. */
export function buildSession(start, end, overrides = {}) {
  const startUtc = Date.parse(start);
  const endUtc = Date.parse(end);
  return {
    id: `${start}/${end}`,
    localDate: toLocalDate(endUtc, parseOffsetMin(end)),
    startUtc,
    endUtc,
    startOffsetMin: parseOffsetMin(start),
    endOffsetMin: parseOffsetMin(end),
    durationMin: Math.floor((endUtc - startUtc) / MINUTE_MS),
    deepMin: null,
    lightMin: null,
    remMin: null,
    wakeMin: null,
    isMain: true,
    isNap: false,
    isProcessed: true,
    stages: [],
    ...overrides,
  };
}

/** Resolves `sessions` into the sleep of `date`. By default, long after they ended. */
export function buildSleepDay(date, sessions, { now = '2100-01-01T00:00Z', lastUploadAt } = {}) {
  const evidence = {
    now: Date.parse(now),
    lastUploadAt: lastUploadAt ? Date.parse(lastUploadAt) : null,
  };
  return buildSleepDays({ from: date, to: date }, sessions, evidence)[0];
}

/** Builds one day per element of `values`, the last on `lastDate`. */
export function buildDays(lastDate, values) {
  return values.map((dayValues, index) => ({
    localDate: addDays(lastDate, index + 1 - values.length),
    ...EMPTY_DAILY_VALUES,
    ...dayValues,
  }));
}

/** Builds heart-rate days from `[start, minuteCount, bpm]` spans. Later spans overwrite earlier ones. */
export function buildHeartRateDays(...spans) {
  const bpmByDate = new Map();
  for (const [start, minuteCount, bpm] of spans) {
    for (let minute = 0; minute < minuteCount; minute++) {
      const instant = new Date(start).getTime() + minute * MINUTE_MS;
      const utcDate = toUtcDate(instant);
      if (!bpmByDate.has(utcDate)) bpmByDate.set(utcDate, new Uint8Array(1440));
      bpmByDate.get(utcDate)[(instant - getUtcMidnight(utcDate)) / MINUTE_MS] = bpm;
    }
  }
  return [...bpmByDate].map(([utcDate, bpm]) => ({ utcDate, bpm }));
}

export function buildJournalEntry(localDate, overrides = {}) {
  return {
    id: localDate,
    localDate,
    mood: 3,
    energy: 3,
    tags: [],
    note: '',
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}
