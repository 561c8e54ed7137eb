import { toDate } from 'date-fns-tz/toDate';
import type { Instant } from '@/domain/dates';

export function parseInteger(flag: string, text: string, max: number, min = 0): number {
  if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max) {
    throw new Error(`${flag} must be an integer from ${min} to ${max}; received "${text}".`);
  }
  return Number(text);
}

export function parseSeed(text: string): number {
  return parseInteger('--seed', text, Number.MAX_SAFE_INTEGER);
}

/** A time without an offset is in `timeZone`, or else in the process's zone. */
export function parseNow(text: string, timeZone?: string): Instant {
  const instant = toDate(text, { timeZone }).getTime();
  if (Number.isNaN(instant)) {
    throw new Error(
      `--now must be an ISO 8601 time, such as 2027-01-07T06:00Z; received "${text}".`,
    );
  }
  return instant;
}
