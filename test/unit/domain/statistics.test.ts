import { computeBaseline, getBaselinePosition } from '@/domain/baselines';
import { computeCircularStats, roundHalfUp } from '@/domain/statistics';

describe('roundHalfUp', () => {
  test.each([
    [42.5, 0, 43],
    [42.49, 0, 42],
    [1.005, 2, 1.01],
    [-0.04, 1, 0],
  ])('rounds %d to %d decimals as %d', (value, decimals, expected) => {
    expect(roundHalfUp(value, decimals)).toBe(expected);
  });
});

describe('computeCircularStats', () => {
  test('averages 23:50 and 00:10 to midnight, 10 minutes either way', () => {
    expect(computeCircularStats([1430, 10])).toEqual({ mean: 0, sd: expect.closeTo(10, 1) });
  });

  test('gives identical times no spread', () => {
    expect(computeCircularStats([1380, 1380, 1380]).sd).toBeCloseTo(0);
  });
});

describe('baselines', () => {
  test('uses the sample SD and skips missing values', () => {
    expect(computeBaseline([1, 2, null, 3, 4, 5, 6, 7])).toEqual({
      mean: 4,
      sd: Math.sqrt(28 / 6),
      valueCount: 7,
    });
  });

  test('needs 7 values', () => {
    expect(computeBaseline([1, 2, 3, 4, 5, 6, null])).toBeNull();
  });

  test.each([
    [65.1, 'above'],
    [65, 'usual'],
    [55, 'usual'],
    [54.9, 'below'],
  ])('classifies %d against 60 ± 5 as %s', (value, expected) => {
    expect(getBaselinePosition(value, { mean: 60, sd: 5, valueCount: 30 })).toBe(expected);
  });
});
