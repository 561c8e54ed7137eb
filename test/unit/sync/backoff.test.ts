import { saveBackoff } from '@/db/connection.repository';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { countJobDays } from '@/domain/jobs';
import { getPastDate } from '@test/support/dates';
import { expectCleanHistory } from '@test/support/sync/clean-sync';
import { openApp, openSyncedApp } from '@test/support/sync/harness';

const getWaitMinutes = (app) => (app.getOutcome().retryAt - app.clock.now()) / MINUTE_MS;

async function openAppWithFault(fault) {
  const app = await openSyncedApp();
  app.service.setFaults([fault]);
  await app.refresh();
  return app;
}

test.each([
  { kind: 'rateLimited' },
  { kind: 'unavailable' },
  { kind: 'unavailable', subject: 'hrvMs' },
  { kind: 'unavailable', subject: 'device' },
])('waits 1, 2, 4, 8, 16, 30 and 30 minutes across restarts after %j', async (fault) => {
  const app = await openApp();
  // With an old upload, each read of today is followed by re-reads that succeed.
  app.service.uploadAt -= 5 * DAY_MS;
  await app.connect();
  app.service.setFaults([fault]);
  await app.refresh();

  const waitMinutes = [];
  for (let attemptCount = 0; attemptCount < 7; attemptCount++) {
    await app.restart();
    await app.refresh();
    waitMinutes.push(getWaitMinutes(app));
    await app.retryAfterBackoff();
  }

  expect(waitMinutes).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test.each([
  { retryAfterMinutes: 0.1, expectedMinutes: 1 },
  { retryAfterMinutes: 45, expectedMinutes: 45 },
  { retryAfterMinutes: 1e6, expectedMinutes: 24 * 60 },
])(
  'waits $expectedMinutes minutes for a Retry-After of $retryAfterMinutes',
  async ({ retryAfterMinutes, expectedMinutes }) => {
    const retryAfterMs = retryAfterMinutes * MINUTE_MS;
    const app = await openAppWithFault({ kind: 'rateLimited', retryAfterMs });

    expect(getWaitMinutes(app)).toBe(expectedMinutes);
  },
);

test('starts again at one minute after a success', async () => {
  const app = await openAppWithFault({ kind: 'rateLimited' });
  await app.retryAfterBackoff();
  app.service.setFaults([]);
  await app.retryAfterBackoff();

  app.service.setFaults([{ kind: 'rateLimited' }]);
  await app.refresh();

  expect(getWaitMinutes(app)).toBe(1);
});

test('ignores a retry time that was stored while the clock was a year ahead', async () => {
  const app = await openSyncedApp();
  const retryAt = app.clock.now() + 365 * DAY_MS;
  await app.database.write((transaction) =>
    saveBackoff(transaction, { reason: 'rateLimited', failureCount: 1, retryAt }),
  );

  expect(await app.refresh()).toBeNull();
});

test('case 22: waits out the pause after a kill, then resumes where the backfill stopped', async () => {
  const app = await openApp({ historyDayCount: 90 });
  app.service.setFaults([{ kind: 'rateLimited', subject: 'heartRate', afterRequests: 7 }]);
  await app.connect();
  expect(countJobDays((await app.readStatus()).jobs.backfill).finishedDays).toBe(39);
  app.service.setFaults([]);

  app.clock.advanceBy(MINUTE_MS / 2);
  await app.restart();
  expect(await app.recordRequests(app.sync.resumeJobs)).toEqual([]);
  expect(getWaitMinutes(app)).toBe(0.5);

  const requests = await app.recordRequests(app.retryAfterBackoff);
  expect(requests[0]).toMatchObject({ type: 'heartRate', range: { to: getPastDate(40) } });
  await expectCleanHistory(app);
});
