import {
  addDays,
  DAY_MS,
  getDaysBetween,
  getYear,
  MINUTE_MS,
  toLocalDate,
  type LocalDate,
} from '@/domain/dates';
import { getDateInZone, getZoneOffsetMin } from '@/domain/time-zones';
import type { SampleData } from '@/services/app-services.types';
import type { Clock } from '@/services/device/device.types';
import { getInstantAtHour } from './band-records';
import { STAGED_NIGHT, type DayScenario } from './day-scenario';
import { createGeneratedHistory } from './generated-history';
import { memoizeByKey } from './memoize';
import { generateJournal } from './sample-journal';
import { createSamplePlans } from './sample-plans';
import { createSampleSource } from './sample-source';

const SEED = 1;
const HISTORY_DAY_COUNT = 400;
const AGE_YEARS = 34;

/** By this hour, everything in `TODAY_OVERRIDES` has been uploaded. */
const EARLIEST_HOUR = 9;

/** Every UTC offset is a multiple of this, so the local date is constant within one interval. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** A training block before today, so that fitness age has a weekly change. */
const TRAINING = { dayCount: 28, dailyVo2maxGain: 0.035 };

/** Gives every card of Overview a value, and readiness a reason. */
const TODAY_OVERRIDES: Partial<DayScenario> = {
  ...STAGED_NIGHT,
  bedtimeHour: -1.05,
  wakeHour: 6.9,
  isAfterAlcohol: false,
  isBadNight: false,
  isRestfulNight: true,
  hasNap: false,
  hasWeighIn: true,
  workouts: [{ type: 'running', startHour: 7.45 }],
};

/** Follows the device's clock, except that it reads `EARLIEST_HOUR` from midnight until then. */
function createSampleClock(deviceClock: Clock, offsetMin: number): Clock {
  const timeZone = deviceClock.getTimeZone();
  const getEarliestTime = memoizeByKey((stepIndex: number) => {
    const date = getDateInZone(stepIndex * OFFSET_STEP_MS, timeZone);
    return getInstantAtHour({ date, offsetMin }, EARLIEST_HOUR);
  });
  return {
    now() {
      const deviceNow = deviceClock.now();
      return Math.max(deviceNow, getEarliestTime(Math.floor(deviceNow / OFFSET_STEP_MS)));
    },
    getTimeZone: () => timeZone,
    schedule: (callback, delayMs) => deviceClock.schedule(callback, delayMs),
  };
}

export function createSampleData(deviceClock: Clock): SampleData {
  const now = deviceClock.now();
  // One offset serves the whole history, because time zone lookups are slow on Hermes.
  const offsetMin = getZoneOffsetMin(now, deviceClock.getTimeZone());
  const today = toLocalDate(now, offsetMin);
  const lastWeekStart = addDays(today, -7);
  const clock = createSampleClock(deviceClock, offsetMin);

  const history = createGeneratedHistory({
    seed: SEED,
    firstDate: addDays(today, 1 - HISTORY_DAY_COUNT),
    getOffsetMin: () => offsetMin,
    getOverrides(date: LocalDate) {
      const trainedDayCount = Math.max(0, TRAINING.dayCount - getDaysBetween(date, today));
      const vo2maxGain = trainedDayCount * TRAINING.dailyVo2maxGain;
      // Later dates become today when the app stays open past midnight.
      if (date >= today) return { ...TODAY_OVERRIDES, vo2maxGain };
      return date >= lastWeekStart ? { ...STAGED_NIGHT, vo2maxGain } : { vo2maxGain };
    },
  });

  return {
    source: createSampleSource(history, clock),
    clock,
    demographics: { birthYear: getYear(today) - AGE_YEARS, sex: 'female' },
    journalEntries: generateJournal(history, today, offsetMin),
    plans: createSamplePlans(now - 60 * DAY_MS),
  };
}
