import {
  addDays,
  getMinuteOfDay,
  getWeekday,
  HOUR_MS,
  toLocalDate,
  type LocalDate,
} from '../dates';
import type { Plan, PlanMetric, Workout } from '../records';
import type { DaySummary } from '../scores/day-scores';
import type { SleepDay } from '../sleep/sleep-days';
import { listNights } from '../sleep/sleep-timing';
import { roundHalfUp } from '../statistics';
import { sumZoneMinutes } from '../zones';
import { toMinutesAfterNoon } from './plan-target';

export type PlanDayStatus = 'met' | 'missed' | 'noData' | 'upcoming' | 'notChosen';

export interface PlanDay {
  date: LocalDate;
  status: PlanDayStatus;
}

export interface PlanWeek {
  days: PlanDay[];
  metCount: number;
  chosenCount: number;
}

export interface WeekRecords {
  /** The seven dates of the week. */
  days: DaySummary[];
  /** The week and the date after it, whose night began on the week's last evening. */
  sleepDays: SleepDay[];
  workouts: Workout[];
}

/** A date's bedtime is its evening's: between its noon and the next. */
function findBedtime(date: LocalDate, sleepDays: readonly SleepDay[]): number | null {
  const night = listNights(sleepDays).find(
    ({ bedtime, bedtimeOffsetMin }) =>
      toLocalDate(bedtime - 12 * HOUR_MS, bedtimeOffsetMin) === date,
  );
  return night ? toMinutesAfterNoon(getMinuteOfDay(night.bedtime, night.bedtimeOffsetMin)) : null;
}

/** No workout counts as zero only on a day that the band was worn. */
function countWorkouts(day: DaySummary, workouts: readonly Workout[]): number | null {
  const workoutCount = workouts.filter((workout) => workout.localDate === day.localDate).length;
  const wasWorn = Boolean(day.steps) || day.zoneMin !== null;
  return workoutCount > 0 || wasWorn ? workoutCount : null;
}

function readPlanValue(metric: PlanMetric, day: DaySummary, records: WeekRecords): number | null {
  switch (metric) {
    case 'steps':
      return day.steps;
    case 'sleepMin':
      return day.sleepMin;
    case 'zoneMin':
      // Rounded as it is displayed, so that a day shown as 30 minutes meets a target of 30.
      return day.zoneMin && roundHalfUp(sumZoneMinutes(day.zoneMin));
    case 'workouts':
      return countWorkouts(day, records.workouts);
    case 'bedtime':
      return findBedtime(day.localDate, records.sleepDays);
  }
}

/** True while the value of `date` can still arrive or grow. */
function isStillOpen(
  metric: PlanMetric,
  date: LocalDate,
  value: number | null,
  records: WeekRecords,
  today: LocalDate,
): boolean {
  const isSleepMetric = metric === 'sleepMin' || metric === 'bedtime';
  if (isSleepMetric && value !== null) return false;
  if (date >= today) return true;

  const isNightInProgress = records.sleepDays.some(
    (day) => day.localDate === today && day.isNightInProgress,
  );
  return metric === 'bedtime' && date === addDays(today, -1) && isNightInProgress;
}

function getDayStatus(
  plan: Plan,
  day: DaySummary,
  records: WeekRecords,
  today: LocalDate,
): PlanDayStatus {
  const { metric, target } = plan;
  if (!plan.days.includes(getWeekday(day.localDate))) return 'notChosen';

  const value = readPlanValue(metric, day, records);
  if (value !== null && (metric === 'bedtime' ? value <= target : value >= target)) return 'met';
  if (isStillOpen(metric, day.localDate, value, records, today)) return 'upcoming';
  return value === null ? 'noData' : 'missed';
}

export function evaluatePlanWeek(plan: Plan, records: WeekRecords, today: LocalDate): PlanWeek {
  const days = records.days.map((day) => ({
    date: day.localDate,
    status: getDayStatus(plan, day, records, today),
  }));
  return {
    days,
    metCount: days.filter((day) => day.status === 'met').length,
    chosenCount: days.filter((day) => day.status !== 'notChosen').length,
  };
}
