import type { ExplanationStep } from '@/components/explanation/explanation.types';
import { MINUTE_MS } from '@/domain/dates';
import { scaleExcess, STRESS_FORMULA, type StressExplanation } from '@/domain/scores/stress-score';
import { formatRecordedTime, type ClockFormat } from '@/lib/format-time';
import type { ScoreBreakdown } from './breakdown.types';
import { formatExact, ROUNDING_NOTES, roundOperands, roundTotal } from './precision';

const { minutesBeforeOnset, minCoveragePct, excessScale } = STRESS_FORMULA;

const STEPS = {
  window: {
    title: 'The window',
    note: `Starts ${minutesBeforeOnset / 60} hours before you fell asleep and ends when you woke. At least ${minCoveragePct}% of its minutes need a heart-rate reading.`,
  },
  excess: {
    title: 'Heart rate above resting',
    note: 'Each minute counts its beats above your resting heart rate, or 0 if it has none.',
  },
  scale: {
    title: 'The 0–100 scale',
    note: 'A night at your resting heart rate is 0. The curve flattens toward 100.',
  },
};

function describeWindow(score: StressExplanation, clock: ClockFormat): ExplanationStep {
  const { timeWindow, startOffsetMin, endOffsetMin, readingCount, windowMin } = score;
  const onset = timeWindow.start + minutesBeforeOnset * MINUTE_MS;
  return {
    ...STEPS.window,
    rows: [
      {
        label: 'Window starts',
        value: formatRecordedTime(timeWindow.start, startOffsetMin, clock),
      },
      { label: 'Fell asleep', value: formatRecordedTime(onset, startOffsetMin, clock) },
      { label: 'Woke', value: formatRecordedTime(timeWindow.end, endOffsetMin, clock) },
    ],
    result: {
      label: 'With a reading',
      value: `${formatExact(readingCount)} of ${formatExact(windowMin)} min`,
    },
  };
}

export function describeStress(
  score: StressExplanation | null,
  clock: ClockFormat,
): ScoreBreakdown {
  if (!score) return { steps: Object.values(STEPS) };

  const total = roundTotal(score.unrounded, 0);
  const [meanExcess] = roundOperands([score.meanExcess], scaleExcess, total);
  const totalExcess = formatExact(score.totalExcess);
  const formula = `100 × (1 − e^(−${meanExcess.text} ÷ ${excessScale})) = ${total.text}`;
  return {
    steps: [
      describeWindow(score, clock),
      {
        ...STEPS.excess,
        rows: [
          { label: 'Resting heart rate', value: `${formatExact(score.restingHr)} bpm` },
          { label: 'Beats above it, in all', value: totalExcess },
        ],
        result: {
          label: 'Per minute',
          value: `${totalExcess} ÷ ${formatExact(score.readingCount)} = ${meanExcess.text}`,
        },
      },
      { ...STEPS.scale, result: { label: 'Stress', value: formula } },
    ],
    total: { formula: total.text, note: ROUNDING_NOTES.integer },
  };
}
