import { SCOPES } from '@/domain/data-types';
import { getTrailingRange } from '@/domain/dates';
import { describeWithData, readDataFile } from '@test/support/recorded-data';
import { createHarness, readBody, readDevice } from './support/harness';
import { createJsonResponse } from './support/responses';

const loadSample = (name) => JSON.parse(readDataFile(`provider/samples/${name}.json`));

describeWithData('published response bodies', () => {
  test.each([
    ['active-minutes.dailyRollUp', 'activeMin', '2026-07-15', [{ value: 12 }]],
    ['daily-heart-rate-variability.list', 'hrvMs', '2026-01-06', Array(4).fill({ value: 45 })],
    ['daily-resting-heart-rate.list', 'restingHr', '2026-08-06', [{ value: 53 }]],
    ['daily-vo2-max.list', 'vo2max', '2026-09-24', [{ value: 44.3 }]],
    ['exercise.list.manual', 'workouts', '2026-04-05', [{ localDate: '2026-04-05', avgHr: null }]],
    ['exercise.list.walk', 'workouts', '2026-08-05', [{ type: 'walking', durationMin: 17 }]],
    [
      'heart-rate.rollUp.60s',
      'heartRate',
      '2026-10-16',
      [{ bpm: expect.objectContaining({ 238: 99, 239: 82 }) }],
    ],
    ['sleep.list.night-and-nap', 'sleep', '2026-07-16', [{ isNap: true }, { durationMin: 525 }]],
    ['sleep.list.stages', 'sleep', '2026-08-06', [{ isMain: true, durationMin: 569, deepMin: 53 }]],
    [
      'sleep.list.two-sources',
      'sleep',
      '2026-06-09',
      [{ durationMin: 467 }, { durationMin: null }],
    ],
    ['sleep.reconcile.classic', 'sleep', '2026-07-09', [{ durationMin: 333, deepMin: null }]],
    ['steps.dailyRollUp', 'steps', '2026-01-06', Array(7).fill({ value: 9000 })],
    ['time-in-heart-rate-zone.dailyRollUp', 'zoneMin', '2026-07-15', [{ value: { fatBurn: 1 } }]],
    ['weight.list', 'weightKg', '2026-08-07', [{ value: 87.09 }]],
  ])('%s is read as %s', async (name, type, lastDate, records) => {
    const range = getTrailingRange(lastDate, type === 'heartRate' ? 1 : 7);
    expect(await readBody(type, loadSample(name), { range })).toMatchObject({
      records,
      rejectedCount: 0,
    });
  });

  test('paired-devices is read as a band', async () => {
    expect(await readDevice(loadSample('paired-devices'))).toMatchObject({
      id: '123',
      batteryPct: 80,
    });
  });

  test('oauth.token and identity complete a sign-in', async () => {
    const identity = loadSample('identity');
    const { source } = createHarness({
      handleOAuth: () => createJsonResponse(loadSample('oauth.token')),
      handleApi: () => createJsonResponse(identity),
    });
    expect(await source.authorize(SCOPES)).toMatchObject({
      grantedScopes: ['activity'],
      accountId: identity.healthUserId,
    });
  });

  test.each([
    ['error.400.account-not-linked', 'accountNotLinked'],
    ['error.400.filter-member', 'malformed'],
    ['error.400.rollup-duration', 'malformed'],
    ['error.401.no-token', 'revoked'],
    ['error.403.scope-insufficient', 'forbidden'],
    ['error.429', 'rateLimited'],
  ])('%s rejects with %s', async (name, kind) => {
    const body = loadSample(name);
    const { fetchRange } = createHarness({
      handleApi: () => createJsonResponse(body, body.error.code),
    });
    await expect(fetchRange()).rejects.toMatchObject({ kind });
  });
});
