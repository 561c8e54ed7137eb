import { runInThisContext } from 'node:vm';

const NUMBER = '−?[\\d,]+(?:\\.\\d+)?';
const EQUATION = new RegExp(`^(.+) = (${NUMBER})(?: min)?$`);
const LIMIT = new RegExp(`^(.+), (capped at|raised to) (${NUMBER})$`);

/** Evaluates a printed formula exactly as it reads. */
export function evaluateFormula(formula: string): number {
  const source = formula
    .replaceAll('−', '-')
    .replaceAll('×', '*')
    .replaceAll('÷', '/')
    .replaceAll('%', '/100')
    .replaceAll('e^', 'Math.exp')
    .replace(/,| min/g, '');
  return runInThisContext(source);
}

/** Rounds half up on the 12 digits that a calculator shows. */
export function roundAsCalculator(value: number, decimals: number): number {
  return Math.floor(Number((value * 10 ** decimals).toPrecision(12)) + 0.5) / 10 ** decimals;
}

export function isArithmetic(line: string): boolean {
  return /[=×÷+]| − /.test(line);
}

/** True when the left side of `line` gives its right side, to the last printed digit. */
export function agreesWithCalculator(line: string): boolean {
  const limit = LIMIT.exec(line);
  if (limit) {
    const excess = roundAsCalculator(evaluateFormula(limit[1]), 0) - evaluateFormula(limit[3]);
    return limit[2] === 'capped at' ? excess >= 0 : excess <= 0;
  }
  const [, formula, result] = EQUATION.exec(line);
  const decimals = result.split('.')[1]?.length ?? 0;
  return roundAsCalculator(evaluateFormula(formula), decimals) === evaluateFormula(result);
}
