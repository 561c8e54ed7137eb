import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import LibsqlDatabase from 'libsql';
import type { SqlDriver } from '@/db/driver.types';

/** Opens `filePath`, or an in-memory database, in Node. */
export function openLibsqlDriver(filePath = ':memory:', { yieldsPerQuery = true } = {}): SqlDriver {
  const connection = new LibsqlDatabase(filePath);
  return {
    async execute(sql) {
      connection.exec(sql);
    },
    async query(sql, parameters) {
      // expo-sqlite answers from another thread, so each query ends an event-loop turn.
      if (yieldsPerQuery) await yieldToEventLoop();
      const statement = connection.prepare(sql);
      if (statement.columns().length > 0) return statement.raw().all(parameters) as unknown[][];
      statement.run(parameters);
      return [];
    },
    async close() {
      // libsql closes only once its statements are collected, which can leave rows in the WAL file.
      if (connection.open) connection.exec('PRAGMA wal_checkpoint(TRUNCATE)');
      connection.close();
    },
  };
}
