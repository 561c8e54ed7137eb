import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Orm } from './database.types';
import { readPlans } from './plans.repository';
import { dailyMetrics, heartRateDays, scores, sleepSessions, workouts } from './schema/history';
import { journalEntries } from './schema/user-data';
import { isWithin, splitIntoStatements } from './statements';

export type PageReader<Row> = () => Promise<Row[]>;

async function listTablePages<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  dateColumn: SQLiteColumn,
  ...tieBreakers: SQLiteColumn[]
): Promise<PageReader<Table['$inferSelect']>[]> {
  const rows = await orm
    .selectDistinct({ date: dateColumn })
    .from<SQLiteTable>(table)
    .orderBy(dateColumn);
  return Array.from(splitIntoStatements(rows), (page) => {
    const range = { from: String(page[0]?.date), to: String(page.at(-1)?.date) };
    return () =>
      orm
        .select()
        .from<SQLiteTable>(table)
        .where(isWithin(dateColumn, range))
        .orderBy(dateColumn, ...tieBreakers)
        .all();
  });
}

/** Splits each exported table into pages, oldest first. A page is read only when it is called. */
export async function listExportPages(orm: Orm) {
  const sleep = sleepSessions;
  const journal = journalEntries;
  return {
    sleepSessions: await listTablePages(orm, sleep, sleep.localDate, sleep.startUtc, sleep.id),
    dailyMetrics: await listTablePages(orm, dailyMetrics, dailyMetrics.localDate),
    workouts: await listTablePages(
      orm,
      workouts,
      workouts.localDate,
      workouts.startUtc,
      workouts.id,
    ),
    scores: await listTablePages(orm, scores, scores.localDate),
    heartRateDays: await listTablePages(orm, heartRateDays, heartRateDays.utcDate),
    journalEntries: await listTablePages(
      orm,
      journal,
      journal.localDate,
      journal.createdAt,
      journal.id,
    ),
    plans: [() => readPlans(orm)],
  };
}
