import { readPoints } from './support/harness';
import {
  createInterval,
  createSleepPoint,
  createSleepSummary,
  createWorkoutPoint,
  DATE,
} from './support/points';

const toInstant = (time) => Date.parse(`${DATE}T${time}:00Z`);
const readSleep = (fields, options?) => readPoints('sleep', [createSleepPoint(fields)], options);
const readWorkout = (fields) => readPoints('workouts', [createWorkoutPoint(fields)]);

describe('sleep', () => {
  test('maps a staged night, with a fixed key order', async () => {
    const expected = {
      id: `sleep-${DATE}`,
      localDate: DATE,
      startUtc: toInstant('00:00'),
      endUtc: toInstant('07:00'),
      startOffsetMin: 60,
      endOffsetMin: 60,
      durationMin: 390,
      deepMin: 70,
      lightMin: 230,
      remMin: 90,
      wakeMin: 30,
      isMain: true,
      isNap: false,
      isProcessed: true,
      stages: [
        { start: toInstant('00:00'), level: 'wake', seconds: 600 },
        { start: toInstant('00:10'), level: 'light', seconds: 24_600 },
      ],
    };
    expect(JSON.stringify((await readSleep({})).records)).toBe(JSON.stringify([expected]));
  });

  test('is dated by its end offset', async () => {
    const interval = { ...createInterval('00:00', '07:00'), endUtcOffset: '-28800s' };
    expect((await readSleep({ interval })).records).toMatchObject([
      { localDate: '2027-01-05', startOffsetMin: 60, endOffsetMin: -480 },
    ]);
  });

  test('falls back to the device zone without offsets', async () => {
    const { startTime, endTime } = createInterval('00:00', '07:00');
    const { records } = await readSleep(
      { interval: { startTime, endTime } },
      { timeZone: 'Asia/Kathmandu' },
    );
    expect(records).toMatchObject([{ startOffsetMin: 345, endOffsetMin: 345 }]);
  });

  test('a night in progress has no minutes', async () => {
    expect(await readSleep({ summary: undefined, metadata: undefined })).toMatchObject({
      records: [{ durationMin: null, deepMin: null, wakeMin: null, isProcessed: false }],
      rejectedCount: 0,
    });
  });

  test('an absent stage row is zero minutes', async () => {
    const summary = createSleepSummary([['LIGHT', '390']]);
    expect((await readSleep({ summary })).records).toMatchObject([
      { deepMin: 0, lightMin: 390, remMin: 0 },
    ]);
  });

  test('a repeated stage row counts once', async () => {
    const row = ['LIGHT', '390'];
    expect((await readSleep({ summary: createSleepSummary([row, row]) })).records).toMatchObject([
      { lightMin: 390 },
    ]);
  });

  test('a classic night has no stage minutes', async () => {
    const summary = createSleepSummary([['ASLEEP', '390']]);
    expect((await readSleep({ summary })).records).toMatchObject([
      { durationMin: 390, deepMin: null, lightMin: null, remMin: null },
    ]);
  });

  test('an unknown stage row keeps the night and does not turn a stage into zero', async () => {
    const summary = createSleepSummary(Object.entries({ LIGHT: '230', NEW: '70', REM: '90' }));
    expect(await readSleep({ summary })).toMatchObject({
      records: [{ durationMin: 390, deepMin: null }],
      rejectedCount: 1,
    });
  });

  test('an unknown segment type drops only that segment', async () => {
    const stages = [
      { ...createInterval('00:00', '03:00'), type: 'DEEP' },
      { ...createInterval('03:00', '07:00'), type: 'NEW' },
    ];
    expect(await readSleep({ stages })).toMatchObject({
      records: [{ stages: [{ level: 'deep' }] }],
      rejectedCount: 1,
    });
  });

  test('an omitted minutesAsleep is zero when the whole period was awake', async () => {
    const summary = { minutesInSleepPeriod: '420', minutesAwake: '420' };
    expect((await readSleep({ summary })).records).toMatchObject([{ durationMin: 0 }]);
  });

  test('accepts "main" for "mainSleep"', async () => {
    expect((await readSleep({ metadata: { main: true } })).records).toMatchObject([
      { isMain: true },
    ]);
  });

  test.each([
    [
      'from "name", as text',
      { name: 'users/42/dataPoints/7000000000000000001' },
      '7000000000000000001',
    ],
    ['from the interval when there is none', {}, `${toInstant('00:00')}-${toInstant('07:00')}`],
  ])('takes the id %s', async (_, idFields, id) => {
    const { records } = await readPoints('sleep', [
      { ...idFields, sleep: createSleepPoint().sleep },
    ]);
    expect(records).toMatchObject([{ id }]);
  });

  test.each([
    ['an end before the start', { interval: createInterval('07:00', '00:00') }],
    ['more sleep than time in bed', { summary: { minutesAsleep: '900' } }],
    ['a summary without minutesAsleep', { summary: { minutesAwake: '30' } }],
  ])('rejects %s', async (_, fields) => {
    expect(await readSleep(fields)).toMatchObject({ records: [], rejectedCount: 1 });
  });
});

describe('workouts', () => {
  test('maps a workout, with a fixed key order', async () => {
    const expected = {
      id: `workout-${DATE}`,
      localDate: DATE,
      type: 'strength_training',
      name: 'Weights',
      startUtc: toInstant('17:00'),
      endUtc: toInstant('17:45'),
      offsetMin: 60,
      durationMin: 41,
      avgHr: 128,
      calories: 310,
      zoneMin: { fatBurn: 20, cardio: 5, peak: 0 },
    };
    expect(JSON.stringify((await readWorkout({})).records)).toBe(JSON.stringify([expected]));
  });

  test('is dated by its start offset', async () => {
    const { records } = await readWorkout({ interval: createInterval('23:10', '23:55') });
    expect(records).toMatchObject([{ localDate: '2027-01-07' }]);
  });

  test('needs only an interval', async () => {
    const { records } = await readPoints('workouts', [
      { exercise: { interval: createInterval('17:00', '17:45') } },
    ]);
    expect(records).toMatchObject([
      { type: 'other', name: null, durationMin: 45, avgHr: null, calories: null, zoneMin: null },
    ]);
  });

  test('keeps an unknown exercise type', async () => {
    expect((await readWorkout({ exerciseType: 'NEW_SPORT' })).records).toMatchObject([
      { type: 'new_sport' },
    ]);
  });

  test('a zero heart rate and "NaN" calories are missing', async () => {
    const metricsSummary = { averageHeartRateBeatsPerMinute: '0', caloriesKcal: 'NaN' };
    expect((await readWorkout({ metricsSummary })).records).toMatchObject([
      { avgHr: null, calories: null },
    ]);
  });

  test('rejects an absurd heart rate', async () => {
    const metricsSummary = { averageHeartRateBeatsPerMinute: '900' };
    expect(await readWorkout({ metricsSummary })).toMatchObject({ records: [], rejectedCount: 1 });
  });
});
