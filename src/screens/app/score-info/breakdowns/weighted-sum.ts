import type { ExplanationRow, ExplanationStep } from '@/components/explanation/explanation.types';
import type { WeightedTerm } from '@/domain/scores/weighted-term';
import { computeSum, roundHalfUp } from '@/domain/statistics';
import { formatNumber } from '@/lib/format-number';
import type { ColorName } from '@/theme/palette';
import type { ScoreBreakdown } from './breakdown.types';
import {
  findOperandDecimals,
  formatExact,
  ROUNDING_NOTES,
  roundOperands,
  roundTo,
  roundTotal,
  type Rounded,
} from './precision';

export interface TermDescription {
  step: ExplanationStep;
  /** Short enough for a third of a card. */
  label: string;
  color: ColorName;
  term: WeightedTerm;
  /** Lists the rows that lead from the inputs to `part`. */
  listRows(part: Rounded): ExplanationRow[];
}

/** "40%", or "2/3" for thirds, which no percentage gives exactly. */
export function formatWeight(weight: number): string {
  const thirdCount = weight * 3;
  return Number.isInteger(thirdCount) ? `${thirdCount}/3` : `${formatExact(weight * 100)}%`;
}

function describeTerm({ step, term, listRows }: TermDescription, points: Rounded): ExplanationStep {
  const [part] = roundOperands([term.part], (value) => value * term.weight, points);
  const weight = formatWeight(term.weight);
  return {
    ...step,
    weight,
    rows: listRows(part),
    result: { label: 'Points', value: `${part.text} × ${weight} = ${points.text}` },
  };
}

export function describeWeightedSum(
  descriptions: TermDescription[],
  unrounded: number,
): ScoreBreakdown {
  const total = roundTotal(unrounded, 0);
  const storedPoints = descriptions.map(({ term }) => term.points);
  const sumPoints = (...values: number[]) => computeSum(values);
  const decimals = findOperandDecimals(storedPoints, sumPoints, total);
  // The summary has to add up only to the whole score.
  const summaryDecimals = findOperandDecimals(storedPoints, sumPoints, roundTo(unrounded, 0));
  const terms = descriptions.map((description) => ({
    ...description,
    points: roundTo(description.term.points, decimals),
  }));
  return {
    steps: terms.map((term) => describeTerm(term, term.points)),
    contributions: terms.map(({ label, color, term }) => ({
      label,
      color,
      value: roundHalfUp(term.points, summaryDecimals),
      text: formatNumber(term.points, summaryDecimals),
    })),
    total: {
      formula: `${terms.map(({ points }) => points.text).join(' + ')} = ${total.text}`,
      note: ROUNDING_NOTES.integer,
    },
  };
}
