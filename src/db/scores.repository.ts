import { desc, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import { listDates, mergeRanges, type DateRange, type LocalDate } from '@/domain/dates';
import { createEmptySummary, type DayScores, type DaySummary } from '@/domain/scores/day-scores';
import type { Orm } from './database.types';
import { dailyMetrics, scores, staleScores } from './schema/history';
import { isWithin, upsertRows } from './statements';

/** Returns the stored scores of `range` with their explanations, oldest first. */
export function readScores(orm: Orm, range: DateRange): Promise<DayScores[]> {
  return orm
    .select()
    .from(scores)
    .where(isWithin(scores.localDate, range))
    .orderBy(scores.localDate)
    .all();
}

export function saveScores(orm: Orm, dayScores: readonly DayScores[]): Promise<void> {
  return upsertRows(orm, scores, dayScores);
}

/** Returns one summary for every date of `range`, oldest first. Unsynced dates are all null. */
export async function readDaySummaries(orm: Orm, range: DateRange): Promise<DaySummary[]> {
  const { sourceHash, updatedAt, nightComplete, ...metricColumns } = getTableColumns(dailyMetrics);
  const { inputs, isProvisional, methodVersion, ...scoreColumns } = getTableColumns(scores);
  const rows = await orm
    .select({ ...scoreColumns, ...metricColumns })
    .from(dailyMetrics)
    .leftJoin(scores, eq(scores.localDate, dailyMetrics.localDate))
    .where(isWithin(dailyMetrics.localDate, range));
  const rowsByDate = new Map(rows.map((row) => [row.localDate, row]));
  return listDates(range).map(
    (localDate) => rowsByDate.get(localDate) ?? createEmptySummary(localDate),
  );
}

export async function listProvisionalDates(orm: Orm): Promise<LocalDate[]> {
  const rows = await orm
    .select({ localDate: scores.localDate })
    .from(scores)
    .where(eq(scores.isProvisional, true));
  return rows.map((row) => row.localDate);
}

export async function hasScoresBelowVersion(orm: Orm, methodVersion: number): Promise<boolean> {
  return (await orm.$count(scores, lt(scores.methodVersion, methodVersion))) > 0;
}

async function markMatchingDaysStale(orm: Orm, condition: SQL): Promise<void> {
  const syncedDates = orm.select({ localDate: dailyMetrics.localDate }).from(dailyMetrics);
  await orm.insert(staleScores).select(syncedDates.where(condition)).onConflictDoNothing();
}

/** Queues the synced dates inside `ranges` for rescoring. */
export async function markScoresStale(orm: Orm, ranges: readonly DateRange[]): Promise<void> {
  for (const range of mergeRanges(ranges)) {
    await markMatchingDaysStale(orm, isWithin(dailyMetrics.localDate, range));
  }
}

export function markAllScoresStale(orm: Orm): Promise<void> {
  return markMatchingDaysStale(orm, sql`true`);
}

/** Returns up to `limit` dates that await rescoring, newest first. */
export async function listStaleDates(orm: Orm, limit: number): Promise<LocalDate[]> {
  const rows = await orm
    .select()
    .from(staleScores)
    .orderBy(desc(staleScores.localDate))
    .limit(limit);
  return rows.map((row) => row.localDate);
}

export async function isScoreStale(orm: Orm, date: LocalDate): Promise<boolean> {
  return (await orm.$count(staleScores, eq(staleScores.localDate, date))) > 0;
}

export async function clearStaleDates(orm: Orm, range: DateRange): Promise<void> {
  await orm.delete(staleScores).where(isWithin(staleScores.localDate, range));
}
