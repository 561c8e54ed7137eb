import { NewerDatabaseError } from './database-errors';
import type { SqlDriver } from './driver.types';
import { runInTransaction } from './transaction';

/** Applies the `migrations` past `PRAGMA user_version`, each in its own transaction. */
export async function applyMigrations(
  driver: SqlDriver,
  migrations: readonly string[],
): Promise<void> {
  const rows = await driver.query('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `Schema version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }

  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(driver, async () => {
      await driver.execute(sql);
      await driver.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
