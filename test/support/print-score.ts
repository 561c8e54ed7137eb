import { describeScore } from '@/screens/app/score-info/breakdowns/score-breakdown';
import { TODAY } from './dates';

/** Returns the breakdown of `score`, and the right-hand text of all its rows as `lines`. */
export function printScore(kind, score, clock = '24') {
  const breakdown = describeScore(kind, { [kind]: score }, { clock, today: TODAY });
  const { steps, followUpStep, total } = breakdown;
  const rows = [...steps, followUpStep].flatMap((step) => [...(step?.rows ?? []), step?.result]);
  return {
    ...breakdown,
    lines: [...rows.map((row) => row?.value), total?.formula].filter(Boolean),
  };
}
