import type { SqlDriver } from './driver.types';

export async function runInTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL; a failing ROLLBACK must not hide that error.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
