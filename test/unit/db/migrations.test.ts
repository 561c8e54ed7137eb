import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openDatabase } from '@/db/database';
import { NewerDatabaseError } from '@/db/database-errors';
import { applyMigrations } from '@/db/migrate';
import { openLibsqlDriver } from '@dev/node/libsql-driver';

describe('applyMigrations', () => {
  const FIRST_MIGRATION = "create table notes (text); insert into notes values ('kept')";
  const SECOND_MIGRATION = 'alter table notes add column rating default 3';
  let driver;

  beforeEach(async () => {
    driver = openLibsqlDriver();
    await applyMigrations(driver, [FIRST_MIGRATION]);
  });

  test('applies only the new migration, and keeps the rows', async () => {
    await applyMigrations(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

    expect(await driver.query('select * from notes', [])).toEqual([['kept', 3]]);
    expect(await driver.query('PRAGMA user_version', [])).toEqual([[2]]);
  });

  test('rolls back the whole of a failing migration', async () => {
    const failingMigration = `${SECOND_MIGRATION}; delete from notes; drop table missing`;

    await expect(
      applyMigrations(driver, [FIRST_MIGRATION, failingMigration]),
    ).rejects.toMatchObject({
      message: expect.stringContaining('no such table'),
    });

    expect(await driver.query('select * from notes', [])).toEqual([['kept']]);
    expect(await driver.query('PRAGMA user_version', [])).toEqual([[1]]);
  });
});

describe('a database from a newer app', () => {
  let directory;

  beforeEach(() => (directory = mkdtempSync(path.join(tmpdir(), 'dawnline-'))));
  afterEach(() => rmSync(directory, { recursive: true }));

  test.each(['PRAGMA user_version = 999', 'update profiles set dataVersion = 999'])(
    'is refused and unchanged after "%s"',
    async (statement) => {
      const filePath = path.join(directory, 'newer.db');
      const driver = openLibsqlDriver(filePath);
      await openDatabase(driver);
      await driver.execute(statement);
      await driver.close();
      const bytesBefore = readFileSync(filePath);

      await expect(openDatabase(openLibsqlDriver(filePath))).rejects.toThrow(NewerDatabaseError);

      expect(readFileSync(filePath).equals(bytesBefore)).toBe(true);
    },
  );
});
