import { MINUTES_PER_DAY, wrapMinuteOfDay } from '../dates';
import type { Plan, PlanMetric } from '../records';
import { normalizeTypedInteger } from '../typed-integer';

const NOON_MINUTE = MINUTES_PER_DAY / 2;

export const DEFAULT_TARGETS: Record<PlanMetric, number> = {
  steps: 8000,
  sleepMin: 450,
  zoneMin: 30,
  workouts: 1,
  bedtime: 660,
};

const TARGET_LIMITS = {
  steps: { max: 200_000, text: '200,000 steps' },
  sleepMin: { max: 16 * 60, text: '16 hours' },
  zoneMin: { max: MINUTES_PER_DAY, text: '1,440 minutes' },
  workouts: { max: 20, text: '20 workouts' },
};

/** A target as the editor holds it. `metric` decides which of the other members applies. */
export interface TargetInput {
  metric: PlanMetric;
  amount: string;
  hours: string;
  minutes: string;
  minuteOfDay: number;
}

type ParsedTarget = { target: number } | { error: string };

/** Bedtimes are compared in minutes after noon, so that 00:30 is later than 23:00. */
export function toMinutesAfterNoon(minuteOfDay: number): number {
  return wrapMinuteOfDay(minuteOfDay - NOON_MINUTE);
}

export function toMinuteOfDay(minutesAfterNoon: number): number {
  return wrapMinuteOfDay(minutesAfterNoon + NOON_MINUTE);
}

export function toTargetInput({ metric, target }: Pick<Plan, 'metric' | 'target'>): TargetInput {
  return {
    metric,
    amount: String(target),
    hours: String(Math.floor(target / 60)),
    minutes: String(target % 60),
    minuteOfDay: toMinuteOfDay(Math.round(target)),
  };
}

/** Returns NaN unless `text` is a whole number. Blank text is 0. */
function parseWholeNumber(text: string): number {
  const digits = normalizeTypedInteger(text);
  return /^(-?\d+)?$/.test(digits) ? Number(digits) : NaN;
}

export function parseTarget(input: TargetInput): ParsedTarget {
  const { metric } = input;
  if (metric === 'bedtime') return { target: toMinutesAfterNoon(input.minuteOfDay) };

  const isDuration = metric === 'sleepMin';
  const minutes = parseWholeNumber(input.minutes);
  const target = isDuration
    ? parseWholeNumber(input.hours) * 60 + minutes
    : parseWholeNumber(input.amount);
  const limit = TARGET_LIMITS[metric];

  if (Number.isNaN(target)) return { error: 'The target takes whole numbers only.' };
  if (isDuration && (minutes < 0 || minutes > 59))
    return { error: 'Minutes must be from 0 to 59.' };
  if (target <= 0) return { error: 'The target must be greater than 0.' };
  if (target > limit.max) return { error: `The target can be at most ${limit.text}.` };
  return { target };
}
