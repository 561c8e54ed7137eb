import { computeExcess, STRESS_FORMULA, type StressExplanation } from '../scores/stress-score';
import { computeMean, isPresent } from '../statistics';

export interface StressCurve extends StressExplanation {
  /** Beats per minute above resting for each minute of the window. Null without a reading. */
  excessByMinute: (number | null)[];
  onsetIndex: number;
  /** Null when that side of the onset has no reading. */
  meanBeforeOnset: number | null;
  meanAfterOnset: number | null;
}

function computeMeanOfReadings(minutes: readonly (number | null)[]): number | null {
  const readings = minutes.filter(isPresent);
  return readings.length > 0 ? computeMean(readings) : null;
}

/** `heartRate` has one element per minute of `score.timeWindow`. */
export function buildStressCurve(
  score: StressExplanation,
  heartRate: readonly (number | null)[],
): StressCurve {
  const onsetIndex = STRESS_FORMULA.minutesBeforeOnset;
  const excessByMinute = heartRate.map((bpm) =>
    bpm === null ? null : computeExcess(bpm, score.restingHr),
  );
  return {
    ...score,
    excessByMinute,
    onsetIndex,
    meanBeforeOnset: computeMeanOfReadings(excessByMinute.slice(0, onsetIndex)),
    meanAfterOnset: computeMeanOfReadings(excessByMinute.slice(onsetIndex)),
  };
}
