import { expandRange, type DateRange, type Instant, type LocalDate } from '@/domain/dates';
import { computeSourceHash } from '@/domain/hashing';
import type { SleepSession } from '@/domain/records';
import { buildSleepDays, SLEEP_CONTEXT_DAY_COUNT, type SleepDay } from '@/domain/sleep/sleep-days';
import { readDevice } from './connection.repository';
import type { Orm } from './database.types';
import { storeDatedRows, type StoreOptions } from './dated-records';
import { sleepSessions } from './schema/history';
import { isWithin } from './statements';

export function hashSleepSession(session: SleepSession): string {
  return computeSourceHash([
    [session.localDate, session.startUtc, session.endUtc],
    [session.startOffsetMin, session.endOffsetMin],
    [session.durationMin, session.deepMin, session.lightMin, session.remMin, session.wakeMin],
    [session.isMain, session.isNap, session.isProcessed],
    session.stages.map(({ start, level, seconds }) => [start, level, seconds]),
  ]);
}

export function readSleepSessions(orm: Orm, range: DateRange) {
  return orm
    .select()
    .from(sleepSessions)
    .where(isWithin(sleepSessions.localDate, range))
    .orderBy(sleepSessions.startUtc, sleepSessions.id)
    .all();
}

/** Returns the night and naps of every date of `range`, oldest first. */
export async function readSleepDays(orm: Orm, range: DateRange, now: Instant): Promise<SleepDay[]> {
  const contextRange = expandRange(range, SLEEP_CONTEXT_DAY_COUNT, SLEEP_CONTEXT_DAY_COUNT);
  const [sessions, device] = await Promise.all([
    readSleepSessions(orm, contextRange),
    readDevice(orm),
  ]);
  return buildSleepDays(range, sessions, { now, lastUploadAt: device?.lastSyncTime ?? null });
}

/** Returns the changed dates. */
export function storeSleepSessions(
  orm: Orm,
  sessions: readonly SleepSession[],
  options: StoreOptions,
): Promise<LocalDate[]> {
  const rows = sessions.map((session) => ({
    ...session,
    sourceHash: hashSleepSession(session),
    updatedAt: options.now,
  }));
  return storeDatedRows(orm, sleepSessions, rows, options);
}
