import { createHarness, readPoints } from './support/harness';
import {
  createActiveMinutesPoint,
  createHrvPoint,
  createRestingHrPoint,
  createStepsPoint,
  createVo2maxPoint,
  createWeightPoint,
  createZonesPoint,
  DATE,
  toWireDate,
} from './support/points';
import { createJsonResponse, createPage } from './support/responses';

async function readValues(type, points) {
  const { records, rejectedCount } = await readPoints(type, points);
  return { values: records.map((record) => record.value), rejectedCount };
}

describe('totals', () => {
  test('case 16: steps are the merged total, not the sum of the sources', async () => {
    const pointsBySource = {
      dataPoints: [{ steps: { count: '7639' } }, { steps: { count: '5766' } }],
    };
    const mergedTotal = createPage('steps', [createStepsPoint('7639')]);
    const { fetchRange } = createHarness({
      handleApi: ({ path }) =>
        createJsonResponse(path.endsWith(':dailyRollUp') ? mergedTotal : pointsBySource),
    });
    expect((await fetchRange('steps')).records).toEqual([{ localDate: DATE, value: 7639 }]);
  });

  test('a steps point without a count is zero', async () => {
    expect(await readValues('steps', [createStepsPoint(undefined)])).toEqual({
      values: [0],
      rejectedCount: 0,
    });
  });

  test('a steps point with only unknown fields is rejected', async () => {
    const point = { ...createStepsPoint(undefined), steps: { total: '9000' } };
    expect(await readValues('steps', [point])).toEqual({ values: [], rejectedCount: 1 });
  });

  test.each([
    ['are moderate plus vigorous', { LIGHT: '150', MODERATE: '12', VIGOROUS: '8' }, [20], 0],
    ['count an absent level as zero', { LIGHT: '150' }, [0], 0],
    ['ignore an additional level', { MODERATE: '12', VIGOROUS: '8', NEW: '5' }, [20], 0],
    ['are kept but flagged when a level may be renamed', { MODERATE: '12', NEW: '8' }, [12], 1],
    ['are never zero because of an unknown level', { LIGHT: '150', NEW: '8' }, [], 1],
  ])('active minutes %s', async (_, minutesByLevel, values, rejectedCount) => {
    expect(await readValues('activeMin', [createActiveMinutesPoint(minutesByLevel)])).toEqual({
      values,
      rejectedCount,
    });
  });

  test('zone minutes are clock minutes above the light zone', async () => {
    const point = createZonesPoint({
      LIGHT: '80000s',
      MODERATE: '1800s',
      VIGOROUS: '600s',
      PEAK: '90s',
    });
    expect((await readValues('zoneMin', [point])).values).toEqual([
      { fatBurn: 30, cardio: 10, peak: 1.5 },
    ]);
  });

  test('zone minutes are never zero because of an unknown zone', async () => {
    expect(await readValues('zoneMin', [createZonesPoint({ NEW: '600s' })])).toEqual({
      values: [],
      rejectedCount: 1,
    });
  });
});

describe.each([
  ['restingHr', createRestingHrPoint],
  ['hrvMs', createHrvPoint],
  ['vo2max', createVo2maxPoint],
])('%s', (type, createPoint) => {
  test('zero is missing, not rejected', async () => {
    expect(await readValues(type, [createPoint(0)])).toEqual({ values: [], rejectedCount: 0 });
  });

  test.each(['NaN', '', null, -50, 9000])('%p is rejected and the rest is kept', async (value) => {
    const points = [createPoint(value, '2027-01-07'), createPoint(50)];
    expect(await readValues(type, points)).toEqual({ values: [50], rejectedCount: 1 });
  });
});

test('an HRV point with other measures but no average is missing', async () => {
  const point = { dailyHeartRateVariability: { date: toWireDate(DATE), entropy: 2.1 } };
  expect(await readValues('hrvMs', [point])).toEqual({ values: [], rejectedCount: 0 });
});

test.each([
  ['an identical duplicate counts once', createHrvPoint(40), 0],
  ['a conflicting duplicate is rejected', createHrvPoint(55), 1],
  ['a date outside the range is rejected', createHrvPoint(55, '2027-01-08'), 1],
  ['an invalid date is rejected', createHrvPoint(55, '2027-01-05.5'), 1],
])('%s', async (_, point, rejectedCount) => {
  expect(await readValues('hrvMs', [createHrvPoint(40), point])).toEqual({
    values: [40],
    rejectedCount,
  });
});

describe('weight', () => {
  test('is the last weigh-in of the date, in any response order', async () => {
    const points = [
      createWeightPoint(73000, `${DATE}T12:00:00Z`),
      createWeightPoint(72600, `${DATE}T20:00:00Z`),
      createWeightPoint(72000, `${DATE}T07:00:00Z`),
    ];
    expect(await readValues('weightKg', points)).toEqual({ values: [72.6], rejectedCount: 0 });
  });

  test('is dated by its recorded offset, then cut to the range', async () => {
    const points = [
      createWeightPoint(70000, '2027-01-08T03:00:00Z', '-28800s'),
      createWeightPoint(71000, '2027-01-07T20:00:00Z', '39600s'),
    ];
    expect(await readPoints('weightKg', points)).toMatchObject({
      records: [{ localDate: '2027-01-07', value: 70 }],
      rejectedCount: 0,
    });
  });
});
