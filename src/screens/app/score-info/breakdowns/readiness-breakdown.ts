import type { ExplanationRow } from '@/components/explanation/explanation.types';
import { BASELINE_DAY_COUNT } from '@/domain/baselines';
import {
  READINESS_FORMULA,
  READINESS_WEIGHTS,
  scaleZScore,
  type ReadinessExplanation,
  type ZScoreTerm,
} from '@/domain/scores/readiness-score';
import type { ScoreBreakdown } from './breakdown.types';
import { roundOperands, roundTo, type Rounded } from './precision';
import { describeWeightedSum, formatWeight } from './weighted-sum';

const { midpoint, pointsPerSd, minSd } = READINESS_FORMULA;

const STEPS = {
  hrvMs: {
    title: 'HRV',
    weight: formatWeight(READINESS_WEIGHTS.hrvMs),
    note: `Your usual is the average of the ${BASELINE_DAY_COUNT} days before, ± their spread (standard deviation). Higher HRV earns more points.`,
  },
  restingHr: {
    title: 'Resting heart rate',
    weight: formatWeight(READINESS_WEIGHTS.restingHr),
    note: 'Compared the same way, but a lower rate earns more points.',
  },
  sleep: { title: 'Sleep score', weight: formatWeight(READINESS_WEIGHTS.sleep) },
};

const HRV = { readingLabel: 'Overnight', unit: 'ms', sign: 1 };
const RESTING_HR = { readingLabel: 'This day', unit: 'bpm', sign: -1 };

/** Returns the z-score as printed, and the line that turns it into `part`. */
function describeScaling(term: ZScoreTerm, part: Rounded) {
  const [zScore] = roundOperands([term.zScore], scaleZScore, part);
  const magnitude = roundTo(Math.abs(zScore.value), zScore.decimals);
  const formula = `${midpoint} ${zScore.value < 0 ? '−' : '+'} ${pointsPerSd} × ${magnitude.text}`;
  if (term.part === 100) return { zScore, line: `${formula}, capped at 100` };
  if (term.part === 0) return { zScore, line: `${formula}, raised to 0` };
  return { zScore, line: `${formula} = ${part.text}` };
}

function listZScoreRows(
  term: ZScoreTerm,
  part: Rounded,
  { readingLabel, unit, sign }: typeof HRV,
): ExplanationRow[] {
  const { zScore, line } = describeScaling(term, part);
  const [reading, mean, divisor] = roundOperands(
    [term.reading, term.baseline.mean, term.divisor],
    (value, center, spread) => (sign * (value - center)) / spread,
    zScore,
  );
  const isSdRaised = term.divisor > term.baseline.sd;
  const sd = isSdRaised ? roundTo(term.baseline.sd, 3) : divisor;
  const difference = sign > 0 ? `${reading.text} − ${mean.text}` : `${mean.text} − ${reading.text}`;
  return [
    { label: readingLabel, value: `${reading.text} ${unit}` },
    {
      label: `Your usual (${term.baseline.valueCount} days)`,
      value: `${mean.text} ± ${sd.text} ${unit}`,
    },
    ...(isSdRaised ? [{ label: 'Spread used', value: `${minSd}, the minimum` }] : []),
    {
      label: sign > 0 ? 'z-score' : 'z, inverted',
      value: `(${difference}) ÷ ${divisor.text} = ${zScore.text}`,
    },
    { label: 'As 0–100', value: line },
  ];
}

export function describeReadiness(score: ReadinessExplanation | null): ScoreBreakdown {
  if (!score) return { steps: Object.values(STEPS) };

  return describeWeightedSum(
    [
      {
        step: STEPS.hrvMs,
        label: 'HRV',
        color: 'readiness',
        term: score.hrvMs,
        listRows: (part) => listZScoreRows(score.hrvMs, part, HRV),
      },
      {
        step: STEPS.restingHr,
        label: 'Resting HR',
        color: 'heart',
        term: score.restingHr,
        listRows: (part) => listZScoreRows(score.restingHr, part, RESTING_HR),
      },
      {
        step: STEPS.sleep,
        label: 'Sleep',
        color: 'sleep',
        term: score.sleep,
        listRows: (part) => [{ label: 'This night', value: part.text }],
      },
    ],
    score.unrounded,
  );
}
