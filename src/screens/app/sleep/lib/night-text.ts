import type { Instant } from '@/domain/dates';
import type { Night } from '@/domain/sleep/night';
import {
  getNearestOffsetMin,
  getOffsetChangeMin,
  getOutOfBedMin,
} from '@/domain/sleep/night-details';
import { isPresent } from '@/domain/statistics';
import { formatSpokenDuration, formatRecordedTime, type ClockFormat } from '@/lib/format-time';

/** Formats an instant in or near `night` at the offset that it was recorded in. */
export function formatNightTime(night: Night, instant: Instant, clock: ClockFormat): string {
  return formatRecordedTime(instant, getNearestOffsetMin(night, instant), clock);
}

function describeSplit(night: Night): string | null {
  if (night.sessions.length === 1) return null;
  const outOfBedMin = getOutOfBedMin(night);
  const gap = outOfBedMin >= 1 ? `, with ${formatSpokenDuration(outOfBedMin)} in between` : '';
  return `One night in ${night.sessions.length} parts${gap}.`;
}

function describeOffsetChange(night: Night): string | null {
  const changeMin = getOffsetChangeMin(night);
  if (changeMin === 0) return null;
  const change = `${changeMin > 0 ? 'forward' : 'back'} ${formatSpokenDuration(Math.abs(changeMin))}`;
  return `Your clock moved ${change} during this night. Times are local, and durations are real time.`;
}

/** Explains why bedtime to wake differs from the time in bed. Empty for most nights. */
export function listNightNotes(night: Night): string[] {
  return [describeSplit(night), describeOffsetChange(night)].filter(isPresent);
}
