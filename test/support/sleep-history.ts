import { addDays, getTrailingRange, listDates } from '@/domain/dates';
import { buildSleepDays } from '@/domain/sleep/sleep-days';
import { TODAY } from './dates';
import { buildSession } from './records';

function buildSessions(date, description) {
  const { bedtime = '23:00', wake = '07:00', offset = 'Z' } = description;
  const { asleepMin, napMin, hasNight = true } = description;
  const bedtimeDate = bedtime > wake ? addDays(date, -1) : date;
  const night = buildSession(`${bedtimeDate}T${bedtime}${offset}`, `${date}T${wake}${offset}`);
  const nap = buildSession(`${date}T14:00${offset}`, `${date}T15:00${offset}`);

  const sessions = hasNight ? [{ ...night, durationMin: asleepMin ?? night.durationMin }] : [];
  if (napMin) sessions.push({ ...nap, isMain: false, isNap: true, durationMin: napMin });
  return sessions;
}

/**
 * Builds one sleep day per element of `descriptions`, the last on `TODAY`. `{}` is asleep from
 * 23:00 to 07:00 UTC, and null is an unworn night.
 */
export function buildSleepHistory(descriptions) {
  const range = getTrailingRange(TODAY, descriptions.length);
  const sessions = listDates(range).flatMap((date, index) =>
    descriptions[index] ? buildSessions(date, descriptions[index]) : [],
  );
  return buildSleepDays(range, sessions, { now: Date.parse('2100-01-01'), lastUploadAt: null });
}

export function repeatNight(count, description = {}) {
  return Array(count).fill(description);
}
