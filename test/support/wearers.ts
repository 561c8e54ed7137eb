import { addDays, getTrailingRange, listDates, type LocalDate } from '@/domain/dates';
import type { Wearer, WearerSleep } from '@dev/health-service/wearer';
import { TEST_TIME_ZONE } from '@dev/node/test-time';
import { TODAY } from './dates';

/** `undefined` removes a reading, and `sleep: null` the night that ends on the date. */
type DayOverrides = Partial<NonNullable<Wearer['days']>[number]> & {
  sleep?: Partial<WearerSleep> | null;
};

interface WearerOptions extends Pick<Wearer, 'heartRate' | 'workouts'> {
  /** Includes today. */
  dayCount?: number;
  /** Keyed by the number of days before today. */
  overrides?: Record<number, DayOverrides>;
}

const DEFAULT_READINGS = {
  steps: 8000,
  activeMin: { light: 120, moderate: 20, vigorous: 10 },
  zoneMin: { fatBurn: 24, cardio: 13, peak: 4 },
  restingHr: 55,
  hrvMs: 48,
  weightKg: 72.6,
  vo2max: 50,
};

/** From 23:00 to 07:00 UTC, ending on `date`. Its sleep score is 85. */
export function createWearerSleep(date: LocalDate, overrides?: Partial<WearerSleep>): WearerSleep {
  return {
    id: `sleep-${date}`,
    start: `${addDays(date, -1)}T23:00:00Z`,
    end: `${date}T07:00:00Z`,
    startOffsetMin: 0,
    endOffsetMin: 0,
    main: true,
    minutesAsleep: 400,
    stageMinutes: { deep: 60, light: 260, rem: 80, wake: 80 },
    ...overrides,
  };
}

/** Equal days that end on `TODAY`, for `service.setWearer`. */
export function createWearer({
  dayCount = 10,
  overrides = {},
  ...records
}: WearerOptions = {}): Wearer {
  const range = getTrailingRange(TODAY, dayCount);
  const days = listDates(range).map((date, index) => ({
    date,
    ...DEFAULT_READINGS,
    ...overrides[dayCount - 1 - index],
  }));
  return {
    id: 'test-wearer',
    timeZone: TEST_TIME_ZONE,
    ...range,
    days: days.map(({ sleep, ...readings }) => readings),
    sleep: days.flatMap(({ date, sleep }) =>
      sleep === null ? [] : createWearerSleep(date, sleep),
    ),
    ...records,
  };
}
