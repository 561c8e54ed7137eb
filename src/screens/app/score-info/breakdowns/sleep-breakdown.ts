import type { ExplanationRow } from '@/components/explanation/explanation.types';
import {
  SLEEP_FORMULA,
  SLEEP_WEIGHTS,
  type SleepExplanation,
  type StageTerm,
} from '@/domain/scores/sleep-score';
import type { ScoreBreakdown } from './breakdown.types';
import { formatExact, roundOperands, roundTo, type Rounded } from './precision';
import { describeWeightedSum, formatWeight, type TermDescription } from './weighted-sum';

const { targetMin, targetDeepPct, targetRemPct, penaltyPerPct } = SLEEP_FORMULA;

const STEPS = {
  duration: {
    title: 'Duration',
    weight: formatWeight(SLEEP_WEIGHTS.duration),
    note: `${targetMin / 60} hours (${targetMin} min) earn the full 100.`,
  },
  stages: {
    title: 'Stage balance',
    weight: formatWeight(SLEEP_WEIGHTS.stages),
    note: `Starts at 100 and loses ${penaltyPerPct} for each percentage point away from ${targetDeepPct}% deep and ${targetRemPct}% REM sleep.`,
  },
  efficiency: {
    title: 'Efficiency',
    weight: formatWeight(SLEEP_WEIGHTS.efficiency),
    note: 'The share of your time in bed that you were asleep, as a whole number.',
  },
};

const NO_STAGES_NOTE =
  'Stages unavailable for this night, so duration and efficiency share the whole score, two to one.';

/** Prints `amount` as a percentage of `whole` that stops at 100. */
function formatCappedShare(amount: number, whole: number, part: Rounded): string {
  const formula = `${formatExact(amount)} ÷ ${formatExact(whole)} × 100`;
  return amount > whole ? `${formula}, capped at 100` : `${formula} = ${part.text}`;
}

interface StageShare {
  name: string;
  minutes: number;
  sharePct: number;
  targetPct: number;
}

function listPenaltyRows(
  { name, minutes, sharePct, targetPct }: StageShare,
  totalMin: number,
  penalty: Rounded,
): ExplanationRow[] {
  const [share] = roundOperands(
    [sharePct],
    (pct) => Math.abs(pct - targetPct) * penaltyPerPct,
    penalty,
  );
  const distance =
    share.value < targetPct ? `${targetPct} − ${share.text}` : `${share.text} − ${targetPct}`;
  return [
    { label: `${name} %`, value: formatCappedShare(minutes, totalMin, share) },
    { label: `${name} loss`, value: `(${distance}) × ${penaltyPerPct} = ${penalty.text}` },
  ];
}

function listStageRows(term: StageTerm, part: Rounded): ExplanationRow[] {
  const { minutes, totalMin } = term;
  const [deepPenalty, remPenalty] = roundOperands(
    [term.deepPenalty, term.remPenalty],
    (first, second) => Math.max(0, 100 - first - second),
    part,
  );
  const deep = {
    name: 'Deep',
    minutes: minutes.deep,
    sharePct: term.deepPct,
    targetPct: targetDeepPct,
  };
  const rem = { name: 'REM', minutes: minutes.rem, sharePct: term.remPct, targetPct: targetRemPct };
  const stageSum = [minutes.deep, minutes.light, minutes.rem].map(formatExact).join(' + ');
  const formula = `100 − ${deepPenalty.text} − ${remPenalty.text}`;
  return [
    { label: 'All stages', value: `${stageSum} = ${formatExact(totalMin)} min` },
    ...listPenaltyRows(deep, totalMin, deepPenalty),
    ...listPenaltyRows(rem, totalMin, remPenalty),
    {
      label: 'As 0–100',
      value: term.part === 0 ? `${formula}, raised to 0` : `${formula} = ${part.text}`,
    },
  ];
}

function listEfficiencyRows(
  { asleepMin, inBedMin }: SleepExplanation,
  part: Rounded,
): ExplanationRow[] {
  const [inBed] = roundOperands(
    [inBedMin],
    (minutes) => Math.min(100, (100 * asleepMin) / minutes),
    part,
  );
  return [
    { label: 'In bed', value: `${inBed.text} min` },
    { label: 'Rounded', value: formatCappedShare(asleepMin, inBed.value, part) },
  ];
}

export function describeSleep(score: SleepExplanation | null): ScoreBreakdown {
  if (!score) return { steps: Object.values(STEPS) };

  const { asleepMin, stages, unrounded } = score;
  const duration: TermDescription = {
    step: STEPS.duration,
    label: 'Duration',
    color: 'sleep',
    term: score.duration,
    listRows: (part) => [
      { label: 'Asleep', value: `${formatExact(asleepMin)} min` },
      { label: 'As 0–100', value: formatCappedShare(asleepMin, targetMin, part) },
    ],
  };
  const efficiency: TermDescription = {
    step: STEPS.efficiency,
    label: 'Efficiency',
    color: 'stageRem',
    term: score.efficiency,
    listRows: (part) => listEfficiencyRows(score, roundTo(part.value, 0)),
  };
  if (!stages) {
    return { ...describeWeightedSum([duration, efficiency], unrounded), remark: NO_STAGES_NOTE };
  }

  const stageBalance: TermDescription = {
    step: STEPS.stages,
    label: 'Stages',
    color: 'stageDeep',
    term: stages,
    listRows: (part) => listStageRows(stages, part),
  };
  return describeWeightedSum([duration, stageBalance, efficiency], unrounded);
}
