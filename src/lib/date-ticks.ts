import type { IndexedLabel } from '@/components/charts/chart.types';
import { listDates, type DateRange } from '@/domain/dates';
import { formatMonth, formatShortDate, formatWeekdayInitial } from './format-date';

const MAX_WEEKDAY_TICK_DAYS = 7;
const MAX_DATE_TICK_DAYS = 31;

/** Labels the x axis of a chart with one value per date: by weekday, by week or by month. */
export function getDateTicks(range: DateRange): IndexedLabel[] {
  const dates = listDates(range);
  return dates.flatMap((date, index) => {
    if (dates.length <= MAX_WEEKDAY_TICK_DAYS) {
      return { index, label: formatWeekdayInitial(date) };
    }
    if (dates.length <= MAX_DATE_TICK_DAYS) {
      return (dates.length - 1 - index) % 7 === 0 ? { index, label: formatShortDate(date) } : [];
    }
    return date.endsWith('-01') ? { index, label: formatMonth(date) } : [];
  });
}
