import type { ComponentProps } from 'react';
import type { ExplanationRow, ExplanationStep } from '@/components/explanation/explanation.types';
import type { TotalCard } from '@/components/explanation/TotalCard';
import {
  BALANCE_FORMULA,
  type BalanceNight,
  type SleepBalance,
} from '@/domain/sleep/sleep-balance';
import { formatShortDate } from '@/lib/format-date';
import { formatNumber } from '@/lib/format-number';
import { formatDuration } from '@/lib/format-time';
import { getBalanceFigure } from './balance-text';

export interface Calculation {
  steps: ExplanationStep[];
  /** Null while the calculation has too few inputs for a result. */
  total: ComponentProps<typeof TotalCard> | null;
}

function explainNight(night: BalanceNight, goalMin: number): ExplanationRow {
  const sleep = night.napMin > 0 ? `(${night.nightMin} + ${night.napMin})` : night.nightMin;
  return {
    label: formatShortDate(night.localDate),
    value: `${goalMin} − ${sleep} = ${formatNumber(night.shortfallMin)}`,
  };
}

/** "40 − 12 + 5" */
function formatSum(terms: readonly number[]): string {
  return terms
    .map((term) => formatNumber(term))
    .join(' + ')
    .replaceAll('+ −', '− ');
}

function explainTotal(balance: SleepBalance): Calculation['total'] {
  const sum = formatSum(balance.nights.map((night) => night.shortfallMin));
  return {
    formula: `${sum} = ${formatNumber(balance.shortfallMin)}`,
    note: 'In minutes. Zero or less is on track',
    ...getBalanceFigure(balance),
  };
}

export function explainBalance(balance: SleepBalance): Calculation {
  const { maxNightCount, lookbackDayCount } = BALANCE_FORMULA;
  const { goalMin, nights } = balance;
  return {
    steps: [
      {
        title: 'Your goal',
        note: 'You can change it in Settings. It does not affect your sleep score.',
        result: { label: 'Each night', value: `${formatDuration(goalMin)} = ${goalMin} min` },
      },
      {
        title: 'Minutes short of the goal',
        note: `Goal − (night + naps), for your last ${maxNightCount} nights within ${lookbackDayCount} days. A night that wasn’t recorded is skipped.`,
        rows: nights.map((night) => explainNight(night, goalMin)),
      },
    ],
    total: balance.status === 'insufficientNights' ? null : explainTotal(balance),
  };
}
