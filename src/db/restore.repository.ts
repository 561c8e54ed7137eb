import { inArray } from 'drizzle-orm';
import { mergeDailyMetrics, type BackupRecords } from '@/domain/backup/merge';
import { mergeHeartRateDays } from '@/domain/heart-rate';
import { hashDailyValues } from './daily-metrics.repository';
import type { Orm } from './database.types';
import { dailyMetrics, heartRateDays, sleepSessions, workouts } from './schema/history';
import { journalEntries, plans } from './schema/user-data';
import { hashSleepSession } from './sleep.repository';
import { splitIntoStatements, upsertRows } from './statements';
import { hashWorkout } from './workouts.repository';

type TableWithId = typeof sleepSessions | typeof workouts | typeof journalEntries | typeof plans;

/** Writes the `rows` that are not stored, or were edited later than the stored row. */
async function upsertNewerRows<Table extends TableWithId>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const ids = rows.map((row) => row.id);
  const storedRows: { id: string; updatedAt: number }[] = await orm
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from<TableWithId>(table)
    .where(inArray(table.id, ids));
  const editTimes = new Map(storedRows.map((row) => [row.id, row.updatedAt]));
  const newerRows = rows.filter((row) => row.updatedAt > (editTimes.get(row.id) ?? -Infinity));
  await upsertRows(orm, table, newerRows);
}

function restoreSleepSessions(orm: Orm, records: BackupRecords['sleepSessions']): Promise<void> {
  const rows = records.map((record) => ({ ...record, sourceHash: hashSleepSession(record) }));
  return upsertNewerRows(orm, sleepSessions, rows);
}

function restoreWorkouts(orm: Orm, records: BackupRecords['workouts']): Promise<void> {
  const rows = records.map((record) => ({ ...record, sourceHash: hashWorkout(record) }));
  return upsertNewerRows(orm, workouts, rows);
}

async function restoreDailyMetrics(orm: Orm, days: BackupRecords['dailyMetrics']): Promise<void> {
  const dates = days.map((day) => day.localDate);
  const storedDays = await orm
    .select()
    .from(dailyMetrics)
    .where(inArray(dailyMetrics.localDate, dates));
  const rows = days.map((day) => {
    const stored = storedDays.find(({ localDate }) => localDate === day.localDate);
    const merged = stored ? mergeDailyMetrics(stored, day) : day;
    return { ...merged, sourceHash: hashDailyValues(merged) };
  });
  await upsertRows(orm, dailyMetrics, rows);
}

async function restoreHeartRate(orm: Orm, days: BackupRecords['heartRateDays']): Promise<void> {
  const dates = days.map((day) => day.utcDate);
  const storedDays = await orm
    .select()
    .from(heartRateDays)
    .where(inArray(heartRateDays.utcDate, dates));
  const rows = days.map((day) => {
    const stored = storedDays.find(({ utcDate }) => utcDate === day.utcDate);
    return stored ? mergeHeartRateDays(stored, day) : day;
  });
  await upsertRows(orm, heartRateDays, rows);
}

/** Merges `records` into the tables by id or date. Deletes nothing. */
export async function restoreRecords(
  orm: Orm,
  records: BackupRecords,
  onBatchStored: (recordCount: number) => void,
): Promise<void> {
  async function restoreInBatches<Row>(
    rows: Row[],
    restoreBatch: (orm: Orm, batch: Row[]) => Promise<void>,
  ): Promise<void> {
    for (const batch of splitIntoStatements(rows)) {
      await restoreBatch(orm, batch);
      onBatchStored(batch.length);
    }
  }

  await restoreInBatches(records.sleepSessions, restoreSleepSessions);
  await restoreInBatches(records.dailyMetrics, restoreDailyMetrics);
  await restoreInBatches(records.workouts, restoreWorkouts);
  await restoreInBatches(records.heartRateDays, restoreHeartRate);
  await restoreInBatches(records.journalEntries, (_, rows) =>
    upsertNewerRows(orm, journalEntries, rows),
  );
  await restoreInBatches(records.plans, (_, rows) => upsertNewerRows(orm, plans, rows));
}
