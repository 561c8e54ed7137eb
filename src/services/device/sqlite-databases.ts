import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseOpener } from './device.types';
import { createSqliteDriver } from './sqlite-driver';

const DATABASE_NAME = 'dawnline.db';

export const sqliteDatabases: DatabaseOpener = {
  openPersistent: async () => createSqliteDriver(await openDatabaseAsync(DATABASE_NAME)),
  // Without `useNewConnection`, expo-sqlite returns the cached connection and its rows.
  openInMemory: async () =>
    createSqliteDriver(await openDatabaseAsync(':memory:', { useNewConnection: true })),
};
