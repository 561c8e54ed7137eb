import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addDays, getYear, type DateRange, type LocalDate } from '@/domain/dates';

/** Indexed by weekday, 0 for Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** Adds the year when `today` is given and is in another year. */
function formatDate(date: LocalDate, pattern: string, today?: LocalDate): string {
  const needsYear = today !== undefined && getYear(date) !== getYear(today);
  return format(parseISO(date), needsYear ? `${pattern} yyyy` : pattern);
}

/** "Thursday 7 January" */
export function formatLongDate(date: LocalDate, today?: LocalDate): string {
  return formatDate(date, 'EEEE d MMMM', today);
}

/** "Thursday 7 Jan" */
export function formatMediumDate(date: LocalDate): string {
  return formatDate(date, 'EEEE d MMM');
}

/** "7 Jan" */
export function formatShortDate(date: LocalDate, today?: LocalDate): string {
  return formatDate(date, 'd MMM', today);
}

/** "Thu 7 Jan 2027" */
export function formatFullDate(date: LocalDate): string {
  return formatDate(date, 'EEE d MMM yyyy');
}

/** "Jan" */
export function formatMonth(date: LocalDate): string {
  return formatDate(date, 'MMM');
}

/** "T" */
export function formatWeekdayInitial(date: LocalDate): string {
  return formatDate(date, 'EEEEE');
}

/** "January 2027" */
export function formatMonthYear(date: LocalDate): string {
  return formatDate(date, 'MMMM yyyy');
}

/** "Today, 7 Jan", "Yesterday", "Tue 5 Jan" or "30 Dec 2026" */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return `Today, ${formatShortDate(date)}`;
  if (date === addDays(today, -1)) return 'Yesterday';
  return formatDate(date, getYear(date) === getYear(today) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "21 – 27 Dec" or "28 Dec – 3 Jan" */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatShortDate(to);
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${formatDate(from, isSameMonth ? 'd' : 'd MMM')} – ${formatShortDate(to)}`;
}
