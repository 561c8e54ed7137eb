import { applyRestore, prepareRestore } from '@/services/backup/restore';
import { TOKEN_KEY } from '@/services/health/token-store';
import {
  exportJson,
  exportText,
  openFilledApp,
  restoreContent,
  saveUserRecords,
  setPickedContent,
} from '@test/support/backup';
import { TODAY } from '@test/support/dates';
import { openApp, openSyncedApp } from '@test/support/sync/harness';

let sourceText;
let source;

beforeAll(async () => {
  // 60 days span two pages of the export and two batches of the restore.
  const app = await openFilledApp({ historyDayCount: 60 });
  app.runtime.settings.update({ unitsWeight: 'lb', clock: '12' });
  sourceText = await exportText(app);
  source = JSON.parse(sourceText);
});

async function openOtherAccountApp() {
  const app = await openApp({ historyDayCount: 70 });
  app.service.accountId = 'account-2';
  await app.connect();
  await saveUserRecords(app, { id: 'entry-2' }, { id: 'plan-2' });
  return app;
}

test('a new phone exports the same file that it restored', async () => {
  const app = await openApp();

  await restoreContent(app, sourceText);

  expect(await exportJson(app)).toEqual(source);
  expect(app.runtime.settings.get().hasOwnData).toBe(true);
});

test('case 26: restoring one export twice adds no duplicates', async () => {
  const app = await openApp();

  await restoreContent(app, sourceText);
  await restoreContent(app, sourceText);

  expect(await exportJson(app)).toEqual(source);
});

test.each([
  `"double" 'single' \\ “curly”`,
  '👩🏽‍🚀 e\u0301 \uFFFD',
  'مرحبا \u200Fשלום',
  `'); DROP TABLE plans; --`,
  '<b onclick="x">&amp;</b>',
])('the text %s comes back exactly', async (text) => {
  const [oldPhone, newPhone] = [await openApp(), await openApp()];
  const entry = { note: ` ${text}\r\n\t${text}\u2028`, tags: [text] };
  await saveUserRecords(oldPhone, entry, { title: text });

  await restoreContent(newPhone, await exportText(oldPhone));

  expect(await exportJson(newPhone)).toMatchObject({
    journalEntries: [entry],
    plans: [{ title: text }],
  });
});

test.each([
  { updatedAt: 0, note: 'Slept well', title: 'Walk' },
  { updatedAt: 2, note: 'Local', title: 'Local' },
])(
  'the newer edit wins: stored at $updatedAt, exported at 1',
  async ({ updatedAt, note, title }) => {
    const app = await openApp();
    await saveUserRecords(app, { note: 'Local', updatedAt }, { title: 'Local', updatedAt });

    await restoreContent(app, sourceText);

    expect(await exportJson(app)).toMatchObject({ journalEntries: [{ note }], plans: [{ title }] });
  },
);

test('a newer stored day keeps its values and gains those that it lacks', async () => {
  const app = await openApp({ now: '2027-01-07T18:00:00Z' });
  app.service.history.editDay(TODAY, { steps: 15_000, weightKg: null });
  await app.connect();
  await app.runtime.account.disconnect({ deletesHistory: false });

  await restoreContent(app, sourceText);

  expect(await app.readDay(TODAY)).toMatchObject({ steps: 15_000, weightKg: 72.6 });
});

test('scores and hashes are computed again', async () => {
  const app = await openApp();
  const scores = source.scores.map((day) => ({ ...day, sleepScore: 1 }));
  const dailyMetrics = source.dailyMetrics.map((day) => ({ ...day, sourceHash: 'edited' }));

  await restoreContent(app, JSON.stringify({ ...source, scores, dailyMetrics }));

  expect(await exportJson(app)).toEqual(source);
});

test('the file fills only the profile fields and preferences that the user has not set', async () => {
  const app = await openApp();
  await app.runtime.saveDemographics({ birthYear: 1985, sex: null });
  app.runtime.settings.update({ unitsWeight: 'kg' });

  await restoreContent(app, sourceText);

  expect(await exportJson(app)).toMatchObject({
    profile: { birthYear: 1985, sex: 'female' },
    preferences: { unitsWeight: 'kg', clock: '12' },
  });
});

test('a file from another account replaces the history and keeps the journal and plans', async () => {
  const app = await openOtherAccountApp();

  await restoreContent(app, sourceText);

  const { profile, dailyMetrics, sleepSessions, coverage } = source;
  expect(await exportJson(app)).toMatchObject({
    profile,
    dailyMetrics,
    sleepSessions,
    coverage,
    journalEntries: [{ id: 'entry-1' }, { id: 'entry-2' }],
    plans: [{ id: 'plan-1' }, { id: 'plan-2' }],
  });
});

test('the replaced account is revoked and syncs no more', async () => {
  const app = await openOtherAccountApp();

  const requests = await app.recordRequests(async () => {
    await restoreContent(app, sourceText);
    await app.refresh();
  });

  expect(requests).toEqual([]);
  expect(await app.device.secrets.getItem(TOKEN_KEY)).toBeNull();
  expect(app.service.revokedTokens).toEqual(['refresh-account-2']);
});

test('history is not replaced unless the user was asked', async () => {
  const app = await openApp();
  setPickedContent(app, sourceText);
  const request = await prepareRestore(app.runtime);
  app.service.accountId = 'account-2';
  await app.connect();

  await expect(applyRestore(app.runtime, request)).rejects.toMatchObject({ kind: 'otherAccount' });
  await app.sync.waitUntilIdle();
});

test('a file without history leaves the account connected', async () => {
  const [unconnectedApp, app] = [await openApp(), await openSyncedApp()];
  await saveUserRecords(unconnectedApp);

  await restoreContent(app, await exportText(unconnectedApp));

  expect((await app.readStatus()).connection.status).toBe('ok');
  expect((await exportJson(app)).profile.accountHash).toBe(source.profile.accountHash);
});

test('a failure at the last table keeps the stored data, settings and tokens', async () => {
  const app = await openOtherAccountApp();
  const before = await exportJson(app);
  await app.connection.execute(
    `CREATE TRIGGER fail_plans BEFORE INSERT ON plans BEGIN SELECT RAISE(ABORT, 'failed'); END`,
  );

  await expect(restoreContent(app, sourceText)).rejects.toThrow('insert into "plans"');

  expect(await exportJson(app)).toEqual(before);
  expect(await app.device.secrets.getItem(TOKEN_KEY)).not.toBeNull();
  await app.sync.waitUntilIdle();
});

test('a restored date is reported as loading until it is scored', async () => {
  const app = await openApp();
  jest.spyOn(app.sync, 'runLocalWork').mockResolvedValue();
  jest.spyOn(app.sync, 'syncToday').mockResolvedValue(null);

  await restoreContent(app, sourceText);

  expect((await app.readReport(TODAY)).loadingTypes).toContain('sleep');
});
