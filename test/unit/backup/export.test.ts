import { existsSync, readFileSync } from 'node:fs';
import { DAY_MS } from '@/domain/dates';
import { shareExport, writeExport } from '@/services/backup/export';
import { TOKEN_KEY } from '@/services/health/token-store';
import { exportJson, exportText } from '@test/support/backup';
import { getInstant, getPastDate, TODAY } from '@test/support/dates';
import { createSleep } from '@test/support/sync/fixed-history';
import { openApp, openSyncedApp } from '@test/support/sync/harness';

test('a sleep session has ISO times, its end offset, its efficiency and its stages', async () => {
  const app = await openApp();
  const stages = [{ start: getInstant(TODAY, -1), level: 'light', seconds: 600 }];
  app.service.history.editDay(TODAY, { sleep: [createSleep(TODAY, { endOffsetMin: 60, stages })] });
  await app.connect();

  expect((await exportJson(app)).sleepSessions.at(-1)).toMatchObject({
    localDate: '2027-01-07',
    startUtc: '2027-01-06T23:00:00.000Z',
    endUtc: '2027-01-07T07:00:00.000Z',
    startOffsetMin: 0,
    tzOffsetMin: 60,
    efficiency: 92,
    stages: [{ start: '2027-01-06T23:00:00.000Z', level: 'light', seconds: 600 }],
    sourceHash: expect.stringMatching(/^[0-9a-f]{16}$/),
  });
});

test('heart rate is one base64 byte per minute of a UTC day', async () => {
  const app = await openApp();
  const heartRate = Uint8Array.from({ length: 1440 }, (_, minute) => minute % 256);
  app.service.history.editDay(getPastDate(1), { heartRate });
  await app.connect();

  expect((await exportJson(app)).heartRateDays).toContainEqual({
    utcDate: getPastDate(1),
    bpm: Buffer.from(heartRate).toString('base64'),
  });
});

test('the file holds no token and no account id', async () => {
  const app = await openSyncedApp();
  const { accessToken, refreshToken } = JSON.parse(await app.device.secrets.getItem(TOKEN_KEY));

  const text = await exportText(app);

  for (const secret of [accessToken, refreshToken, app.service.accountId]) {
    expect(text).not.toContain(secret);
  }
});

test('a sync that runs during the export does not change the file, and still finishes', async () => {
  const app = await openSyncedApp();
  const textBeforeSync = await exportText(app);
  app.service.history.editDay(TODAY, { steps: 123, heartRate: null });

  const pieces = [];
  let refresh;
  await writeExport(app.runtime, async (text) => {
    pieces.push(text);
    refresh ??= app.refresh();
    // Each query takes an event-loop turn, in which the sync could write.
    await app.readHistory();
  });
  await refresh;

  expect(pieces.join('')).toBe(textBeforeSync);
  expect((await app.readDay(TODAY)).steps).toBe(123);
});

test('a new export replaces the previous file and reports its progress', async () => {
  const app = await openSyncedApp();
  const onProgress = jest.fn();
  await shareExport(app.runtime);
  app.clock.advanceBy(DAY_MS);

  await shareExport(app.runtime, onProgress);

  const [previous, latest] = app.device.shareSheet.sharedFiles;
  expect(existsSync(previous.uri)).toBe(false);
  expect(latest.fileName).toBe('dawnline-export-2027-01-08.json');
  expect(readFileSync(latest.uri, 'utf8')).toBe(await exportText(app));
  expect(onProgress).toHaveBeenLastCalledWith(100);
  await app.device.files.deleteTemporaryFiles();
});

test('sample mode exports nothing', async () => {
  const app = await openApp();
  app.runtime.settings.update({ sampleMode: true });

  await expect(shareExport(app.runtime)).rejects.toMatchObject({ kind: 'sampleMode' });
  expect(app.device.shareSheet.sharedFiles).toEqual([]);
});
