import { inArray, or } from 'drizzle-orm';
import type { DateRange, Instant, LocalDate } from '@/domain/dates';
import type { Orm } from './database.types';
import type { sleepSessions, workouts } from './schema/history';
import { isWithin, upsertRows } from './statements';

export interface StoreOptions {
  range: DateRange;
  /** When true, stored data in `range` that the new records lack is deleted. */
  isComplete: boolean;
  now: Instant;
}

/** Writes the `rows` whose `sourceHash` changed. Returns the dates that gained or lost data. */
export async function storeDatedRows<Table extends typeof sleepSessions | typeof workouts>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][],
  { range, isComplete }: StoreOptions,
): Promise<LocalDate[]> {
  const newHashes = new Map(rows.map((row) => [row.id, row.sourceHash]));
  // Matching by id too finds a record whose edit moved it into `range`.
  const storedRows: { id: string; localDate: LocalDate; sourceHash: string }[] = await orm
    .select({ id: table.id, localDate: table.localDate, sourceHash: table.sourceHash })
    .from<typeof sleepSessions | typeof workouts>(table)
    .where(or(isWithin(table.localDate, range), inArray(table.id, [...newHashes.keys()])));
  const storedHashes = new Map(storedRows.map((row) => [row.id, row.sourceHash]));

  const changed = rows.filter((row) => storedHashes.get(row.id) !== row.sourceHash);
  const edited = storedRows.filter((row) => changed.some(({ id }) => id === row.id));
  const deleted = isComplete ? storedRows.filter((row) => !newHashes.has(row.id)) : [];

  await upsertRows(orm, table, changed);
  if (deleted.length > 0) {
    const deletedIds = deleted.map((row) => row.id);
    await orm.delete(table).where(inArray(table.id, deletedIds));
  }
  return [...changed, ...edited, ...deleted].map((row) => row.localDate);
}
