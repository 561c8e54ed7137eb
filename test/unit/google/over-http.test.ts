import { DATA_TYPES, SCOPES } from '@/domain/data-types';
import { DAY_MS, expandRange, splitRange } from '@/domain/dates';
import { getStandInEndpoints } from '@dev/health-service/endpoints';
import { startHealthService } from '@dev/health-service/server';
import { getWearerEndTime } from '@dev/health-service/wearer';
import { createFormSignIn } from '@dev/node/form-sign-in';
import { createSimulatedClock } from '@dev/node/simulated-clock';
import { TODAY } from '@test/support/dates';
import { describeWithData, loadRealWearer } from '@test/support/recorded-data';
import { createWearer } from '@test/support/wearers';
import { createHarness } from './support/harness';

const WEARER = createWearer({
  dayCount: 1,
  overrides: { 0: { hrvMs: 47.5, vo2max: 44.1, zoneMin: { fatBurn: 30, cardio: 10, peak: 0 } } },
  heartRate: [{ start: `${TODAY}T00:00:00Z`, bpm: [55, null, 57] }],
  workouts: [
    { id: 'run', type: 'Run', start: `${TODAY}T17:00:00Z`, offsetMin: 0, durationMin: 40 },
  ],
});

let service;

afterEach(() => service.close());

async function signIn({ wearer = WEARER, login = undefined } = {}) {
  const clock = createSimulatedClock({ start: getWearerEndTime(wearer), timeZone: 'UTC' });
  service = await startHealthService({ wearer, now: clock.now });
  const { url } = service;
  const harness = createHarness({
    clock,
    fetch,
    redirectUri: `${url}/redirect`,
    endpoints: getStandInEndpoints(url),
    signInBrowser: createFormSignIn({ login }),
  });
  const { tokens } = await harness.source.authorize(SCOPES);
  await harness.tokenStore.save(tokens);
  return { ...harness, clock, tokens };
}

async function fetchHistory(wearer) {
  const { source, fetchRange } = await signIn({ wearer });
  const history = {};
  for (const type of DATA_TYPES) {
    const ranges = splitRange(expandRange(wearer, 1, 1), source.maxRangeDays[type]).reverse();
    const results = await Promise.all(ranges.map((range) => fetchRange(type, range)));
    expect(results.filter((result) => result.rejectedCount > 0)).toEqual([]);
    history[type] = results.flatMap((result) => result.records);
  }
  return history;
}

const listBpm = (blocks = []) => blocks.flatMap((block) => [...block.bpm].filter(Boolean)).join();

function expectHistoryToMatch(history, { days, sleep, workouts = [], heartRate }) {
  const listReadings = (getValue) =>
    days
      .map((day) => ({ localDate: day.date, value: getValue(day) }))
      .filter(({ value }) => value !== undefined);

  for (const field of ['steps', 'zoneMin', 'weightKg']) {
    expect(history[field]).toEqual(listReadings((day) => day[field]));
  }
  for (const field of ['restingHr', 'hrvMs', 'vo2max']) {
    expect(history[field]).toEqual(listReadings((day) => day[field] || undefined));
  }
  expect(history.activeMin).toEqual(
    listReadings(({ activeMin }) => activeMin.moderate + activeMin.vigorous),
  );
  expect(
    history.sleep.map((session) => [session.endUtc, session.durationMin, session.deepMin]).sort(),
  ).toEqual(
    sleep
      .map(({ end, minutesAsleep, stageMinutes }) => [
        Date.parse(end),
        minutesAsleep,
        stageMinutes?.deep ?? null,
      ])
      .sort(),
  );
  expect(history.workouts.map((workout) => workout.startUtc).sort()).toEqual(
    workouts.map((workout) => Date.parse(workout.start)).sort(),
  );
  expect(listBpm(history.heartRate)).toBe(listBpm(heartRate));
}

test('reads every data type from the stand-in service', async () => {
  expectHistoryToMatch(await fetchHistory(WEARER), WEARER);
});

describeWithData('real wearers', () => {
  test.each(['A', 'B', 'C', 'D'])('reads the whole history of wearer %s', async (name) => {
    const wearer = loadRealWearer(name);
    expectHistoryToMatch(await fetchHistory(wearer), wearer);
  });
});

test('refreshes an expired access token', async () => {
  const { fetchRange, clock } = await signIn();
  clock.advanceBy(DAY_MS);
  expect((await fetchRange('steps')).records).toHaveLength(1);
});

test('revoked tokens no longer work', async () => {
  const { source, fetchRange, tokens } = await signIn();
  await source.revoke(tokens);
  await expect(fetchRange()).rejects.toMatchObject({ kind: 'expired' });
});

test('an account without a band has no device', async () => {
  const { source, controller } = await signIn({ login: 'no-band' });
  expect(await source.fetchDevice(controller.signal)).toBeNull();
});

test('an account without a health profile cannot sign in', async () => {
  await expect(signIn({ login: 'no-profile' })).rejects.toMatchObject({ kind: 'accountNotLinked' });
});

test.each([
  ['rateLimited', 'rateLimited'],
  ['internalError', 'unavailable'],
  ['truncatedBody', 'offline'],
  ['captivePortal', 'offline'],
  ['malformedShape', 'malformed'],
  ['repeatingPageToken', 'malformed'],
  ['unauthenticated', 'revoked'],
  ['forbidden', 'forbidden'],
])('the %s fault rejects with %s', async (faultKind, kind) => {
  const { fetchRange } = await signIn();
  service.setFaults([{ kind: faultKind }]);
  await expect(fetchRange('sleep')).rejects.toMatchObject({ kind });
});

test.each(['emptyPage', 'expiredAccessTokens'])('recovers from the %s fault', async (kind) => {
  const { fetchRange } = await signIn();
  service.setFaults([{ kind }]);
  const results = await Promise.all(DATA_TYPES.map((type) => fetchRange(type)));
  expect(results.flatMap((result) => result.records)).toHaveLength(DATA_TYPES.length);
});
