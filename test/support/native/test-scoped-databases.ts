import type { SqlDriver } from '@/db/driver.types';
import type { DatabaseOpener } from '@/services/device/device.types';

let finishedTestCount = 0;

afterEach(() => {
  finishedTestCount += 1;
});

/** Leaves queries pending once the current test has ended, which stops any sync that it started. */
export function scopeDatabasesToTest(databases: DatabaseOpener): DatabaseOpener {
  const testIndex = finishedTestCount;
  const scopeDriver = (driver: SqlDriver): SqlDriver => ({
    ...driver,
    query: (sql, parameters) =>
      testIndex === finishedTestCount ? driver.query(sql, parameters) : new Promise(() => {}),
  });
  return {
    openPersistent: () => databases.openPersistent().then(scopeDriver),
    openInMemory: () => databases.openInMemory().then(scopeDriver),
  };
}
