import { readProfile } from '@/db/profile.repository';
import { DAY_MS } from '@/domain/dates';
import { TOKEN_KEY } from '@/services/health/token-store';
import { getPastDate } from '@test/support/dates';
import { expectCleanHistory } from '@test/support/sync/clean-sync';
import { createFixedHistory } from '@test/support/sync/fixed-history';
import { openApp, openBackfillingApp, openSyncedApp } from '@test/support/sync/harness';
import { JOURNAL_ENTRY, readJournal, saveJournalEntry } from '@test/support/sync/journal-entry';

const readTokens = (app) => app.device.secrets.getItem(TOKEN_KEY);

/** Returns the rows of every table that has any, by table name. */
async function readAllRows({ connection }) {
  const tableNames = await connection.query(
    "select name from sqlite_master where type = 'table'",
    [],
  );
  const rowsByTable = {};
  for (const [tableName] of tableNames) {
    const rows = await connection.query(`select * from ${tableName}`, []);
    if (rows.length > 0) rowsByTable[tableName] = rows;
  }
  return rowsByTable;
}

describe('connect', () => {
  test('stores neither a token nor the account id in the database or the settings', async () => {
    const app = await openSyncedApp();

    const storedText = JSON.stringify([await readAllRows(app), app.runtime.settings.get()]);

    expect(await readTokens(app)).toMatch(/access-.*account-1/);
    expect(storedText).not.toMatch(/access-|account-1/);
  });

  test('clears the tokens that an earlier install left', async () => {
    const app = await openApp();
    await app.device.secrets.setItem(TOKEN_KEY, '{}');

    await app.restart();

    expect(await readTokens(app)).toBeNull();
  });

  test('sets hasOwnData at launch when a kill left it unset beside a stored account', async () => {
    const app = await openSyncedApp();
    app.device.keyValues.clearAll();

    await app.restart();

    expect(app.runtime.settings.get().hasOwnData).toBe(true);
  });

  test('asks nothing when the same account reconnects', async () => {
    const app = await openSyncedApp();
    const confirmReplace = jest.fn();

    expect(await app.connect(confirmReplace)).toBe(true);

    expect(confirmReplace).not.toHaveBeenCalled();
    expect(app.service.revokedTokens).toEqual([]);
  });
});

describe('connect as another account', () => {
  let app;

  beforeEach(async () => {
    app = await openSyncedApp();
    await saveJournalEntry(app);
    app.service.accountId = 'account-2';
    app.service.history = createFixedHistory(getPastDate(4));
  });

  test('changes nothing when the user declines', async () => {
    const rowsBefore = await readAllRows(app);

    expect(await app.connect(async () => false)).toBe(false);

    expect(await readAllRows(app)).toEqual(rowsBefore);
    expect(await readTokens(app)).toContain('refresh-account-1');
    expect(app.service.revokedTokens).toEqual(['refresh-account-2']);
  });

  test('replaces the history and keeps the journal when the user accepts', async () => {
    expect(await app.connect(async () => true)).toBe(true);

    await expectCleanHistory(app);
    expect(await readJournal(app)).toEqual([JOURNAL_ENTRY]);
    expect(app.service.revokedTokens).toEqual(['refresh-account-1']);
  });

  test("leaves no free page with the other account's rows in the file", async () => {
    await app.connect(async () => true);

    expect(await app.connection.query('PRAGMA freelist_count', [])).toEqual([[0]]);
  });

  test('also asks after a disconnect that kept the history', async () => {
    await app.runtime.account.disconnect({ deletesHistory: false });

    expect(await app.connect(async () => false)).toBe(false);
  });
});

describe('disconnect', () => {
  test.each([
    { deletesHistory: false, isRevoked: true },
    { deletesHistory: false, isRevoked: false },
    { deletesHistory: true, isRevoked: true },
    { deletesHistory: true, isRevoked: false },
  ])('drops the tokens and stops syncing with %j', async ({ deletesHistory, isRevoked }) => {
    const app = await openSyncedApp();
    if (!isRevoked) app.service.setFaults([{ kind: 'unavailable', subject: 'revoke' }]);

    const { revocation } = await app.runtime.account.disconnect({ deletesHistory });

    expect(await revocation).toBe(isRevoked);
    expect(await readTokens(app)).toBeNull();
    expect((await app.readStatus()).connection).toBeNull();
    expect(await app.recordRequests(app.refresh)).toEqual([]);
  });

  test('keeps the history on request', async () => {
    const app = await openSyncedApp();

    await app.runtime.account.disconnect({ deletesHistory: false });

    await expectCleanHistory(app);
  });

  test('deletes the history on request, and keeps the journal', async () => {
    const app = await openSyncedApp();
    await saveJournalEntry(app);

    await app.runtime.account.disconnect({ deletesHistory: true });

    expect(Object.keys(await readAllRows(app)).sort()).toEqual(['journal_entries', 'profiles']);
  });

  test('shows nothing as loading after a disconnect during the backfill', async () => {
    const app = await openBackfillingApp();

    await app.runtime.account.disconnect({ deletesHistory: false });

    expect((await app.readStatus()).jobs).toEqual({});
    expect(await app.readReport(getPastDate(5))).toMatchObject({
      loadingTypes: [],
      loadingBaselineTypes: [],
    });
  });

  test('finishes an interrupted backfill after a reconnect', async () => {
    const app = await openBackfillingApp();
    await app.runtime.account.disconnect({ deletesHistory: false });

    app.service.resumeResponses();
    app.advanceAndUpload(10 * DAY_MS);
    await app.connect();

    await expectCleanHistory(app);
  });
});

describe('delete all data', () => {
  test('stays empty when the answers of a running sync arrive afterwards', async () => {
    const app = await openBackfillingApp();
    await saveJournalEntry(app);
    await app.runtime.saveDemographics({ birthYear: 1990, sex: 'female' });

    const deleting = app.runtime.account.deleteAllData();
    app.service.resumeResponses();
    await Promise.all([deleting, app.refresh(), app.sync.runLocalWork()]);

    expect(await readAllRows(app)).toEqual(await readAllRows(await openApp()));
    expect(app.device.keyValues.getString('settings')).toBeUndefined();
    expect(await readTokens(app)).toBeNull();
    expect(app.runtime.account.isFirstSync.get()).toBe(false);
  });

  test('deletes every row and reports no revocation when the tokens cannot be read', async () => {
    const app = await openSyncedApp();
    jest.spyOn(app.device.secrets, 'getItem').mockRejectedValue(new Error('DecryptException'));

    const { revocation } = await app.runtime.account.deleteAllData();

    expect(await readAllRows(app)).toEqual(await readAllRows(await openApp()));
    expect(await revocation).toBe(false);
  });

  test('clears the settings even when the temporary files cannot be deleted', async () => {
    const app = await openSyncedApp();
    jest.spyOn(app.device.files, 'deleteTemporaryFiles').mockRejectedValue(new Error('EBUSY'));

    await expect(app.runtime.account.deleteAllData()).rejects.toThrow('EBUSY');

    expect((await readProfile(app.database.reader)).accountHash).toBeNull();
    expect(app.runtime.settings.get().hasOwnData).toBe(false);
  });
});
