import type { DayReport } from '@/domain/day-report.types';
import { BALANCE_FORMULA, type SleepBalance } from '@/domain/sleep/sleep-balance';
import type { SuggestedBedtime } from '@/domain/sleep/suggested-bedtime';
import { formatCount } from '@/lib/format-number';
import {
  formatDuration,
  formatMinuteOfDay,
  formatSpokenDuration,
  type ClockFormat,
} from '@/lib/format-time';

/** The props of the `Figure` of a balance that has enough nights. */
export function getBalanceFigure({ status, shortfallMin }: SleepBalance) {
  return status === 'behind'
    ? { value: formatDuration(shortfallMin), unit: 'behind' }
    : { value: 'On track' };
}

export function describeBalanceBasis({ nights, goalMin }: SleepBalance): string {
  const naps = nights.some((night) => night.napMin > 0) ? ' and naps' : '';
  return `Last ${formatCount(nights.length, 'night')}${naps}, against a goal of ${formatSpokenDuration(goalMin)}`;
}

export function formatSpokenBalance(balance: SleepBalance): string {
  const result =
    balance.status === 'behind'
      ? `${formatSpokenDuration(balance.shortfallMin)} behind`
      : 'on track';
  return `Sleep balance: ${result}. ${describeBalanceBasis(balance)}.`;
}

/** Says what would give the balance its missing nights. */
export function describeMissingNights({ forbiddenTypes, loadingBaselineTypes }: DayReport): string {
  const { minNightCount, lookbackDayCount } = BALANCE_FORMULA;
  const requirement = `Your balance needs ${minNightCount} nights within ${lookbackDayCount} days.`;
  if (forbiddenTypes.includes('sleep'))
    return `${requirement} Allow access to your sleep to start.`;
  if (loadingBaselineTypes.includes('sleep'))
    return `${requirement} Your history is still loading.`;
  return `${requirement} Keep wearing your band to bed.`;
}

export function describeBedtime(bedtime: SuggestedBedtime, clock: ClockFormat): string {
  const wake = `your usual ${formatMinuteOfDay(bedtime.usualWake, clock)} wake-up`;
  if (bedtime.isLimited) return `A step toward your goal before ${wake}.`;
  if (bedtime.catchUpMin < 1) return `Leaves time for your goal before ${wake}.`;
  return `Leaves time for your goal, plus ${formatSpokenDuration(bedtime.catchUpMin)} to catch up, before ${wake}.`;
}
