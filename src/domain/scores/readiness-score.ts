import { computeBaseline, MIN_BASELINE_VALUE_COUNT, type Baseline } from '../baselines';
import type { DailyValues } from '../records';
import { clamp, isPresent, roundHalfUp } from '../statistics';
import type { ScoreAbsence, ScoreResult } from './score.types';
import { applyWeight, type WeightedTerm } from './weighted-term';

export const READINESS_FORMULA = {
  midpoint: 50,
  pointsPerSd: 15,
  /** Keeps the z-score finite when every baseline value is equal. */
  minSd: 0.5,
} as const;

export const READINESS_WEIGHTS = { hrvMs: 0.4, restingHr: 0.3, sleep: 0.3 };
const INPUT_NAMES = ['hrvMs', 'restingHr', 'sleep'] as const;

type Vitals = Pick<DailyValues, 'hrvMs' | 'restingHr'>;

interface ReadinessInputs extends Vitals {
  /** The rounded sleep score. */
  sleep: number | null;
  isNightInProgress: boolean;
  /** The stored days among the 30 before the scored one. */
  baselineDays: readonly Vitals[];
}

export interface ZScoreTerm extends WeightedTerm {
  reading: number;
  baseline: Baseline;
  /** The baseline SD, at least `minSd`. */
  divisor: number;
  /** Signed so that a positive value raises the score. */
  zScore: number;
}

export interface ReadinessExplanation {
  hrvMs: ZScoreTerm;
  restingHr: ZScoreTerm;
  sleep: WeightedTerm;
  unrounded: number;
}

export function scaleZScore(zScore: number): number {
  return clamp(READINESS_FORMULA.midpoint + READINESS_FORMULA.pointsPerSd * zScore, 0, 100);
}

function computeZScoreTerm(vital: keyof Vitals, reading: number, baseline: Baseline): ZScoreTerm {
  const divisor = Math.max(baseline.sd, READINESS_FORMULA.minSd);
  const difference = vital === 'restingHr' ? baseline.mean - reading : reading - baseline.mean;
  const zScore = difference / divisor;
  const part = scaleZScore(zScore);
  return { reading, baseline, divisor, zScore, ...applyWeight(part, READINESS_WEIGHTS[vital]) };
}

function explainAbsence(inputs: ReadinessInputs): ScoreAbsence {
  if (inputs.isNightInProgress) return { reason: 'nightInProgress' };

  const countValues = (vital: keyof Vitals) =>
    inputs.baselineDays.filter((day) => isPresent(day[vital])).length;
  const valueCount = Math.min(countValues('hrvMs'), countValues('restingHr'));
  const missing = INPUT_NAMES.filter((name) => inputs[name] === null);

  // A band that never reports HRV would otherwise show 0/7 permanently.
  const isBaselineGrowing = valueCount > 0 || missing.length === 0;
  if (valueCount < MIN_BASELINE_VALUE_COUNT && isBaselineGrowing) {
    return { reason: 'buildingBaseline', valueCount };
  }
  if (missing.length === INPUT_NAMES.length) return { reason: 'noData' };
  return { reason: 'missingInputs', inputs: missing };
}

export function scoreReadiness(inputs: ReadinessInputs): ScoreResult<ReadinessExplanation> {
  const computeTerm = (vital: keyof Vitals) => {
    const reading = inputs[vital];
    const baseline = computeBaseline(inputs.baselineDays.map((day) => day[vital]));
    return reading !== null && baseline ? computeZScoreTerm(vital, reading, baseline) : null;
  };
  const hrvMs = computeTerm('hrvMs');
  const restingHr = computeTerm('restingHr');
  if (!hrvMs || !restingHr || inputs.sleep === null) {
    return { value: null, absence: explainAbsence(inputs) };
  }

  const sleep = applyWeight(inputs.sleep, READINESS_WEIGHTS.sleep);
  const unrounded = hrvMs.points + restingHr.points + sleep.points;
  return { value: roundHalfUp(unrounded), hrvMs, restingHr, sleep, unrounded };
}
