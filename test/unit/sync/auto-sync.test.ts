import { MINUTE_MS } from '@/domain/dates';
import { startAutoSync } from '@/services/sync/auto-sync';
import { waitUntil } from '@test/support/async';
import { getInstant, TODAY } from '@test/support/dates';
import { openSyncedApp, TODAY_REQUEST_COUNT } from '@test/support/sync/harness';

const NEW_STEP_COUNT = 12_000;

/** Starts automatic sync and, after its first run, changes today's steps at the service. */
async function launchApp({ now, faults = [] } = {}) {
  const app = await openSyncedApp({ now });
  app.service.setFaults(faults);
  const stopAutoSync = startAutoSync(app.sync, app.device);
  await app.sync.waitUntilIdle();
  app.service.setFaults([]);
  app.service.history.editDay(TODAY, { steps: NEW_STEP_COUNT });
  return { app, stopAutoSync };
}

async function hasSynced(app) {
  await app.sync.waitUntilIdle();
  return (await app.readDay(TODAY)).steps === NEW_STEP_COUNT;
}

test('syncs on a return to the app', async () => {
  const { app } = await launchApp();

  app.device.lifecycle.enterForeground();

  expect(await hasSynced(app)).toBe(true);
});

test('repeats a read that timed out while the app was suspended', async () => {
  const { app } = await launchApp();
  app.service.holdResponses();
  void app.sync.syncToday();
  await waitUntil(() => app.service.countHeldResponses() === TODAY_REQUEST_COUNT);
  app.service.setFaults([{ kind: 'offline', times: TODAY_REQUEST_COUNT }]);

  app.device.lifecycle.enterForeground();
  app.service.resumeResponses();

  expect(await hasSynced(app)).toBe(true);
});

test('reads the new date at midnight', async () => {
  const { app } = await launchApp({ now: '2027-01-07T23:58:00Z' });

  app.clock.advanceBy(MINUTE_MS);
  expect(await hasSynced(app)).toBe(false);

  app.clock.advanceBy(MINUTE_MS);
  await app.sync.waitUntilIdle();
  expect((await app.readHistory()).scores.at(-1).localDate).toBe('2027-01-08');
});

test('completes a night 30 minutes after wake without a request', async () => {
  const { app } = await launchApp({ now: getInstant(TODAY, 7) });
  expect((await app.readDay(TODAY)).sleepScore).toBeNull();

  const requests = await app.recordRequests(async () => {
    app.clock.advanceBy(30 * MINUTE_MS);
    await waitUntil(async () => (await app.readDay(TODAY)).sleepScore === 93);
  });

  expect(requests).toEqual([]);
});

test('retries when the backoff ends', async () => {
  const { app } = await launchApp({ faults: [{ kind: 'rateLimited', retryAfterMs: 90_000 }] });

  app.clock.advanceBy(89_000);
  expect(await hasSynced(app)).toBe(false);

  app.clock.advanceBy(1000);
  expect(await hasSynced(app)).toBe(true);
});

test('retries when the network returns', async () => {
  const { app } = await launchApp({ faults: [{ kind: 'offline' }] });

  app.device.network.setOnline(true);

  expect(await hasSynced(app)).toBe(true);
  expect(app.getOutcome().problem).toBeNull();
});

test('retries a minute after a timeout', async () => {
  const { app } = await launchApp({ faults: [{ kind: 'offline' }] });

  app.clock.advanceBy(MINUTE_MS);

  expect(await hasSynced(app)).toBe(true);
});

test('starts no sync after it is stopped', async () => {
  const { app, stopAutoSync } = await launchApp({ faults: [{ kind: 'rateLimited' }] });

  stopAutoSync();
  app.clock.advanceBy(MINUTE_MS);
  app.device.lifecycle.enterForeground();

  expect(await hasSynced(app)).toBe(false);
});
