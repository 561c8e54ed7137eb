import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { toLocalDate, type Instant, type LocalDate } from './dates';

/** Returns the UTC offset of the IANA `timeZone` at `instant`, in minutes. */
export function getZoneOffsetMin(instant: Instant, timeZone: string): number {
  // date-fns-tz's getTimezoneOffset treats its argument as wall-clock time, which gives the wrong
  // offset within hours of a DST transition. The `xx` token (+0545) is exact.
  const hoursAndMinutes = Number(formatInTimeZone(instant, timeZone, 'xx'));
  return Math.trunc(hoursAndMinutes / 100) * 60 + (hoursAndMinutes % 100);
}

export function getDateInZone(instant: Instant, timeZone: string): LocalDate {
  return toLocalDate(instant, getZoneOffsetMin(instant, timeZone));
}
