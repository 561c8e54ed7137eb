import { between, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DateRange } from '@/domain/dates';
import type { Orm } from './database.types';

/** Bounds both the parameter count and the time that building one statement blocks the thread. */
const ROWS_PER_STATEMENT = 50;

export function* splitIntoStatements<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}

export function isWithin(dateColumn: SQLiteColumn, range: DateRange): SQL {
  return between(dateColumn, range.from, range.to);
}

export async function insertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  for (const chunk of splitIntoStatements(rows)) await orm.insert(table).values(chunk);
}

/** Inserts `rows`, overwriting those with the same primary key. */
export async function upsertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.values<SQLiteColumn>(getTableColumns(table));
  const target = columns.filter((column) => column.primary);
  const set = Object.fromEntries(
    columns.map(({ name }) => [name, sql`excluded.${sql.identifier(name)}`]),
  );
  for (const chunk of splitIntoStatements(rows)) {
    await orm.insert<SQLiteTable>(table).values(chunk).onConflictDoUpdate({ target, set });
  }
}

/** Sets the content of a table that holds at most one row. */
export async function replaceSingleRow<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  row: Table['$inferInsert'] | null,
): Promise<void> {
  // An update, unlike a delete and an insert, never shows a concurrent reader an empty table.
  if ((await orm.$count(table)) === 0) await insertRows(orm, table, row ? [row] : []);
  else if (row) await orm.update<SQLiteTable>(table).set(row);
  else await orm.delete(table);
}
