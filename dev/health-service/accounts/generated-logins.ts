import {
  addDays,
  getMinuteOfDay,
  HOUR_MS,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/dates';
import { STAGED_NIGHT, type DayScenario } from '@dev/sample/day-scenario';
import type { HistoryOptions } from '@dev/sample/generated-history';

/** Histories are placed relative to the sign-in, so that they stay fixed as time advances. */
interface SignInContext {
  signedInAt: Instant;
  signInDate: LocalDate;
  /** Returns the UTC offset at home. */
  getOffsetMin(date: LocalDate): number;
}

type HistoryDescription = Pick<HistoryOptions, 'firstDate'> & Partial<HistoryOptions>;

interface GeneratedLogin {
  id: string;
  title: string;
  description: string;
  describeHistory(context: SignInContext): HistoryDescription;
}

const TRIP_SHIFT_MIN = 330;

/** Clears the daytime, which a night at unusual hours would overlap. */
const INACTIVE_DAY: Partial<DayScenario> = {
  isWorn: true,
  isSedentary: true,
  hasNap: false,
  workouts: [],
};

function describeTrip({ signInDate, getOffsetMin }: SignInContext): HistoryDescription {
  const arrivalDate = addDays(signInDate, -6);
  const returnDate = addDays(signInDate, -2);
  // Heading west from the easternmost zones keeps the offset within ±14 hours.
  const shiftMin = getOffsetMin(arrivalDate) > 360 ? -TRIP_SHIFT_MIN : TRIP_SHIFT_MIN;
  const overridesByDate: Record<LocalDate, Partial<DayScenario>> = {
    [arrivalDate]: INACTIVE_DAY,
    [addDays(signInDate, -4)]: { nightKind: 'split' },
    [returnDate]: INACTIVE_DAY,
  };
  return {
    firstDate: addDays(signInDate, -119),
    getOffsetMin: (date) =>
      getOffsetMin(date) + (date >= arrivalDate && date < returnDate ? shiftMin : 0),
    getOverrides: (date) => ({ ...STAGED_NIGHT, ...overridesByDate[date] }),
  };
}

function describeOngoingNight({
  signedInAt,
  signInDate,
  getOffsetMin,
}: SignInContext): HistoryDescription {
  const wakeTime = signedInAt + 2 * HOUR_MS;
  const offsetMin = getOffsetMin(signInDate);
  const wakeDate = toLocalDate(wakeTime, offsetMin);
  const wakeHour = getMinuteOfDay(wakeTime, offsetMin) / 60;
  // A later key replaces an equal earlier one: the sign-in date never has a finished night.
  const overridesByDate: Record<LocalDate, Partial<DayScenario>> = {
    [addDays(wakeDate, -1)]: INACTIVE_DAY,
    [signInDate]: { ...INACTIVE_DAY, nightKind: 'unrecorded' },
    [wakeDate]: { ...INACTIVE_DAY, ...STAGED_NIGHT, bedtimeHour: wakeHour - 8, wakeHour },
  };
  return {
    firstDate: addDays(signInDate, -119),
    getOverrides: (date) => overridesByDate[date] ?? {},
  };
}

/** With any seed, each of the last days has scores and a workout for the benchmark to open. */
function describeTenYears({ signInDate }: SignInContext): HistoryDescription {
  const lastWeekStart = addDays(signInDate, -7);
  const overrides: Partial<DayScenario> = {
    ...STAGED_NIGHT,
    workouts: [{ type: 'running', startHour: 10 }],
  };
  return {
    firstDate: addDays(signInDate, -3652),
    getOverrides: (date) => (date >= lastWeekStart ? overrides : {}),
  };
}

export const GENERATED_LOGINS: GeneratedLogin[] = [
  {
    id: 'everyday',
    title: 'Everyday wear',
    description: 'Two years, with a few gaps',
    describeHistory: ({ signInDate }) => ({ firstDate: addDays(signInDate, -729) }),
  },
  {
    id: 'five-days',
    title: 'Five days of wear',
    description: 'Still building a baseline',
    describeHistory: ({ signInDate }) => ({
      firstDate: addDays(signInDate, -5),
      getOverrides: () => STAGED_NIGHT,
    }),
  },
  {
    id: 'traveler',
    title: 'Traveler',
    description: 'Two night flights and a split night',
    describeHistory: describeTrip,
  },
  {
    id: 'still-asleep',
    title: 'Still asleep',
    description: 'Wakes two hours after signing in',
    describeHistory: describeOngoingNight,
  },
  {
    id: 'ten-years',
    title: 'Ten years of wear',
    description: 'A long history, for benchmarks',
    describeHistory: describeTenYears,
  },
];
