import type { ExplanationStep } from '@/components/explanation/explanation.types';
import type { LocalDate } from '@/domain/dates';
import { AGE_FORMULA, type AgeExplanation } from '@/domain/scores/age-score';
import { interpolateAge } from '@/domain/scores/vo2max-norms';
import { formatShortDate } from '@/lib/format-date';
import { formatNumber } from '@/lib/format-number';
import type { ScoreBreakdown } from './breakdown.types';
import { formatExact, ROUNDING_NOTES, roundOperands, roundTotal, type Rounded } from './precision';

const { minAge, maxAge, vo2maxDayCount, deltaDayCount } = AGE_FORMULA;

const NORM_GROUPS = { female: 'Women', male: 'Men', unspecified: 'Women and men' };

const STEPS = {
  tableAge: {
    title: 'Age of your VO₂ max',
    note: `Your latest VO₂ max, from the last ${vo2maxDayCount} days, is matched to the age that has it on average in the HUNT3 study (Loe and others, PLoS ONE, 2013).`,
  },
  midpoint: {
    title: 'Halfway to your age',
    note: 'A band only estimates VO₂ max, so the figure stays halfway between that age and your own.',
  },
  weeklyChange: {
    title: 'Since last week',
    note: `Repeats the steps with the VO₂ max of ${deltaDayCount} days earlier and the same age, so that New Year adds nothing.`,
  },
};

function describeTableAge(
  score: AgeExplanation,
  tableAge: Rounded,
  today: LocalDate,
): ExplanationStep {
  const { younger, older } = score;
  const [vo2max] = roundOperands(
    [score.vo2max],
    (value) => interpolateAge(value, younger, older),
    tableAge,
  );
  const youngerNorm = formatExact(younger.vo2max);
  const olderNorm = formatExact(older.vo2max);
  const fraction = `(${youngerNorm} − ${vo2max.text}) ÷ (${youngerNorm} − ${olderNorm})`;
  return {
    ...STEPS.tableAge,
    rows: [
      {
        label: `VO₂ max on ${formatShortDate(score.vo2maxDate, today)}`,
        value: `${vo2max.text} mL/kg/min`,
      },
      { label: 'Compared with', value: NORM_GROUPS[score.sex ?? 'unspecified'] },
      { label: `Average at ${younger.age}`, value: youngerNorm },
      { label: `Average at ${older.age}`, value: olderNorm },
    ],
    result: {
      label: 'Matching age',
      value: `${younger.age} + ${older.age - younger.age} × ${fraction} = ${tableAge.text}`,
    },
  };
}

function describeWeeklyChange({
  value,
  lastWeekValue,
  weeklyDelta,
}: AgeExplanation): ExplanationStep {
  const label = 'A week earlier';
  if (lastWeekValue === null || weeklyDelta === null) {
    return { ...STEPS.weeklyChange, rows: [{ label, value: 'No VO₂ max' }] };
  }
  const lastWeek = formatNumber(lastWeekValue, 1);
  return {
    ...STEPS.weeklyChange,
    rows: [{ label, value: lastWeek }],
    result: {
      label: 'Change',
      value: `${formatNumber(value, 1)} − ${lastWeek} = ${formatNumber(weeklyDelta, 1)}`,
    },
  };
}

function describeRounding(unrounded: number): string {
  if (unrounded < minAge) return `Raised to ${minAge}, the lowest age shown`;
  if (unrounded > maxAge) return `Capped at ${maxAge}, the highest age shown`;
  return ROUNDING_NOTES.oneDecimal;
}

export function describeAge(score: AgeExplanation | null, today: LocalDate): ScoreBreakdown {
  if (!score) return { steps: Object.values(STEPS) };

  const { calendarAge } = score;
  const total = roundTotal(score.unrounded, 1);
  const [tableAge] = roundOperands([score.tableAge], (age) => (age + calendarAge) / 2, total);
  return {
    steps: [
      describeTableAge(score, tableAge, today),
      {
        ...STEPS.midpoint,
        rows: [{ label: 'Age from your birth year', value: String(calendarAge) }],
        result: {
          label: 'Halfway',
          value: `(${tableAge.text} + ${calendarAge}) ÷ 2 = ${total.text}`,
        },
      },
    ],
    total: { formula: total.text, note: describeRounding(score.unrounded) },
    followUpStep: describeWeeklyChange(score),
  };
}
