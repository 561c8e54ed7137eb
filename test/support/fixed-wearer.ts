import { addDays, listDates } from '@/domain/dates';
import { createWearerSleep } from './wearers';

const RANGE = { from: '2026-01-01', to: '2026-01-30' };
const DATES = listDates(RANGE);

/** Thirty equal days at +01:00: sleep from 23:00 to 07:00, and a run from 18:00 to 18:30. */
export const WEARER = {
  id: 'wearer-1',
  timeZone: 'Europe/Amsterdam',
  ...RANGE,
  sleep: DATES.map((date) =>
    createWearerSleep(date, {
      start: `${addDays(date, -1)}T22:00:00Z`,
      end: `${date}T06:00:00Z`,
      startOffsetMin: 60,
      endOffsetMin: 60,
      minutesAsleep: 440,
      stageMinutes: { deep: 80, light: 260, rem: 100, wake: 40 },
      stages: [{ start: `${addDays(date, -1)}T22:00:00Z`, level: 'light', seconds: 28_800 }],
    }),
  ),
  days: DATES.map((date) => ({
    date,
    steps: 7639,
    zoneMin: { fatBurn: 20, cardio: 15, peak: 0 },
    restingHr: 55,
    hrvMs: 48.5,
    weightKg: 72.6,
  })),
  heartRate: DATES.map((date) => ({
    start: `${addDays(date, -1)}T23:00:00Z`,
    bpm: Array(1440).fill(60),
  })),
  workouts: DATES.map((date) => ({
    id: `run-${date}`,
    type: 'Run',
    start: `${date}T17:00:00Z`,
    offsetMin: 60,
    durationMin: 30,
  })),
};
