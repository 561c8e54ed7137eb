import { DATA_TYPES } from '@/domain/data-types';
import { createHarness } from './support/harness';
import { toWireDate } from './support/points';

async function captureRequest(type, range?) {
  const { fetchRange, apiRequests } = createHarness();
  await fetchRange(type, range);
  return apiRequests[0];
}

test.each([
  ['sleep', 'sleep', 'sleep.interval.civil_end_time'],
  ['workouts', 'exercise', 'exercise.interval.civil_start_time'],
  ['hrvMs', 'daily-heart-rate-variability', 'daily_heart_rate_variability.date'],
  ['restingHr', 'daily-resting-heart-rate', 'daily_resting_heart_rate.date'],
  ['vo2max', 'daily-vo2-max', 'daily_vo2_max.date'],
])('%s reconciles %s by %s', async (type, dataType, field) => {
  expect(await captureRequest(type)).toMatchObject({
    method: 'GET',
    path: `/v4/users/me/dataTypes/${dataType}/dataPoints:reconcile`,
    query: { filter: `${field} >= "2027-01-05" AND ${field} < "2027-01-08"`, prettyPrint: 'false' },
  });
});

test.each([
  ['steps', 'steps'],
  ['activeMin', 'active-minutes'],
  ['zoneMin', 'time-in-heart-rate-zone'],
])('%s rolls up %s with an exclusive end and no page size', async (type, dataType) => {
  const { path, body } = await captureRequest(type);
  expect(path).toBe(`/v4/users/me/dataTypes/${dataType}/dataPoints:dailyRollUp`);
  expect(body).toEqual({
    range: { start: { date: toWireDate('2027-01-05') }, end: { date: toWireDate('2027-01-08') } },
    windowSizeDays: 1,
  });
});

test('weight filters by instants, widened by a day on each side', async () => {
  const field = 'weight.sample_time.physical_time';
  expect((await captureRequest('weightKg')).query.filter).toBe(
    `${field} >= "2027-01-04T00:00:00Z" AND ${field} < "2027-01-09T00:00:00Z"`,
  );
});

test('heart rate requests one-minute windows up to the last whole minute', async () => {
  const { query, body } = await captureRequest('heartRate', {
    from: '2027-01-07',
    to: '2027-01-09',
  });
  expect(query).toEqual({ prettyPrint: 'false' });
  expect(body).toEqual({
    range: { startTime: '2027-01-07T00:00:00Z', endTime: '2027-01-08T12:00:00Z' },
    windowSize: '60s',
    pageSize: 10_000,
  });
});

test('heart rate sends no request for a future range', async () => {
  expect(
    await captureRequest('heartRate', { from: '2027-01-09', to: '2027-01-10' }),
  ).toBeUndefined();
});

test('requests opt out of cookies and the HTTP cache', async () => {
  expect(await captureRequest('sleep')).toMatchObject({
    credentials: 'omit',
    headers: { 'Cache-Control': 'no-store' },
  });
});

test('fetchDay sends one request per type', async () => {
  const { source, controller, apiRequests } = createHarness();
  const reads = source.fetchDay('2027-01-08', DATA_TYPES, controller.signal);
  await Promise.all(reads.map((read) => read.result));
  expect(apiRequests).toHaveLength(DATA_TYPES.length);
});
