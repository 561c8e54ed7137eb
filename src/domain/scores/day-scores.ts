import { BASELINE_DAY_COUNT } from '../baselines';
import { addDays, getTrailingRange, isInRange, type LocalDate } from '../dates';
import {
  EMPTY_DAILY_VALUES,
  type DailyMetrics,
  type Demographics,
  type HeartRateDay,
} from '../records';
import type { SleepDay } from '../sleep/sleep-days';
import { scoreAge, type AgeExplanation } from './age-score';
import { scoreReadiness, type ReadinessExplanation } from './readiness-score';
import type { ScoreResult } from './score.types';
import { scoreSleep, type SleepExplanation } from './sleep-score';
import { scoreStrain, type StrainExplanation } from './strain-score';
import { scoreStress, type StressExplanation } from './stress-score';

/** Increment when a formula or a dating rule changes. Stored history is then rebuilt once. */
export const METHOD_VERSION = 1;

export interface ScoreResults {
  sleep: ScoreResult<SleepExplanation>;
  readiness: ScoreResult<ReadinessExplanation>;
  strain: ScoreResult<StrainExplanation>;
  stress: ScoreResult<StressExplanation>;
  age: ScoreResult<AgeExplanation>;
}

/** The final figures, which trends read without parsing the explanations. */
export interface ScoreValues {
  sleepScore: number | null;
  sleepMin: number | null;
  readiness: number | null;
  strain: number | null;
  stress: number | null;
  ageEstimate: number | null;
  ageDeltaWeek: number | null;
}

const EMPTY_SCORE_VALUES: ScoreValues = {
  sleepScore: null,
  sleepMin: null,
  readiness: null,
  strain: null,
  stress: null,
  ageEstimate: null,
  ageDeltaWeek: null,
};

export interface DayScores extends ScoreValues {
  localDate: LocalDate;
  /** True while time alone can still change the scores. */
  isProvisional: boolean;
  methodVersion: number;
  inputs: ScoreResults;
}

/** Everything about one date that a metric can read. */
export interface DaySummary extends DailyMetrics, ScoreValues {}

export function createEmptySummary(localDate: LocalDate): DaySummary {
  return { localDate, ...EMPTY_DAILY_VALUES, ...EMPTY_SCORE_VALUES };
}

/** The records around the scored dates. `getInputRanges` gives the ranges to load. */
export interface ScoringContext {
  /** In chronological order. */
  days: readonly DailyMetrics[];
  heartRateDays: readonly HeartRateDay[];
  demographics: Demographics;
}

export function scoreDay(
  day: DailyMetrics,
  sleepDay: SleepDay,
  context: ScoringContext,
): DayScores {
  const { localDate } = day;
  const baselineRange = getTrailingRange(addDays(localDate, -1), BASELINE_DAY_COUNT);

  const sleep = scoreSleep(sleepDay);
  const readiness = scoreReadiness({
    hrvMs: day.hrvMs,
    restingHr: day.restingHr,
    sleep: sleep.value,
    isNightInProgress: sleepDay.isNightInProgress,
    baselineDays: context.days.filter((other) => isInRange(other.localDate, baselineRange)),
  });
  const strain = scoreStrain(day.zoneMin);
  const stress = scoreStress(sleepDay, day.restingHr, context.heartRateDays);
  const age = scoreAge(localDate, context.days, context.demographics);

  return {
    localDate,
    sleepScore: sleep.value,
    sleepMin: sleepDay.night?.asleepMin ?? null,
    readiness: readiness.value,
    strain: strain.value,
    stress: stress.value,
    ageEstimate: age.value,
    ageDeltaWeek: age.value === null ? null : age.weeklyDelta,
    isProvisional: sleepDay.isProvisional,
    methodVersion: METHOD_VERSION,
    inputs: { sleep, readiness, strain, stress, age },
  };
}
