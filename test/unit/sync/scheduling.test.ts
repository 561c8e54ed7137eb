import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { waitUntil } from '@test/support/async';
import { TODAY } from '@test/support/dates';
import { expectCleanHistory } from '@test/support/sync/clean-sync';
import {
  openApp,
  openBackfillingApp,
  openSyncedApp,
  TODAY_REQUEST_COUNT,
} from '@test/support/sync/harness';

test('stores and scores today one round trip after sign-in', async () => {
  const app = await openBackfillingApp();

  expect(await app.readDay(TODAY)).toMatchObject({
    sleepScore: 93,
    readiness: expect.any(Number),
    stress: expect.any(Number),
  });
  expect((await app.readStatus()).jobs.backfill.progress).toBeLessThan(10);
});

test('backfills heart rate last, newest first', async () => {
  const { service } = await openSyncedApp({ historyDayCount: 90 });

  const requests = service.requests.slice(TODAY_REQUEST_COUNT);
  const heartRateRequests = requests.filter(({ type }) => type === 'heartRate');
  const endDates = heartRateRequests.map(({ range }) => range.to);
  expect(requests.slice(-15)).toEqual(heartRateRequests);
  expect(endDates).toEqual([...endDates].sort().reverse());
});

test('reads today ahead of the rest of a running backfill', async () => {
  const app = await openBackfillingApp();

  const requests = await app.recordRequests(() => {
    const refreshing = app.refresh();
    app.service.resumeResponses();
    return refreshing;
  });

  expect(requests.length).toBeGreaterThan(TODAY_REQUEST_COUNT);
  expect(requests.slice(0, TODAY_REQUEST_COUNT)).toEqual(
    app.service.requests.slice(0, TODAY_REQUEST_COUNT),
  );
  await expectCleanHistory(app);
});

test('reads today at once while the backfill waits for request quota', async () => {
  const app = await openApp();
  app.service.bulkDelayMs = MINUTE_MS;
  const scheduleSpy = jest.spyOn(app.clock, 'schedule');
  await app.runtime.account.connect();
  await waitUntil(() => scheduleSpy.mock.calls.length > 0);

  await app.sync.syncToday();

  expect(app.service.requests).toHaveLength(2 * TODAY_REQUEST_COUNT);
});

test('joins a second request to the read of today that is under way', async () => {
  const app = await openSyncedApp();
  app.service.holdResponses();

  const requests = await app.recordRequests(async () => {
    const firstRefresh = app.refresh();
    await waitUntil(() => app.service.countHeldResponses() > 0);
    const secondRefresh = app.refresh();
    app.service.resumeResponses();
    await Promise.all([firstRefresh, secondRefresh]);
  });

  expect(requests).toHaveLength(TODAY_REQUEST_COUNT);
});

test('reads the new date when a request joins a read that began on the date before', async () => {
  const app = await openSyncedApp();
  app.service.holdResponses();
  void app.sync.syncToday();
  await waitUntil(() => app.service.countHeldResponses() > 0);

  app.advanceAndUpload(DAY_MS);
  const refreshing = app.refresh();
  app.service.resumeResponses();
  await refreshing;

  expect((await app.readDay('2027-01-08')).sleepScore).toBe(93);
});

test('makes a refresh that a 429 in the backfill blocked once the backoff ends', async () => {
  const app = await openBackfillingApp();
  app.service.setFaults([{ kind: 'rateLimited', times: 1 }]);
  app.service.history.editDay(TODAY, { steps: 12_000 });
  const refreshing = app.refresh();
  app.service.resumeResponses();
  expect(await refreshing).toBe('rateLimited');

  await app.retryAfterBackoff();

  expect((await app.readDay(TODAY)).steps).toBe(12_000);
});

test('serves a request that arrives while exclusive work is queued', async () => {
  const app = await openSyncedApp();

  const requests = await app.recordRequests(() =>
    Promise.all([app.sync.resumeJobs(), app.sync.runExclusive(async () => {}), app.refresh()]),
  );

  expect(requests).toHaveLength(TODAY_REQUEST_COUNT);
});
