import { listDates, MINUTE_MS, type DateRange, type Instant, type LocalDate } from '../dates';
import type { SleepSession } from '../records';
import { summarizeNight, type Night } from './night';
import { groupIntoNights, MAX_CHAIN_GAP_MS } from './night-grouping';
import { isAbandoned, isFinished, removeOverlaps } from './sessions';

/** `buildSleepDays` needs the sessions of this many dates on each side of its range. */
export const SLEEP_CONTEXT_DAY_COUNT = 2;

/** Without a band upload after wake, a night is complete after this long with no new sleep. */
const WAKE_CONFIRMATION_MS = 30 * MINUTE_MS;

export interface SleepDay {
  localDate: LocalDate;
  /** Null until the night is complete. */
  night: Night | null;
  isNightInProgress: boolean;
  naps: SleepSession[];
  /** True while time alone can still change this result. */
  isProvisional: boolean;
}

export interface CompletionEvidence {
  now: Instant;
  lastUploadAt: Instant | null;
}

function isNightComplete(
  nightSessions: SleepSession[],
  unfinished: SleepSession[],
  { now, lastUploadAt }: CompletionEvidence,
): boolean {
  const wake = nightSessions.at(-1)?.endUtc;
  if (wake === undefined || !nightSessions.every((session) => isFinished(session, now))) {
    return false;
  }
  // Overlap removal can drop an unfinished session that continues past a finished one.
  const isContinuing = unfinished.some(
    (session) => session.endUtc > wake && session.startUtc - wake <= MAX_CHAIN_GAP_MS,
  );
  const hasUploadedSinceWake = lastUploadAt !== null && lastUploadAt > wake;
  return !isContinuing && (hasUploadedSinceWake || now - wake >= WAKE_CONFIRMATION_MS);
}

/** Resolves `sessions` into the night and the naps of each date of `range`, oldest first. */
export function buildSleepDays(
  range: DateRange,
  sessions: readonly SleepSession[],
  evidence: CompletionEvidence,
): SleepDay[] {
  const { now } = evidence;
  const usable = sessions.filter((session) => !isAbandoned(session, now));
  const unfinished = usable.filter((session) => !isFinished(session, now));
  const distinct = removeOverlaps(usable);
  const nights = groupIntoNights(distinct, now);
  const assigned = new Set([...nights.values()].flat());
  const naps = distinct.filter((session) => !assigned.has(session) && isFinished(session, now));

  return listDates(range).map((localDate) => {
    const nightSessions = nights.get(localDate) ?? [];
    const isComplete = isNightComplete(nightSessions, unfinished, evidence);
    const hasUnfinished = unfinished.some((session) => session.localDate === localDate);
    const isNightInProgress = !isComplete && (nightSessions.length > 0 || hasUnfinished);
    return {
      localDate,
      night: isComplete ? summarizeNight(nightSessions) : null,
      isNightInProgress,
      naps: naps.filter((nap) => nap.localDate === localDate),
      isProvisional: isNightInProgress || hasUnfinished,
    };
  });
}
