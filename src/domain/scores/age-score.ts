import { addDays, getTrailingRange, getYear, isInRange, type LocalDate } from '../dates';
import type { DailyMetrics, Demographics, Sex } from '../records';
import { clamp, roundHalfUp } from '../statistics';
import type { ScoreResult } from './score.types';
import { lookUpTableAge, type TableLookup } from './vo2max-norms';

export const AGE_FORMULA = {
  minAge: 18,
  maxAge: 100,
  vo2maxDayCount: 30,
  deltaDayCount: 7,
} as const;

type Vo2maxDay = Pick<DailyMetrics, 'localDate' | 'vo2max'>;

interface AgeEstimate extends TableLookup {
  value: number;
  vo2max: number;
  vo2maxDate: LocalDate;
  /** Halfway between the calendar age and `tableAge`, before the limits apply. */
  unrounded: number;
}

export interface AgeExplanation extends AgeEstimate {
  calendarAge: number;
  sex: Sex | null;
  lastWeekValue: number | null;
  weeklyDelta: number | null;
}

function estimateAge(
  date: LocalDate,
  days: readonly Vo2maxDay[],
  calendarAge: number,
  sex: Sex | null,
): AgeEstimate | null {
  const range = getTrailingRange(date, AGE_FORMULA.vo2maxDayCount);
  const latest = days.findLast((day) => day.vo2max !== null && isInRange(day.localDate, range));
  if (!latest?.vo2max) return null;

  const lookup = lookUpTableAge(latest.vo2max, sex);
  // The band only estimates VO2 max, and the raw table age swings by years within a week.
  const unrounded = (calendarAge + lookup.tableAge) / 2;
  return {
    value: roundHalfUp(clamp(unrounded, AGE_FORMULA.minAge, AGE_FORMULA.maxAge), 1),
    vo2max: latest.vo2max,
    vo2maxDate: latest.localDate,
    ...lookup,
    unrounded,
  };
}

/** `days` are in chronological order. */
export function scoreAge(
  date: LocalDate,
  days: readonly Vo2maxDay[],
  { birthYear, sex }: Demographics,
): ScoreResult<AgeExplanation> {
  if (birthYear === null) return { value: null, absence: { reason: 'missingBirthYear' } };

  const calendarAge = getYear(date) - birthYear;
  if (calendarAge < AGE_FORMULA.minAge) {
    return { value: null, absence: { reason: 'underMinimumAge' } };
  }

  const estimate = estimateAge(date, days, calendarAge, sex);
  if (!estimate) return { value: null, absence: { reason: 'missingInputs', inputs: ['vo2max'] } };

  // Both estimates use the same calendar age, so that New Year adds nothing to the delta.
  const lastWeek = estimateAge(addDays(date, -AGE_FORMULA.deltaDayCount), days, calendarAge, sex);
  return {
    ...estimate,
    calendarAge,
    sex,
    lastWeekValue: lastWeek && lastWeek.value,
    weeklyDelta: lastWeek && roundHalfUp(estimate.value - lastWeek.value, 1),
  };
}
