import { BarChart } from '@/components/charts/BarChart';
import {
  addDays,
  getEarlierDate,
  getTrailingRange,
  listDates,
  type LocalDate,
} from '@/domain/dates';
import { BALANCE_FORMULA, type SleepBalance } from '@/domain/sleep/sleep-balance';
import { getDateTicks } from '@/lib/date-ticks';
import { formatLongDate, formatShortDate } from '@/lib/format-date';
import { formatDuration, formatHours, formatSpokenDuration } from '@/lib/format-time';

interface BalanceChartProps {
  balance: SleepBalance;
  endDate: LocalDate;
}

/** A bar per night against the goal. A skipped date stays as a gap. */
export function BalanceChart({ balance, endDate }: BalanceChartProps) {
  const { nights, goalMin } = balance;
  const week = getTrailingRange(endDate, BALANCE_FORMULA.maxNightCount);
  const range = { from: getEarlierDate(week.from, nights[0]?.localDate ?? endDate), to: endDate };
  const totalsByDate = new Map(nights.map((night) => [night.localDate, night.totalMin]));
  const values = listDates(range).map((date) => totalsByDate.get(date) ?? null);
  const sentences = nights.map(
    (night) => `${formatLongDate(night.localDate)}: ${formatSpokenDuration(night.totalMin)}.`,
  );

  return (
    <BarChart
      values={values}
      goal={goalMin}
      color="sleep"
      height={110}
      highlightedIndex={totalsByDate.has(endDate) ? values.length - 1 : undefined}
      axisSteps="hours"
      formatAxisValue={formatHours}
      xTicks={getDateTicks(range)}
      formatPoint={(index, minutes) =>
        `${formatShortDate(addDays(range.from, index))} · ${formatDuration(minutes)}`
      }
      summary={`Sleep per night against your goal. ${sentences.join(' ')}`}
    />
  );
}
