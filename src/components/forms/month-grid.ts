import {
  addDays,
  getUtcMidnight,
  getWeekRange,
  listDates,
  toUtcDate,
  type LocalDate,
} from '@/domain/dates';

/** The most weeks that a month can touch. A constant count keeps the calendar's height stable. */
const WEEK_COUNT = 6;

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const midnight = new Date(getUtcMidnight(date));
  return toUtcDate(Date.UTC(midnight.getUTCFullYear(), midnight.getUTCMonth() + monthOffset));
}

/** Returns six rows of seven cells. A cell outside the month is `null`. */
export function buildMonthGrid(
  monthStart: LocalDate,
  firstWeekday: number,
): (LocalDate | null)[][] {
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const week = getWeekRange(addDays(monthStart, weekIndex * 7), firstWeekday);
    return listDates(week).map((date) => (getMonthStart(date) === monthStart ? date : null));
  });
}
