import fc from 'fast-check';
import {
  downsampleRun,
  findNearestSample,
  getPolylines,
  splitIntoRuns,
} from '@/components/charts/geometry/series';

const SIZE = { width: 300, height: 100 };
const RANGE = { min: 0, max: 100 };
const valueArbitrary = fc.integer(RANGE);

test('splitIntoRuns splits at gaps but not at zeros', () => {
  const runs = splitIntoRuns([null, 0, 2, null, 3]);
  expect(runs.map((run) => run.map(({ index }) => index))).toEqual([[1, 2], [4]]);
});

test('downsampleRun keeps the ends and the extremes', () => {
  const summarize = (values) => [
    values[0],
    values.at(-1),
    Math.min(...values),
    Math.max(...values),
  ];
  const valuesArbitrary = fc.array(valueArbitrary, { minLength: 1, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(valuesArbitrary, fc.integer({ min: 1, max: 40 }), (values, bucketSize) => {
      const samples = downsampleRun(splitIntoRuns(values)[0], bucketSize);
      expect(summarize(samples.map(({ value }) => value))).toEqual(summarize(values));
    }),
    { seed: 1 },
  );
});

describe('getPolylines', () => {
  test('keeps every gap of a long series', () => {
    const seriesArbitrary = fc.array(fc.option(valueArbitrary), { maxLength: 800, size: 'max' });
    fc.assert(
      fc.property(seriesArbitrary, (values) => {
        const runEnds = values.filter(
          (value, index) => value !== null && (values[index + 1] ?? null) === null,
        );
        expect(getPolylines(values, RANGE, SIZE)).toHaveLength(runEnds.length);
      }),
      { seed: 1 },
    );
  });

  test('draws a day of minutes with fewer points than the plot is wide', () => {
    const values = Array.from({ length: 1500 }, (_, index) => index % 7);
    expect(getPolylines(values, RANGE, SIZE).flat().length).toBeLessThan(SIZE.width);
  });

  test('keeps every point of a short series', () => {
    expect(getPolylines([0, 50, 100], RANGE, SIZE)).toEqual([
      [
        { x: 0, y: 100 },
        { x: 150, y: 50 },
        { x: 300, y: 0 },
      ],
    ]);
  });

  test('centers a single value', () => {
    expect(getPolylines([5], { min: 5, max: 5 }, SIZE)).toEqual([[{ x: 150, y: 50 }]]);
  });
});

describe('findNearestSample', () => {
  test.each([
    [1.4, 0],
    [1.6, 3],
    [9, 4],
  ])('snaps position %d to index %d', (targetIndex, expected) => {
    expect(findNearestSample([7, null, null, 8, 9], targetIndex)?.index).toBe(expected);
  });

  test('is null for a series of gaps', () => {
    expect(findNearestSample([null, null], 1)).toBeNull();
  });
});
