import type { LocalDate } from '../dates';
import { computeSum } from '../statistics';
import type { SleepDay } from './sleep-days';

export const BALANCE_FORMULA = {
  lookbackDayCount: 14,
  maxNightCount: 7,
  minNightCount: 3,
} as const;

export interface BalanceNight {
  localDate: LocalDate;
  nightMin: number;
  napMin: number;
  totalMin: number;
  /** `goalMin − totalMin`: negative above the goal. */
  shortfallMin: number;
}

export interface SleepBalance {
  status: 'behind' | 'onTrack' | 'insufficientNights';
  goalMin: number;
  /** The nights that count, oldest first. */
  nights: BalanceNight[];
  /** The sum over `nights`: negative above the goal. */
  shortfallMin: number;
}

function listBalanceNights(sleepDays: readonly SleepDay[], goalMin: number): BalanceNight[] {
  return sleepDays.flatMap(({ localDate, night, naps }) => {
    // Counting a date's naps alone would count its unworn night as zero.
    if (!night) return [];
    const napMin = computeSum(naps.map((nap) => nap.durationMin ?? 0));
    const totalMin = night.asleepMin + napMin;
    const shortfallMin = goalMin - totalMin;
    return { localDate, nightMin: night.asleepMin, napMin, totalMin, shortfallMin };
  });
}

/** Returns the balance on the last of `sleepDays`, which are consecutive dates, oldest first. */
export function computeSleepBalance(sleepDays: readonly SleepDay[], goalMin: number): SleepBalance {
  const { lookbackDayCount, maxNightCount, minNightCount } = BALANCE_FORMULA;
  const recentDays = sleepDays.slice(-lookbackDayCount);
  const nights = listBalanceNights(recentDays, goalMin).slice(-maxNightCount);
  const shortfallMin = computeSum(nights.map((night) => night.shortfallMin));

  const explanation = { goalMin, nights, shortfallMin };
  if (nights.length < minNightCount) return { status: 'insufficientNights', ...explanation };
  return { status: shortfallMin > 0 ? 'behind' : 'onTrack', ...explanation };
}
