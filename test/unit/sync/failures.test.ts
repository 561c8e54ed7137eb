import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { TOKEN_KEY } from '@/services/health/token-store';
import { getPastDate, TODAY } from '@test/support/dates';
import { expectCleanHistory } from '@test/support/sync/clean-sync';
import { openApp, openSyncedApp, TODAY_REQUEST_COUNT } from '@test/support/sync/harness';

describe('offline', () => {
  test('acceptance 10: reports airplane mode without a request, and keeps the data', async () => {
    const app = await openSyncedApp();
    app.device.network.setOnline(false);

    expect(await app.recordRequests(app.refresh)).toEqual([]);

    expect(app.getOutcome().problem).toBe('offline');
    await expectCleanHistory(app);
  });

  test('keeps the link and the data after a timeout', async () => {
    const app = await openSyncedApp();
    app.service.setFaults([{ kind: 'offline' }]);

    expect(await app.refresh()).toBe('offline');

    expect((await app.readStatus()).connection.status).toBe('ok');
    await expectCleanHistory(app);
  });
});

describe('a lost link', () => {
  test('acceptance 11: stores revoked access, and keeps the history', async () => {
    const app = await openSyncedApp();
    app.service.setFaults([{ kind: 'revoked' }]);

    expect(await app.refresh()).toBe('revoked');

    expect((await app.readStatus()).connection.status).toBe('revoked');
    await expectCleanHistory(app);
  });

  test('treats missing tokens as an expired link', async () => {
    const app = await openSyncedApp();
    await app.device.secrets.deleteItem(TOKEN_KEY);

    expect(await app.refresh()).toBe('expired');
  });

  test('fills the gap after a refused token refresh and a reconnect', async () => {
    const app = await openSyncedApp();
    app.service.setFaults([{ kind: 'expired', subject: 'refresh' }]);
    app.advanceAndUpload(10 * DAY_MS);
    expect(await app.refresh()).toBe('expired');

    await app.connect();

    expect((await app.readStatus()).connection.status).toBe('ok');
    await expectCleanHistory(app);
  });
});

describe('permissions', () => {
  test('case 21: asks to reconnect after a 403 on every type, and stops requesting', async () => {
    const app = await openSyncedApp();
    app.service.setFaults([{ kind: 'forbidden' }]);

    expect(await app.recordRequests(app.refresh)).toHaveLength(TODAY_REQUEST_COUNT);

    expect((await app.readStatus()).connection.status).toBe('revoked');
    expect(await app.recordRequests(app.refresh)).toEqual([]);
  });

  test('case 21: syncs the other types after a 403 on sleep alone', async () => {
    const app = await openApp();
    app.service.setFaults([{ kind: 'forbidden', subject: 'sleep' }]);

    await app.connect();

    expect((await app.readStatus()).jobs).toEqual({});
    expect(await app.readReport(getPastDate(39))).toMatchObject({
      forbiddenTypes: ['sleep'],
      day: { sleepScore: null, steps: expect.any(Number) },
    });
  });

  test('backfills an unticked scope once it is granted', async () => {
    const app = await openApp();
    app.service.grantedScopes = ['activity', 'measurements', 'devices'];
    await app.connect();
    expect(app.service.requests.map(({ type }) => type)).not.toContain('sleep');
    expect((await app.readReport(TODAY)).forbiddenTypes).toEqual(['sleep']);

    app.service.grantedScopes = [...app.service.grantedScopes, 'sleep'];
    await app.connect();

    await expectCleanHistory(app);
  });
});

describe('partial reads', () => {
  test('counts the rejected records and deletes nothing', async () => {
    const app = await openSyncedApp();
    app.service.setFaults([{ kind: 'partial' }]);

    await app.refresh();

    expect((await app.readStatus()).rejectedRecordCount).toBeGreaterThan(0);
    await expectCleanHistory(app);
  });

  test('repeats a partial read in the next sync', async () => {
    const app = await openApp();
    app.service.setFaults([{ kind: 'partial' }]);
    await app.connect();

    app.service.setFaults([]);
    await app.refresh();

    expect((await app.readStatus()).rejectedRecordCount).toBe(0);
    await expectCleanHistory(app);
  });

  test('repeats a read that stays partial once a day', async () => {
    const app = await openApp();
    app.service.setFaults([{ kind: 'partial', subject: 'sleep' }]);
    await app.connect();
    await app.refresh();
    await app.refresh();
    app.service.setFaults([]);

    app.advanceAndUpload(HOUR_MS);
    expect(await app.recordRequests(app.refresh)).toHaveLength(TODAY_REQUEST_COUNT);

    app.advanceAndUpload(DAY_MS);
    await app.refresh();
    await expectCleanHistory(app);
  });
});

test('reports a full disk, and finishes the sync once there is space', async () => {
  const app = await openSyncedApp();
  const [[pageCount]] = await app.connection.query('PRAGMA page_count', []);
  await app.connection.execute(`PRAGMA max_page_count = ${pageCount}`);
  app.advanceAndUpload(20 * DAY_MS);

  await app.refresh();
  expect(app.getOutcome().problem).toBe('diskFull');
  expect((await app.readDay(TODAY)).sleepScore).toBe(93);

  await app.connection.execute('PRAGMA max_page_count = 100000');
  await app.refresh();
  await expectCleanHistory(app);
});
