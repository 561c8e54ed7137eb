import { WEARER } from '@test/support/fixed-wearer';
import { startAndSignIn } from './raw-client';

const startAt = (time) => startAndSignIn({ now: () => Date.parse(`2026-01-20T${time}+01:00`) });

async function readNewestPoint(client, type) {
  return (await client.reconcilePoints(type, { pageSize: 1 })).dataPoints[0];
}

test('a night under way is a session without a summary that ends now', async () => {
  const { client } = await startAt('06:00');
  const { sleep } = await readNewestPoint(client, 'sleep');
  expect(sleep.interval.endTime).toBe('2026-01-20T05:00:00Z');
  expect(sleep.metadata).toEqual({});
  expect(sleep).not.toHaveProperty('summary');
});

test("before midnight, tonight's session ends on today's date", async () => {
  const { client } = await startAt('23:30');
  const filter = 'sleep.interval.civil_end_time < "2026-01-21"';
  const { dataPoints } = await client.reconcilePoints('sleep', { filter });
  expect(dataPoints[0].sleep.interval.startTime).toBe('2026-01-20T22:00:00Z');
});

test.each([
  ['06:59', 19],
  ['07:00', 20],
])('at %s the newest HRV is that of day %i', async (time, expectedDay) => {
  const { client } = await startAt(time);
  const point = await readNewestPoint(client, 'daily-heart-rate-variability');
  expect(point.dailyHeartRateVariability.date.day).toBe(expectedDay);
});

test("today's steps are partial, and tomorrow has none", async () => {
  const { client } = await startAt('12:00');
  const { rollupDataPoints } = await client.rollUpDays('steps', '2026-01-20', '2026-01-22');
  expect(rollupDataPoints).toHaveLength(1);
  expect(Number(rollupDataPoints[0].steps.countSum)).toBeGreaterThan(0);
  expect(Number(rollupDataPoints[0].steps.countSum)).toBeLessThan(7639);
});

test("heart rate and the band's sync time stop at the last upload", async () => {
  const { service, client } = await startAt('12:00');
  service.setLastUploadTime(Date.parse('2026-01-18T10:00:00Z'));
  const { rollupDataPoints } = await client.rollUpHeartRate('2026-01-18', '2026-01-22');
  expect(rollupDataPoints[0].startTime).toBe('2026-01-18T10:00:00Z');
  expect((await client.getJson('pairedDevices')).pairedDevices).toMatchObject([
    { deviceVersion: 'MobileTrack', lastSyncTime: '2026-01-20T11:00:00Z' },
    { lastSyncTime: '2026-01-18T10:00:00Z' },
  ]);
});

test('a last date without sleep still has its nightly values', async () => {
  const { client } = await startAndSignIn({ wearer: { ...WEARER, sleep: undefined } });
  const point = await readNewestPoint(client, 'daily-resting-heart-rate');
  expect(point.dailyRestingHeartRate.date.day).toBe(30);
});

test('at 23:59 on the last date, a workout that ends after midnight is served too', async () => {
  const workouts = [{ ...WEARER.workouts[0], start: '2026-01-30T22:50:00Z' }];
  const { client } = await startAndSignIn({ wearer: { ...WEARER, workouts } });
  const { exercise } = await readNewestPoint(client, 'exercise');
  expect(exercise).toMatchObject({ exerciseType: 'RUNNING', activeDuration: '1800s' });
});
