import {
  getMinuteOfDay,
  MINUTE_MS,
  MINUTES_PER_DAY,
  wrapMinuteOfDay,
  type Instant,
} from '@/domain/dates';
import type { Preferences } from '@/domain/settings';
import { roundHalfUp } from '@/domain/statistics';
import { formatCount } from './format-number';

export type ClockFormat = Preferences['clock'];

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Rounds before splitting, so that 119.6 never gives 1 hour and 60 minutes. */
function splitMinutes(totalMinutes: number) {
  const rounded = roundHalfUp(totalMinutes);
  return { hours: Math.floor(rounded / 60), minutes: rounded % 60 };
}

/** "23:15" or "11:15 PM". `minuteOfDay` wraps around midnight in both directions. */
export function formatMinuteOfDay(minuteOfDay: number, clock: ClockFormat): string {
  const { hours, minutes } = splitMinutes(wrapMinuteOfDay(roundHalfUp(minuteOfDay)));
  if (clock === '24') return `${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;
  return `${hours % 12 || 12}:${padTwoDigits(minutes)} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** "18:00" or "6 PM", short enough for an axis. */
export function formatHourTick(minuteOfDay: number, clock: ClockFormat): string {
  const text = formatMinuteOfDay(minuteOfDay, clock);
  return clock === '12' ? text.replace(':00', '') : text;
}

/** Formats `instant` at the offset that it was recorded in. */
export function formatRecordedTime(
  instant: Instant,
  offsetMin: number,
  clock: ClockFormat,
): string {
  return formatMinuteOfDay(getMinuteOfDay(instant, offsetMin), clock);
}

/** "7h 02m" or "36 min" */
export function formatDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return hours === 0 ? `${minutes} min` : `${hours}h ${padTwoDigits(minutes)}m`;
}

/** "8h", for an axis whose ticks are whole hours. */
export function formatHours(totalMinutes: number): string {
  return `${totalMinutes / 60}h`;
}

/** "7 hours 2 minutes", for screen readers. */
export function formatSpokenDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  if (hours === 0) return formatCount(minutes, 'minute');
  if (minutes === 0) return formatCount(hours, 'hour');
  return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}

/** "just now", "5 min ago", "3 h ago" or "2 days ago" */
export function formatTimeAgo(instant: Instant, now: Instant): string {
  const minutes = Math.floor((now - instant) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / 60)} h ago`;
  return `${formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day')} ago`;
}
