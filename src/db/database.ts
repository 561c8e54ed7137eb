import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { ChangeListener, Database, Orm } from './database.types';
import type { SqlDriver } from './driver.types';
import { applyMigrations } from './migrate';
import migrations from './migrations/migrations.json';
import { initializeProfile } from './profile.repository';
import { createReadWriteLock } from './read-write-lock';
import { createTaskQueue } from './task-queue';
import { getWrittenTopic, type Topic } from './topics';
import { runInTransaction } from './transaction';

function createOrm(runQuery: SqlDriver['query'], onStatement?: (sql: string) => void): Orm {
  return drizzle(async (sql, parameters, method) => {
    onStatement?.(sql);
    const rows = await runQuery(sql, parameters);
    // For `get`, Drizzle expects the first row, or undefined despite its type.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

function createDatabase(driver: SqlDriver): Database {
  const listeners = new Set<ChangeListener>();
  // One connection holds one transaction at a time.
  const { enqueue } = createTaskQueue();
  // A native query spans several calls on a thread pool. While one is in flight, VACUUM fails and
  // closing frees its statement, so both take the lock exclusively.
  const { runShared, runExclusive } = createReadWriteLock();
  const runQuery: SqlDriver['query'] = (sql, parameters) =>
    runShared(() => driver.query(sql, parameters));
  const enqueueExclusive = (task: () => Promise<void>) => enqueue(() => runExclusive(task));

  async function runWrite<Result>(work: (transaction: Orm) => Promise<Result>): Promise<Result> {
    const topics = new Set<Topic>();
    const transaction = createOrm(runQuery, (sql) => {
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
    reader: createOrm(runQuery),
    write: (work) => enqueue(() => runWrite(work)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    vacuum: () => enqueueExclusive(() => driver.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => enqueueExclusive(() => driver.close()),
  };
}

/** Migrates the schema. Rejects with `NewerDatabaseError`, before any write, for a newer file. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  try {
    await applyMigrations(driver, migrations);
    await initializeProfile(createOrm(driver.query));
    await driver.execute('PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL');
    return createDatabase(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }
}
