import { HOUR_MS, MINUTE_MS, type Instant } from '../dates';
import type { SleepSession } from '../records';
import { roundHalfUp } from '../statistics';

/** After this long, a session that the service has not processed will not change any more. */
const PROCESSING_TIMEOUT_MS = 6 * HOUR_MS;

export function hasStageMinutes(session: SleepSession): boolean {
  return (session.deepMin ?? 0) + (session.lightMin ?? 0) + (session.remMin ?? 0) > 0;
}

/** Unrounded minutes from start to end, from UTC. */
export function getInBedMin(session: SleepSession): number {
  return (session.endUtc - session.startUtc) / MINUTE_MS;
}

export function computeEfficiency(asleepMin: number, inBedMin: number): number {
  return inBedMin > 0 ? Math.min(100, roundHalfUp((100 * asleepMin) / inBedMin)) : 0;
}

function hasTimedOut(session: SleepSession, now: Instant): boolean {
  return now - session.endUtc > PROCESSING_TIMEOUT_MS;
}

export function isFinished(session: SleepSession, now: Instant): boolean {
  return session.durationMin !== null && (session.isProcessed || hasTimedOut(session, now));
}

/** True for a session that never received a summary. */
export function isAbandoned(session: SleepSession, now: Instant): boolean {
  return session.durationMin === null && hasTimedOut(session, now);
}

/** Orders the longest first. The id breaks ties, so the order of arrival never matters. */
export function compareByLength(first: SleepSession, second: SleepSession): number {
  return getInBedMin(second) - getInBedMin(first) || (first.id < second.id ? -1 : 1);
}

function compareByDetail(first: SleepSession, second: SleepSession): number {
  const stageOrder = Number(hasStageMinutes(second)) - Number(hasStageMinutes(first));
  return stageOrder || compareByLength(first, second);
}

function areOverlapping(first: SleepSession, second: SleepSession): boolean {
  return first.startUtc < second.endUtc && second.startUtc < first.endUtc;
}

/** Keeps one of each overlap: with stages first, then the longest. Returns them by start time. */
export function removeOverlaps(sessions: readonly SleepSession[]): SleepSession[] {
  const kept: SleepSession[] = [];
  for (const session of [...sessions].sort(compareByDetail)) {
    const duplicate = kept.find((other) => areOverlapping(other, session));
    if (!duplicate) kept.push({ ...session });
    else if (session.isMain) duplicate.isMain = true;
  }
  return kept.sort((first, second) => first.startUtc - second.startUtc);
}
