import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { startHealthService } from '@dev/health-service/server';
import { createStandInServices } from '@dev/node/stand-in-services';
import { WEARER } from '@test/support/fixed-wearer';
import { openApp } from '@test/support/sync/harness';

const NOW = Date.parse('2026-01-05T09:00:00Z');
const TODAY = '2026-01-05';

let server;
let app;

async function openHttpApp(clientOptions) {
  server = await startHealthService({ wearer: WEARER, now: () => app.clock.now() });
  app = await openApp({
    now: NOW,
    timeZone: WEARER.timeZone,
    createServices: (device) =>
      createStandInServices({ serviceUrl: server.url, device, ...clientOptions }),
  });
}

async function connectHttpApp(clientOptions) {
  await openHttpApp(clientOptions);
  await app.connect();
}

const readConnectionStatus = async () => (await app.readStatus()).connection.status;

afterEach(() => server.close());

test('stores today within 3 round trips of the token', async () => {
  let completedRoundCount = 0;
  await openHttpApp({
    // A request that starts after a response has arrived belongs to a later round.
    async fetch(url, init) {
      const round = completedRoundCount + 1;
      const response = await fetch(url, init);
      if (url.includes('/v4/')) completedRoundCount = Math.max(completedRoundCount, round);
      return response;
    },
  });

  await app.runtime.account.connect();
  await app.sync.syncToday();

  expect(completedRoundCount).toBeLessThanOrEqual(3);
  expect((await app.readDay(TODAY)).sleepScore).toBe(93);
  await app.sync.waitUntilIdle();
});

test.each([
  { kind: 'malformedShape', problem: 'malformed' },
  { kind: 'repeatingPageToken', problem: 'malformed' },
  { kind: 'truncatedBody', problem: 'offline' },
  { kind: 'captivePortal', problem: 'offline' },
  { kind: 'invalidRecord', problem: null },
  { kind: 'expiredAccessTokens', problem: null },
  { kind: 'revokedAccess', problem: expect.stringMatching(/expired|revoked/) },
])('loses nothing after the fault $kind', async ({ kind, problem }) => {
  await connectHttpApp();
  const historyBefore = await app.readHistory();
  server.setFaults([{ kind }]);

  expect(await app.refresh()).toEqual(problem);

  expect(await app.readHistory()).toEqual(historyBefore);
});

test('case 18: saves the other types when page 2 of HRV fails, and retries HRV alone', async () => {
  await connectHttpApp();
  const dataType = 'daily-heart-rate-variability';
  const days = WEARER.days.map((day) => ({ ...day, steps: 100, hrvMs: 60 }));
  server.setWearer({ ...WEARER, days });
  server.setFaults([
    { kind: 'emptyPage', dataType },
    { kind: 'internalError', dataType, page: 2, times: 1 },
  ]);

  expect(await app.refresh()).toBe('unavailable');
  expect(await app.readDay('2026-01-04')).toMatchObject({ steps: 100, hrvMs: 48.5 });

  const requestCount = server.requests.length;
  await app.retryAfterBackoff();
  expect(server.requests.slice(requestCount)).toMatchObject([{ dataType }, { dataType }]);
  expect((await app.readDay('2026-01-04')).hrvMs).toBe(60);
});

test('case 20: expires the link only when the token refresh is refused', async () => {
  await connectHttpApp();
  server.setFaults([{ kind: 'refreshUnavailable', times: 1 }]);
  app.clock.advanceBy(2 * HOUR_MS);

  expect(await app.refresh()).toBe('unavailable');
  expect(await readConnectionStatus()).toBe('ok');

  await app.retryAfterBackoff();
  expect(app.getOutcome().problem).toBeNull();

  server.setFaults([{ kind: 'refreshInvalidGrant' }]);
  app.clock.advanceBy(3 * DAY_MS);
  await app.refresh();
  expect(await readConnectionStatus()).toBe('expired');
});
