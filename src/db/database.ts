import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { ChangeListener, Database, Orm } from './database.types';
import type { SqlDriver } from './driver.types';
import { applyMigrations } from './migrate';
import migrations from './migrations/migrations.json';
import { initializeProfile } from './profile.repository';
import { createTaskQueue } from './task-queue';
import { getWrittenTopic, type Topic } from './topics';
import { runInTransaction } from './transaction';

function createOrm(driver: SqlDriver, onStatement?: (sql: string) => void): Orm {
  return drizzle(async (sql, parameters, method) => {
    onStatement?.(sql);
    const rows = await driver.query(sql, parameters);
    // For `get`, Drizzle expects the first row, or undefined despite its type.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

function createDatabase(driver: SqlDriver): Database {
  const listeners = new Set<ChangeListener>();
  // One connection holds one transaction at a time.
  const { enqueue } = createTaskQueue();

  async function runWrite<Result>(work: (transaction: Orm) => Promise<Result>): Promise<Result> {
    const topics = new Set<Topic>();
    const transaction = createOrm(driver, (sql) => {
      const topic = getWrittenTopic(sql);
      if (topic) topics.add(topic);
    });
    try {
      return await runInTransaction(driver, () => work(transaction));
    } finally {
      // Also after a rollback: `reader` shares the connection and may have seen uncommitted rows.
      if (topics.size > 0) listeners.forEach((listener) => listener(topics));
    }
  }

  return {
    reader: createOrm(driver),
    write: (work) => enqueue(() => runWrite(work)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    vacuum: () => enqueue(() => driver.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => enqueue(() => driver.close()),
  };
}

/** Migrates the schema. Rejects with `NewerDatabaseError`, before any write, for a newer file. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  try {
    await applyMigrations(driver, migrations);
    await initializeProfile(createOrm(driver));
    await driver.execute('PRAGMA journal_mode = WAL');
    return createDatabase(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }
}
