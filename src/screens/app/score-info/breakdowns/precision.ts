import { roundHalfUp } from '@/domain/statistics';
import { formatNumber } from '@/lib/format-number';

// No fixed number of decimals makes every printed line agree with a calculator. A breakdown
// therefore works back from the score, and rounds each stored figure only as far as the next line allows.

const MAX_DECIMALS = 10;

/** A stored figure as it is printed. */
export interface Rounded {
  value: number;
  decimals: number;
  text: string;
}

type Formula = (...operands: number[]) => number;

function findDecimals(minDecimals: number, isSufficient: (decimals: number) => boolean): number {
  let decimals = minDecimals;
  while (decimals < MAX_DECIMALS && !isSufficient(decimals)) decimals++;
  return decimals;
}

/** Prints all decimals of `value`, without trailing zeros. */
export function formatExact(value: number): string {
  const exactValue = roundHalfUp(value, MAX_DECIMALS);
  const isExact = (decimals: number) => roundHalfUp(value, decimals) === exactValue;
  return formatNumber(value, findDecimals(0, isExact));
}

export function roundTo(value: number, decimals: number): Rounded {
  const rounded = roundHalfUp(value, decimals);
  return { value: rounded, decimals, text: formatExact(rounded) };
}

/** Finds the fewest decimals of `operands`, at least one, with which `formula` gives `result`. */
export function findOperandDecimals(
  operands: readonly number[],
  formula: Formula,
  result: Rounded,
): number {
  return findDecimals(1, (decimals) => {
    const values = operands.map((operand) => roundHalfUp(operand, decimals));
    return roundHalfUp(formula(...values), result.decimals) === result.value;
  });
}

export function roundOperands<Operands extends number[]>(
  operands: [...Operands],
  formula: Formula,
  result: Rounded,
) {
  const decimals = findOperandDecimals(operands, formula, result);
  return operands.map((operand) => roundTo(operand, decimals)) as {
    [Index in keyof Operands]: Rounded;
  };
}

/** Keeps enough decimals of `unrounded` to show which way it rounds: 42.46, where 42.5 would mislead. */
export function roundTotal(unrounded: number, scoreDecimals: number): Rounded {
  const score = roundHalfUp(unrounded, scoreDecimals);
  const keepsScore = (decimals: number) =>
    roundHalfUp(roundHalfUp(unrounded, decimals), scoreDecimals) === score;
  return roundTo(unrounded, findDecimals(scoreDecimals + 1, keepsScore));
}

export const ROUNDING_NOTES = {
  integer: 'Rounded to a whole number',
  oneDecimal: 'Rounded to one decimal',
};
