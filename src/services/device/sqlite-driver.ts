import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver } from '@/db/driver.types';

/** Bounds the cache: the text of a bulk statement differs with its row count. */
const MAX_CACHED_PARAMETER_COUNT = 12;

/** sqlite3_finalize repeats the error of a failed step, with a message that hides its cause. */
function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

/** Reuses prepared statements, which saves two of a query's three to five native calls. */
export function createSqliteDriver(database: SQLiteDatabase): SqlDriver {
  // A statement has one cursor, so it leaves this map while it runs.
  const idleStatements = new Map<string, SQLiteStatement>();

  return {
    execute: (sql) => database.execAsync(sql),

    async query(sql, parameters) {
      const idleStatement = idleStatements.get(sql);
      idleStatements.delete(sql);
      const statement = idleStatement ?? (await database.prepareAsync(sql));
      let isReusable = false;
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        const rows = await result.getAllAsync();
        isReusable = parameters.length <= MAX_CACHED_PARAMETER_COUNT && !idleStatements.has(sql);
        return rows;
      } finally {
        if (isReusable) idleStatements.set(sql, statement);
        else await finalizeStatement(statement);
      }
    },

    async close() {
      const statements = [...idleStatements.values()];
      idleStatements.clear();
      await Promise.all(statements.map(finalizeStatement));
      await database.closeAsync();
    },
  };
}
