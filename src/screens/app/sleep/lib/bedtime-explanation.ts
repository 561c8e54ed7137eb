import type { ExplanationStep } from '@/components/explanation/explanation.types';
import { BALANCE_FORMULA } from '@/domain/sleep/sleep-balance';
import { BEDTIME_FORMULA, type SuggestedBedtime } from '@/domain/sleep/suggested-bedtime';
import { formatCount, formatNumber } from '@/lib/format-number';
import {
  formatDuration,
  formatMinuteOfDay,
  formatSpokenDuration,
  type ClockFormat,
} from '@/lib/format-time';
import type { Calculation } from './balance-explanation';

const { catchUpNightCount, maxCatchUpMin, maxAdvanceMin, stepMin, decimals } = BEDTIME_FORMULA;

function formatOperand(value: number): string {
  return formatNumber(value, Number.isInteger(value) ? 0 : decimals);
}

function explainUsualNight(bedtime: SuggestedBedtime, clock: ClockFormat): ExplanationStep {
  return {
    title: 'Your usual night',
    note: `The average of ${formatCount(bedtime.nightCount, 'night')} in the last ${BALANCE_FORMULA.lookbackDayCount} days.`,
    rows: [
      { label: 'Bedtime', value: formatMinuteOfDay(bedtime.usualBedtime, clock) },
      { label: 'Wake', value: formatMinuteOfDay(bedtime.usualWake, clock) },
      { label: 'Efficiency', value: `${formatOperand(bedtime.usualEfficiency)}%` },
    ],
  };
}

function explainTimeInBed(bedtime: SuggestedBedtime): ExplanationStep {
  const { goalMin, owedMin, uncappedCatchUpMin, catchUpMin, targetInBedMin } = bedtime;
  const asleep = formatOperand(bedtime.targetAsleepMin);
  const cap = catchUpMin < uncappedCatchUpMin ? `, held to ${maxCatchUpMin}` : '';
  return {
    title: 'Time in bed tonight',
    note: `Your goal, plus a seventh of the minutes you are behind (at most ${maxCatchUpMin}), with room for the time you usually lie awake.`,
    rows: [
      {
        label: 'Catch-up',
        value: `${formatNumber(owedMin)} ÷ ${catchUpNightCount} = ${formatOperand(uncappedCatchUpMin)}${cap}`,
      },
      { label: 'Asleep', value: `${goalMin} + ${formatOperand(catchUpMin)} = ${asleep}` },
      {
        label: 'In bed',
        value: `${asleep} ÷ ${formatOperand(bedtime.usualEfficiency)}% = ${formatNumber(targetInBedMin)}`,
      },
    ],
    result: {
      label: 'Time in bed',
      value: `${formatNumber(targetInBedMin)} min = ${formatDuration(targetInBedMin)}`,
    },
  };
}

function explainCountBack(bedtime: SuggestedBedtime, clock: ClockFormat): ExplanationStep {
  const wake = formatMinuteOfDay(bedtime.usualWake, clock);
  const unrounded = formatMinuteOfDay(bedtime.unroundedBedtime, clock);
  return {
    title: 'Counting back from wake',
    note: `Never more than ${formatSpokenDuration(maxAdvanceMin)} before your usual bedtime, in steps of ${stepMin} minutes.`,
    rows: [
      {
        label: 'Bedtime',
        value: `${wake} − ${formatDuration(bedtime.targetInBedMin)} = ${unrounded}`,
      },
      {
        label: `Nearest ${stepMin} minutes`,
        value: formatMinuteOfDay(bedtime.roundedBedtime, clock),
      },
      { label: 'No earlier than', value: formatMinuteOfDay(bedtime.earliestBedtime, clock) },
    ],
  };
}

export function explainBedtime(bedtime: SuggestedBedtime, clock: ClockFormat): Calculation {
  const rounded = formatMinuteOfDay(bedtime.roundedBedtime, clock);
  return {
    steps: [
      explainUsualNight(bedtime, clock),
      explainTimeInBed(bedtime),
      explainCountBack(bedtime, clock),
    ],
    total: {
      formula: `${rounded} is ${bedtime.isLimited ? 'before' : 'within'} the limit`,
      value: formatMinuteOfDay(bedtime.minuteOfDay, clock),
    },
  };
}
