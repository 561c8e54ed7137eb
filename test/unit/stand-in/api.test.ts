import { computeSum } from '@/domain/statistics';
import { WEARER } from '@test/support/fixed-wearer';
import { getErrorReason, startAndSignIn } from './raw-client';

let service;
let client;

beforeEach(async () => {
  ({ service, client } = await startAndSignIn());
});

const createFilter = (field, start, end) => `${field} >= "${start}" AND ${field} < "${end}"`;

describe('list and reconcile', () => {
  test('a filter includes its start and excludes its end, newest first', async () => {
    const filter = createFilter('daily_resting_heart_rate.date', '2026-01-10', '2026-01-12');
    const { dataPoints } = await client.reconcilePoints('daily-resting-heart-rate', { filter });
    expect(dataPoints.map((point) => point.dailyRestingHeartRate)).toMatchObject([
      { date: { day: 11 }, beatsPerMinute: '55' },
      { date: { day: 10 }, beatsPerMinute: '55' },
    ]);
  });

  test('a civil filter compares wall-clock time', async () => {
    const filter = createFilter(
      'sleep.interval.civil_end_time',
      '2026-01-10T07:00:00',
      '2026-01-10T07:01:00',
    );
    const { dataPoints } = await client.reconcilePoints('sleep', { filter });
    expect(dataPoints).toMatchObject([
      { sleep: { interval: { endTime: '2026-01-10T06:00:00Z', endUtcOffset: '3600s' } } },
    ]);
  });

  test.each([
    'sleep.interval.start_time >= "2026-01-10T00:00:00Z"',
    'sleep.interval.civil_end_time <= "2026-01-10"',
    'sleep.interval.end_time >= "2026-01-10"',
    'sleep.interval.civil_end_time >= "2026-01-10T00:00:00Z"',
    'sleep.interval.civil_end_time >= "2026-01-10" AND sleep.interval.end_time < "2026-01-12T00:00:00Z"',
    createFilter('sleep.interval.civil_end_time', '2026-01-10', '2026-01-10'),
  ])('refuses the filter %s', async (filter) => {
    const body = await client.reconcilePoints('sleep', { filter });
    expect(getErrorReason(body)).toBe('INVALID_DATA_POINT_FILTER');
  });

  test.each(['sleep', 'exercise'])('%s pages at 25 points', async (type) => {
    const first = await client.reconcilePoints(type, { pageSize: 100 });
    const second = await client.reconcilePoints(type, {
      pageSize: 100,
      pageToken: first.nextPageToken,
    });
    const names = [...first.dataPoints, ...second.dataPoints].map((point) => point.dataPointName);
    expect(first.dataPoints).toHaveLength(25);
    expect(names.map((name) => name.slice(-10)).reverse()).toEqual(
      WEARER.days.map(({ date }) => date),
    );
    expect(second).not.toHaveProperty('nextPageToken');
  });

  test('a page token is refused with other parameters', async () => {
    const { nextPageToken } = await client.reconcilePoints('sleep');
    const body = await client.reconcilePoints('sleep', { pageSize: 5, pageToken: nextPageToken });
    expect(getErrorReason(body)).toBe('INVALID_PAGE_TOKEN');
  });

  test("case 16: list repeats the phone's steps, and the rollup merges them", async () => {
    const filter = createFilter('steps.interval.civil_start_time', '2026-01-10', '2026-01-11');
    const sumSteps = ({ dataPoints }) =>
      computeSum(dataPoints.map(({ steps }) => Number(steps.count)));
    const { rollupDataPoints } = await client.rollUpDays('steps', '2026-01-10', '2026-01-11');
    expect(sumSteps(await client.listPoints('steps', { filter }))).toBeGreaterThan(13_000);
    expect(sumSteps(await client.reconcilePoints('steps', { filter }))).toBe(7639);
    expect(rollupDataPoints).toMatchObject([{ steps: { countSum: '7639' } }]);
  });
});

describe('rollups', () => {
  test('heart rate pages at 10,000 windows without losing one', async () => {
    const first = await client.rollUpHeartRate('2026-01-10', '2026-01-17');
    const second = await client.rollUpHeartRate('2026-01-10', '2026-01-17', {
      pageToken: first.nextPageToken,
    });
    expect([first.rollupDataPoints.length, second.rollupDataPoints.length]).toEqual([10_000, 80]);
    expect(first.rollupDataPoints[0].startTime).toBe('2026-01-16T23:59:00Z');
    expect(second.rollupDataPoints[0].startTime).toBe('2026-01-10T01:19:00Z');
  });

  test.each([
    ['steps', '2026-04-01', {}, undefined],
    ['steps', '2026-04-02', {}, 'INVALID_ROLLUP_QUERY_DURATION'],
    ['steps', '2026-01-02', { pageSize: 91 }, 'INVALID_ROLLUP_QUERY_DURATION'],
    ['active-minutes', '2026-01-16', {}, 'INVALID_ROLLUP_QUERY_DURATION'],
    ['steps', '2026-01-01', {}, 'INVALID_TIME_RANGE'],
    ['sleep', '2026-01-02', {}, 'UNSUPPORTED_DATA_TYPE_ACTION'],
    ['mood', '2026-01-02', {}, 'INVALID_PARENT_DATA_TYPE_COLLECTION'],
  ])(
    '%s from 2026-01-01 to %s with %j has error reason %s',
    async (type, end, overrides, reason) => {
      expect(getErrorReason(await client.rollUpDays(type, '2026-01-01', end, overrides))).toBe(
        reason,
      );
    },
  );

  test('window × page size must fit the limit, however short the range', async () => {
    const body = await client.rollUpHeartRate('2026-01-10', '2026-01-11', { windowSize: '300s' });
    expect(getErrorReason(body)).toBe('INVALID_ROLLUP_QUERY_DURATION');
  });

  test('zero steps is a point without a count, and no record is no point', async () => {
    service.setWearer({ ...WEARER, days: [{ date: '2026-01-10', steps: 0 }] });
    const { rollupDataPoints } = await client.rollUpDays('steps', '2026-01-01', '2026-01-31');
    expect(rollupDataPoints.map((point) => point.steps)).toEqual([{}]);
  });
});

describe('HTTP', () => {
  test('a request without a token is a 401', async () => {
    const body = await client.getJson('identity', { headers: {} });
    expect([body.error.code, getErrorReason(body)]).toEqual([401, 'CREDENTIALS_MISSING']);
  });

  test('an unknown path is a 404 in HTML', async () => {
    const response = await client.sendRequest('devices');
    expect(response.status).toBe(404);
    expect(response.headers.get('Content-Type')).toContain('text/html');
  });

  test.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://example.com', null],
  ])('a cacheable preflight from %s allows origin %s', async (origin, allowedOrigin) => {
    const { headers } = await client.sendRequest('identity', {
      method: 'OPTIONS',
      headers: { Origin: origin },
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBe(allowedOrigin);
    expect(headers.get('Access-Control-Max-Age')).toBe('3600');
  });

  test('the request log leaves out OAuth calls and preflights', async () => {
    await client.sendRequest('identity', { method: 'OPTIONS' });
    await client.listPoints('weight');
    expect(service.requests).toMatchObject([
      {
        method: 'GET',
        path: '/v4/users/me/dataTypes/weight/dataPoints',
        dataType: 'weight',
        status: 200,
      },
    ]);
  });
});
