import { addDays, getTrailingRange } from '@/domain/dates';
import { buildTrend, getTrendInputRange } from '@/domain/trends';
import { getDateTicks } from '@/lib/date-ticks';

const THURSDAY = '2027-01-07';
const SUNDAY_FIRST = 0;
const MONDAY_FIRST = 1;

/** `values` end on `THURSDAY`. */
function buildTestTrend(
  values,
  { dayCount = 7, firstWeekday = MONDAY_FIRST, isLastPartial = false } = {},
) {
  const points = values.map((value, index) => ({
    date: addDays(THURSDAY, index + 1 - values.length),
    value,
    isPartial: isLastPartial && index === values.length - 1,
  }));
  return buildTrend(points, getTrailingRange(THURSDAY, dayCount), firstWeekday);
}

describe('averages', () => {
  test('skip missing days and count a recorded zero', () => {
    const trend = buildTestTrend([10, null, 20, null, null, 0, 30]);

    expect(trend.average).toEqual({ mean: 15, valueCount: 4 });
  });

  test('leave out an unfinished total, which is still drawn', () => {
    const trend = buildTestTrend([...Array(6).fill(9000), 300], { isLastPartial: true });

    expect(trend.average).toEqual({ mean: 9000, valueCount: 6 });
    expect(trend.weeks[0].average).toEqual({ mean: 9000, valueCount: 3 });
    expect(trend.points.at(-1).value).toBe(300);
  });

  test('are absent for a range without values', () => {
    expect(buildTestTrend(Array(31).fill(null))).toMatchObject({
      average: null,
      delta: null,
      baseline: null,
      weeks: [],
    });
  });
});

describe('delta', () => {
  test('compares with the equally long period before', () => {
    expect(buildTestTrend([99, ...Array(7).fill(40), ...Array(7).fill(43)]).delta).toBe(3);
  });

  test('is absent when the period before is mostly unrecorded', () => {
    expect(buildTestTrend([...Array(3).fill(40), ...Array(7).fill(43)]).delta).toBeNull();
  });
});

describe('baseline', () => {
  test('covers the 30 dates before the last one', () => {
    const { baseline } = buildTestTrend([999, ...Array(30).fill(50), 999]);

    expect(baseline).toEqual({ mean: 50, sd: 0, valueCount: 30 });
  });

  test('is within the input range of the shortest trend', () => {
    expect(getTrendInputRange(getTrailingRange(THURSDAY, 7)).from).toBe('2026-12-08');
  });
});

describe('weeks', () => {
  test.each([
    [MONDAY_FIRST, ['2027-01-04', '2026-12-28']],
    [SUNDAY_FIRST, ['2027-01-03', '2026-12-27']],
  ])('start on weekday %i, newest first', (firstWeekday, expectedStarts) => {
    const { weeks } = buildTestTrend(Array(31).fill(1), { firstWeekday });

    expect(weeks.map((week) => week.range.from)).toEqual(expectedStarts);
  });

  test('have the same average in every range', () => {
    const values = Array.from({ length: 60 }, (_, index) => index);

    expect(buildTestTrend(values).weeks).toEqual(
      buildTestTrend(values, { dayCount: 30 }).weeks.slice(0, 2),
    );
  });

  test('keep an empty week inside the history and omit those before it', () => {
    const values = [...Array(300).fill(null), 5, ...Array(7).fill(null), ...Array(4).fill(8)];

    const { weeks } = buildTestTrend(values, { dayCount: 365 });

    expect(weeks.map((week) => week.average?.mean)).toEqual([8, undefined, 5]);
  });
});

test.each([
  [7, ['F', 'S', 'S', 'M', 'T', 'W', 'T']],
  [30, ['10 Dec', '17 Dec', '24 Dec', '31 Dec', '7 Jan']],
  [90, ['Nov', 'Dec', 'Jan']],
])('the x axis of %i days reads %j', (dayCount, expectedLabels) => {
  const ticks = getDateTicks(getTrailingRange(THURSDAY, dayCount));

  expect(ticks.map((tick) => tick.label)).toEqual(expectedLabels);
});

describe('the rolling average', () => {
  test('covers the 7 days up to each point, also before the range', () => {
    const { rollingAverages } = buildTestTrend([...Array(100).keys()], { dayCount: 90 });

    expect([rollingAverages[0], rollingAverages.at(-1)]).toEqual([7, 96]);
  });

  test('breaks at a long gap', () => {
    const values = [...Array(83).fill(50), ...Array(7).fill(null)];

    expect(buildTestTrend(values, { dayCount: 90 }).rollingAverages.at(-1)).toBeNull();
  });
});
