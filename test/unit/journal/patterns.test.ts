import { getTrailingRange, listDates } from '@/domain/dates';
import { computeTagPattern, listPatternTags } from '@/domain/journal/patterns';
import { computeCriticalValue, computeWelchInterval } from '@/domain/journal/welch-interval';
import { measureFalsePositiveRate } from '@test/support/false-positive-rate';

const DATES = listDates(getTrailingRange('2027-01-06', 90));
const NO_VALUES = { sleepScore: null, stress: null, hrvMs: null, restingHr: null, readiness: null };

function buildCheckIn(dateIndex, tags, values = {}) {
  return { localDate: DATES[dateIndex], tags, ...NO_VALUES, ...values };
}

function compareRestingHr(taggedValues, untaggedValues) {
  const checkIns = [...taggedValues, ...untaggedValues].map((restingHr, index) =>
    buildCheckIn(index, index < taggedValues.length ? ['alcohol'] : [], {
      restingHr,
      sleepScore: 80,
    }),
  );
  return computeTagPattern(checkIns, 'alcohol').metrics.find(
    ({ metric }) => metric === 'restingHr',
  );
}

test.each([
  [1, 63.657],
  [4, 4.604],
  [30, 2.75],
  [1000, 2.581],
])('the critical value at %d degrees of freedom is %d', (degreesOfFreedom, expectedValue) => {
  expect(computeCriticalValue(degreesOfFreedom)).toBeCloseTo(expectedValue, 3);
});

test('the interval matches SciPy’s Welch interval at 99%', () => {
  expect(computeWelchInterval([71, 78, 69, 80, 74], [82, 85, 79, 88, 84, 81, 86])).toEqual({
    low: expect.closeTo(-17.67941, 4),
    high: expect.closeTo(-0.66345, 4),
  });
});

describe('computeTagPattern', () => {
  const USUAL_VALUES = [54, 55, 56, 55, 54, 56];

  test.each([
    { taggedValues: [60, 61, 62, 60, 61], direction: 'higher' },
    { taggedValues: [50, 51, 49, 50, 51], direction: 'lower' },
    { taggedValues: [55, 58, 54, 57, 56], direction: null },
  ])('gives direction $direction for $taggedValues', ({ taggedValues, direction }) => {
    expect(compareRestingHr(taggedValues, USUAL_VALUES).comparison.direction).toBe(direction);
  });

  test('needs five values of the metric on each side', () => {
    expect(compareRestingHr([60, 61, 62, 60, null], USUAL_VALUES)).toMatchObject({
      nightCounts: { tagged: 4, untagged: 6 },
      comparison: null,
    });
  });

  test('gives no interval and no finding when neither side varies', () => {
    expect(compareRestingHr(Array(5).fill(56), Array(5).fill(55)).comparison).toEqual({
      means: { tagged: 56, untagged: 55 },
      interval: null,
      direction: null,
    });
  });

  test('gives no finding when one side repeats a usual value', () => {
    const untaggedValues = Array.from({ length: 60 }, (_, index) => 55 + (index % 2));

    expect(compareRestingHr(Array(5).fill(55), untaggedValues).comparison.direction).toBeNull();
  });

  test('counts a date once, as tagged if any of its check-ins has the tag', () => {
    const checkIns = [[], ['alcohol'], ['alcohol'], []].map((tags) =>
      buildCheckIn(0, tags, { stress: 20 }),
    );

    expect(computeTagPattern(checkIns, 'alcohol').nightCounts).toEqual({ tagged: 1, untagged: 0 });
  });

  test('matches the tag without case', () => {
    const checkIns = ['Sauna', 'SAUNA'].map((tag, index) =>
      buildCheckIn(index, [tag], { stress: 0 }),
    );

    expect(computeTagPattern(checkIns, 'sauna').nightCounts).toEqual({ tagged: 2, untagged: 0 });
  });

  test('counts a night without values on neither side', () => {
    expect(computeTagPattern([buildCheckIn(0, ['travel'])], 'travel')).toMatchObject({
      nightCounts: { tagged: 0, untagged: 0 },
      unrecordedNightCount: 1,
    });
  });

  test('finds a difference for a random tag in at most 7% of runs', () => {
    const generateCheckIns = ({ drawNormal }) =>
      DATES.map((_, index) =>
        buildCheckIn(index, [], {
          sleepScore: Math.round(drawNormal(82, 6)),
          stress: Math.round(Math.exp(drawNormal(3, 0.5))),
          hrvMs: drawNormal(48, 10),
          restingHr: Math.round(drawNormal(56, 1.5)),
          readiness: Math.round(drawNormal(60, 9)),
        }),
      );

    expect(measureFalsePositiveRate(generateCheckIns)).toBeLessThanOrEqual(0.07);
  });
});

test('listPatternTags lists each used tag once, built-in tags first', () => {
  const checkIns = [buildCheckIn(0, ['Sauna', 'Travel']), buildCheckIn(1, ['sauna', 'alcohol'])];

  expect(listPatternTags(checkIns)).toEqual(['alcohol', 'travel', 'Sauna']);
});
