import type { Night, StageMinutes } from '../sleep/night';
import type { SleepDay } from '../sleep/sleep-days';
import { roundHalfUp } from '../statistics';
import type { ScoreAbsence, ScoreResult } from './score.types';
import { applyWeight, type WeightedTerm } from './weighted-term';

export const SLEEP_FORMULA = {
  targetMin: 480,
  targetDeepPct: 17,
  targetRemPct: 22,
  penaltyPerPct: 2,
} as const;

export const SLEEP_WEIGHTS = { duration: 0.5, stages: 0.25, efficiency: 0.25 };
const WEIGHTS_WITHOUT_STAGES = { duration: 2 / 3, efficiency: 1 / 3 };

export interface StageTerm extends WeightedTerm {
  minutes: StageMinutes;
  totalMin: number;
  deepPct: number;
  remPct: number;
  deepPenalty: number;
  remPenalty: number;
}

export interface SleepExplanation {
  asleepMin: number;
  inBedMin: number;
  duration: WeightedTerm;
  /** Null for a night without stages. */
  stages: StageTerm | null;
  efficiency: WeightedTerm;
  unrounded: number;
}

function computeStageTerm(minutes: StageMinutes): StageTerm {
  const { targetDeepPct, targetRemPct, penaltyPerPct } = SLEEP_FORMULA;
  const totalMin = minutes.deep + minutes.light + minutes.rem;
  const deepPct = (100 * minutes.deep) / totalMin;
  const remPct = (100 * minutes.rem) / totalMin;
  const deepPenalty = Math.abs(deepPct - targetDeepPct) * penaltyPerPct;
  const remPenalty = Math.abs(remPct - targetRemPct) * penaltyPerPct;
  const term = applyWeight(Math.max(0, 100 - deepPenalty - remPenalty), SLEEP_WEIGHTS.stages);
  return { minutes, totalMin, deepPct, remPct, deepPenalty, remPenalty, ...term };
}

function explainNight(night: Night): SleepExplanation {
  const { asleepMin, inBedMin, stageMinutes } = night;
  const weights = stageMinutes ? SLEEP_WEIGHTS : WEIGHTS_WITHOUT_STAGES;
  const durationPart = Math.min(asleepMin / SLEEP_FORMULA.targetMin, 1) * 100;
  const duration = applyWeight(durationPart, weights.duration);
  const stages = stageMinutes && computeStageTerm(stageMinutes);
  const efficiency = applyWeight(night.efficiency, weights.efficiency);
  const unrounded = duration.points + (stages?.points ?? 0) + efficiency.points;
  return { asleepMin, inBedMin, duration, stages, efficiency, unrounded };
}

/** Returns why `sleepDay` has no complete night. */
export function getNightAbsence(sleepDay: SleepDay): ScoreAbsence {
  return { reason: sleepDay.isNightInProgress ? 'nightInProgress' : 'noData' };
}

export function scoreSleep(sleepDay: SleepDay): ScoreResult<SleepExplanation> {
  if (!sleepDay.night) return { value: null, absence: getNightAbsence(sleepDay) };
  const explanation = explainNight(sleepDay.night);
  return { value: roundHalfUp(explanation.unrounded), ...explanation };
}
