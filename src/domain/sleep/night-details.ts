import { MINUTE_MS, type Instant } from '../dates';
import type { Night } from './night';

/** Positive when the clock moved forward between bedtime and wake. */
export function getOffsetChangeMin(night: Night): number {
  return night.wakeOffsetMin - night.bedtimeOffsetMin;
}

/** The instant of an offset change is not recorded, so only such a night's ends have exact times. */
export function hasOffsetChange(night: Night): boolean {
  return getOffsetChangeMin(night) !== 0;
}

/** Returns the offset of the session boundary nearest to `instant`: only those record one. */
export function getNearestOffsetMin(night: Night, instant: Instant): number {
  const boundaries = night.sessions.flatMap((session) => [
    { distanceMs: Math.abs(session.startUtc - instant), offsetMin: session.startOffsetMin },
    { distanceMs: Math.abs(session.endUtc - instant), offsetMin: session.endOffsetMin },
  ]);
  const nearest = boundaries.reduce((first, second) =>
    second.distanceMs < first.distanceMs ? second : first,
  );
  return nearest.offsetMin;
}

/** The minutes between the sessions of a split night. */
export function getOutOfBedMin(night: Night): number {
  return (night.wake - night.bedtime) / MINUTE_MS - night.inBedMin;
}
