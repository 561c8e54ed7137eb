/** Calendar date as `YYYY-MM-DD`. String comparison orders it chronologically. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Both bounds are inclusive. A range with `from > to` is empty. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;

// Date arithmetic runs in UTC, so that no result depends on the time zone of the device.

export function getUtcMidnight(date: LocalDate): Instant {
  return Date.parse(`${date}T00:00:00Z`);
}

export function toLocalDate(instant: Instant, offsetMin: number): LocalDate {
  return new Date(instant + offsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

export function toUtcDate(instant: Instant): LocalDate {
  return toLocalDate(instant, 0);
}

/** Returns the wall-clock time as whole minutes after midnight, 0 to 1439. */
export function getMinuteOfDay(instant: Instant, offsetMin: number): number {
  return Math.floor(instant / MINUTE_MS + offsetMin) % MINUTES_PER_DAY;
}

/** Wraps `minute` around midnight in both directions: −10 becomes 1430. */
export function wrapMinuteOfDay(minute: number): number {
  return ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);
}

/** Returns `to - from` in days. */
export function getDaysBetween(from: LocalDate, to: LocalDate): number {
  return (getUtcMidnight(to) - getUtcMidnight(from)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay();
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

/** Returns the `dayCount` dates that end with `to`. */
export function getTrailingRange(to: LocalDate, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

/** Returns the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const from = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function expandRange(range: DateRange, daysBefore: number, daysAfter: number): DateRange {
  return { from: addDays(range.from, -daysBefore), to: addDays(range.to, daysAfter) };
}

export function countDays(range: DateRange): number {
  return Math.max(0, getDaysBetween(range.from, range.to) + 1);
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

/** Lists the dates of `range`, oldest first. */
export function listDates(range: DateRange): LocalDate[] {
  const start = getUtcMidnight(range.from);
  return Array.from({ length: countDays(range) }, (_, index) => toUtcDate(start + index * DAY_MS));
}

/** Splits `range` into ranges of at most `maxDayCount` days, newest first. */
export function splitRange(range: DateRange, maxDayCount: number): DateRange[] {
  const chunks: DateRange[] = [];
  for (let to = range.to; to >= range.from; to = addDays(to, -maxDayCount)) {
    chunks.push({ from: getLaterDate(range.from, addDays(to, 1 - maxDayCount)), to });
  }
  return chunks;
}

/** Joins overlapping and adjacent ranges. Returns them oldest first, without the empty ones. */
export function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
  const sorted = ranges
    .filter((range) => range.from <= range.to)
    .sort((first, second) => getDaysBetween(second.from, first.from));
  const merged: DateRange[] = [];
  for (const range of sorted) {
    const previous = merged.at(-1);
    if (previous && range.from <= addDays(previous.to, 1)) {
      previous.to = getLaterDate(previous.to, range.to);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}
