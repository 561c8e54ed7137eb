import { readDailyMetrics } from '@/db/daily-metrics.repository';
import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { createLauncher } from '@/services/runtime/launcher';
import { installWriteCounter } from '@dev/node/write-counter';
import { getPastDate, TODAY } from '@test/support/dates';
import { openApp, openSyncedApp, TODAY_REQUEST_COUNT } from '@test/support/sync/harness';

test('acceptance 7: keeps the rows and update times of unchanged days', async () => {
  const app = await openSyncedApp();
  const readDays = () =>
    readDailyMetrics(app.database.reader, { from: getPastDate(39), to: TODAY });
  const daysBefore = await readDays();

  app.advanceAndUpload(DAY_MS);
  const requests = await app.recordRequests(app.sync.runBackgroundCheck);

  expect(requests.length).toBeGreaterThan(TODAY_REQUEST_COUNT);
  expect(await readDays()).toEqual(daysBefore);
});

test('case 24: makes one request and writes no row in each check with nothing new', async () => {
  const app = await openSyncedApp();
  const countWrittenRows = await installWriteCounter(app.database);

  const requests = await app.recordRequests(async () => {
    for (let checkCount = 0; checkCount < 10; checkCount++) {
      app.clock.advanceBy(HOUR_MS);
      await app.sync.runBackgroundCheck();
    }
  });

  expect(requests).toEqual(Array(10).fill({ type: 'device' }));
  expect(await countWrittenRows()).toBe(0);
});

test('makes one request for an account without a band', async () => {
  const app = await openApp({ firstDate: '9999-12-31' });
  app.service.hasBand = false;
  await app.connect();

  const requests = await app.recordRequests(app.sync.runBackgroundCheck);

  expect(requests).toEqual([{ type: 'device' }]);
  expect(await app.readStatus()).toMatchObject({ device: null, connection: { status: 'ok' } });
});

test('stores a new upload in a process without UI', async () => {
  const app = await openSyncedApp();
  app.service.history.editDay(TODAY, { steps: 12_000 });
  app.advanceAndUpload(HOUR_MS);

  await createLauncher(app.services).runBackgroundSync();

  expect((await app.readDay(TODAY)).steps).toBe(12_000);
});

test('shares one read of today with a foreground sync', async () => {
  const app = await openSyncedApp({ historyDayCount: 90 });
  const launcher = createLauncher(app.services);
  const { userDataset } = await launcher.openForDisplay();
  app.advanceAndUpload(HOUR_MS);

  const requests = await app.recordRequests(() =>
    Promise.all([userDataset.sync.syncToday(), launcher.runBackgroundSync()]),
  );

  expect(requests).toHaveLength(TODAY_REQUEST_COUNT);
});
