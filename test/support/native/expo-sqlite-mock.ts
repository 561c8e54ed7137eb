// jest-expo has no SQLite. This module provides the expo-sqlite calls of the app over libsql.
import type { SqlValue } from '@/db/driver.types';
import { openLibsqlDriver } from '@dev/node/libsql-driver';

export const defaultDatabaseDirectory = '/Documents/SQLite';

export async function openDatabaseAsync() {
  const driver = openLibsqlDriver();
  return {
    execAsync: driver.execute,
    closeAsync: driver.close,
    prepareAsync: async (sql: string) => ({
      async executeForRawResultAsync(parameters: SqlValue[]) {
        const rows = await driver.query(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
  };
}
