import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver } from '@/db/driver.types';
import type { DatabaseOpener } from './device.types';

const DATABASE_NAME = 'dawnline.db';

function createDriver(database: SQLiteDatabase): SqlDriver {
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize repeats the error of a failed step, with a message that hides its cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}

export const sqliteDatabases: DatabaseOpener = {
  openPersistent: async () => createDriver(await openDatabaseAsync(DATABASE_NAME)),
  // Without `useNewConnection`, expo-sqlite returns the cached connection and its rows.
  openInMemory: async () =>
    createDriver(await openDatabaseAsync(':memory:', { useNewConnection: true })),
};
