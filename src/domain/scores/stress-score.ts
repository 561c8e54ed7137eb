import { floorToMinute, MINUTE_MS } from '../dates';
import { sliceHeartRate, type TimeWindow } from '../heart-rate';
import type { HeartRateDay } from '../records';
import type { Night } from '../sleep/night';
import type { SleepDay } from '../sleep/sleep-days';
import { computeSum, isPresent, roundHalfUp } from '../statistics';
import type { ScoreResult } from './score.types';
import { getNightAbsence } from './sleep-score';

export const STRESS_FORMULA = {
  minutesBeforeOnset: 120,
  minCoveragePct: 70,
  excessScale: 10,
} as const;

export interface StressExplanation {
  timeWindow: TimeWindow;
  startOffsetMin: number;
  endOffsetMin: number;
  windowMin: number;
  readingCount: number;
  restingHr: number;
  /** The sum over all readings of beats per minute above `restingHr`. */
  totalExcess: number;
  meanExcess: number;
  unrounded: number;
}

/** From 2 hours before onset up to, not including, wake. */
function getStressWindow(night: Night): TimeWindow {
  return {
    start: floorToMinute(night.onset) - STRESS_FORMULA.minutesBeforeOnset * MINUTE_MS,
    end: floorToMinute(night.wake),
  };
}

export function computeExcess(bpm: number, restingHr: number): number {
  return Math.max(0, bpm - restingHr);
}

export function scaleExcess(meanExcess: number): number {
  return 100 * (1 - Math.exp(-meanExcess / STRESS_FORMULA.excessScale));
}

export function scoreStress(
  sleepDay: SleepDay,
  restingHr: number | null,
  heartRateDays: readonly HeartRateDay[],
): ScoreResult<StressExplanation> {
  const { night } = sleepDay;
  if (!night) return { value: null, absence: getNightAbsence(sleepDay) };

  const timeWindow = getStressWindow(night);
  const minutes = sliceHeartRate(heartRateDays, timeWindow);
  const readings = minutes.filter(isPresent);
  const coverage = { windowMin: minutes.length, readingCount: readings.length };
  const requiredCount = Math.max(1, (STRESS_FORMULA.minCoveragePct * minutes.length) / 100);
  if (readings.length < requiredCount) {
    return { value: null, absence: { reason: 'insufficientHeartRate', ...coverage } };
  }
  if (restingHr === null) {
    return { value: null, absence: { reason: 'missingInputs', inputs: ['restingHr'] } };
  }

  const totalExcess = computeSum(readings.map((bpm) => computeExcess(bpm, restingHr)));
  const meanExcess = totalExcess / readings.length;
  const unrounded = scaleExcess(meanExcess);
  return {
    value: roundHalfUp(unrounded),
    timeWindow,
    startOffsetMin: night.bedtimeOffsetMin,
    endOffsetMin: night.wakeOffsetMin,
    ...coverage,
    restingHr,
    totalExcess,
    meanExcess,
    unrounded,
  };
}
