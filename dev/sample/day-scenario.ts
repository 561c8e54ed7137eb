import { addDays, getWeekday, type LocalDate } from '@/domain/dates';
import { createRandom, type Random } from './random';

const SUNDAY = 0;
const SATURDAY = 6;

export interface ScheduledWorkout {
  type: 'running' | 'walking' | 'biking' | 'strength_training' | 'yoga' | 'hiking';
  startHour: number;
}

/** The events of one date and of the night that ends on it. Measurements derive from them. */
export interface DayScenario {
  date: LocalDate;
  isWorn: boolean;
  nightKind: 'staged' | 'split' | 'classic' | 'unrecorded';
  /** Hours from the date's midnight; negative on the evening before. */
  bedtimeHour: number;
  wakeHour: number;
  /** Alcohol on the evening before. */
  isAfterAlcohol: boolean;
  isBadNight: boolean;
  isRestfulNight: boolean;
  /** Added to VO2 max by recent training. */
  vo2maxGain: number;
  hasNap: boolean;
  hasWeighIn: boolean;
  /** No zone minutes outside workouts. */
  isSedentary: boolean;
  /** In chronological order. */
  workouts: ScheduledWorkout[];
}

/** Overrides that give a date a complete, staged night. */
export const STAGED_NIGHT = { isWorn: true, nightKind: 'staged' } as const;

const WORKOUT_ROUTINE: (ScheduledWorkout & { weekdays: number[]; probability: number })[] = [
  { type: 'biking', startHour: 8.2, weekdays: [2, 3, 4], probability: 0.45 },
  { type: 'running', startHour: 10, weekdays: [SATURDAY], probability: 0.75 },
  { type: 'hiking', startHour: 10.5, weekdays: [SUNDAY], probability: 0.4 },
  { type: 'walking', startHour: 12.6, weekdays: [1, 2, 4, 5], probability: 0.55 },
  { type: 'running', startHour: 17.4, weekdays: [1, 3], probability: 0.8 },
  { type: 'strength_training', startHour: 17.8, weekdays: [4], probability: 0.6 },
  { type: 'yoga', startHour: 18, weekdays: [SUNDAY, 2], probability: 0.3 },
];

function scheduleWorkouts(weekday: number, random: Random): ScheduledWorkout[] {
  return WORKOUT_ROUTINE.filter(
    ({ weekdays, probability }) => weekdays.includes(weekday) && random.drawBoolean(probability),
  ).map(({ type, startHour }) => ({ type, startHour: random.drawNormal(startHour, 0.2) }));
}

function isBandWorn(seed: number, date: LocalDate): boolean {
  return createRandom(seed, date, 'wear').drawBoolean(0.985);
}

/** True for exactly one night of each weekend, so that any 90 days hold enough to compare. */
function isWeekendAlcoholNight(seed: number, date: LocalDate): boolean {
  const saturday = getWeekday(date) === SATURDAY ? date : addDays(date, -1);
  return date === addDays(saturday, createRandom(seed, saturday, 'alcohol').drawInteger(0, 1));
}

export function generateScenario(seed: number, date: LocalDate): DayScenario {
  const random = createRandom(seed, date, 'scenario');
  const weekday = getWeekday(date);
  const isWeekend = weekday === SATURDAY || weekday === SUNDAY;
  const isAfterAlcohol =
    random.drawBoolean(0.05) || (isWeekend && isWeekendAlcoholNight(seed, date));
  const isBadNight = !isAfterAlcohol && random.drawBoolean(0.08);
  const bedtimeDelay = isAfterAlcohol || isBadNight ? 0.9 : 0;

  function drawNightKind(): DayScenario['nightKind'] {
    if (!isBandWorn(seed, addDays(date, -1))) return 'unrecorded';
    if (random.drawBoolean(0.03)) return 'split';
    return random.drawBoolean(0.02) ? 'classic' : 'staged';
  }

  return {
    date,
    isWorn: isBandWorn(seed, date),
    nightKind: drawNightKind(),
    bedtimeHour: random.drawNormal(isWeekend ? -0.55 : -0.9, 0.3) + bedtimeDelay,
    wakeHour: random.drawNormal(isWeekend ? 7.8 : 6.85, 0.25),
    isAfterAlcohol,
    isBadNight,
    isRestfulNight: false,
    vo2maxGain: 0,
    hasNap: random.drawBoolean(isWeekend || isBadNight ? 0.25 : 0.02),
    hasWeighIn: random.drawBoolean(0.7),
    isSedentary: false,
    workouts: scheduleWorkouts(weekday, random),
  };
}
