import fc from 'fast-check';
import { getLineExtent, getValueAxis } from '@/components/charts/geometry/value-axis';

const valueArbitrary = fc.integer({ min: -5000, max: 900_000 }).map((tenths) => tenths / 10);
const extentArbitrary = fc
  .tuple(valueArbitrary, valueArbitrary)
  .map((pair) => ({ min: Math.min(...pair), max: Math.max(...pair) }));

function assertForEveryExtent(predicate) {
  fc.assert(fc.property(extentArbitrary, predicate), { seed: 1 });
}

describe('getValueAxis', () => {
  test.each([
    [51, 156, [40, 80, 120, 160]],
    [0, 100, [0, 25, 50, 75, 100]],
    [71.2, 71.9, [71, 72]],
    [54, 54, [53, 54, 55]],
    [0, 0, [0, 1, 2]],
  ])('rounds %d to %d outward to %j', (min, max, expected) => {
    expect(getValueAxis({ min, max }).ticks).toEqual(expected);
  });

  test('contains the extent', () => {
    assertForEveryExtent((extent) => {
      const axis = getValueAxis(extent);
      return axis.min <= extent.min && axis.max >= extent.max;
    });
  });

  test('has two to five ticks', () => {
    assertForEveryExtent((extent) => [2, 3, 4, 5].includes(getValueAxis(extent).ticks.length));
  });

  test('puts minute values on whole hours', () => {
    assertForEveryExtent((extent) =>
      getValueAxis(extent, 'hours').ticks.every((tick) => tick % 60 === 0),
    );
  });

  test('has no ticks without an extent', () => {
    expect(getValueAxis(null).ticks).toEqual([]);
  });

  test('rejects a non-finite extent', () => {
    expect(() => getValueAxis({ min: 0, max: NaN })).toThrow('extent must be finite');
  });
});

describe('getLineExtent', () => {
  test('is null for a series of gaps, even with a band', () => {
    expect(getLineExtent([null, null], { band: { min: 1, max: 2 } })).toBeNull();
  });

  test('includes the band', () => {
    expect(getLineExtent([45], { band: { min: 40, max: 52 } })).toEqual({ min: 40, max: 52 });
  });

  test('limits the band to possible values', () => {
    expect(getLineExtent([50], { band: { min: -8, max: 104 }, upperLimit: 100 })).toEqual({
      min: 0,
      max: 100,
    });
  });

  test('keeps the axis of a constant maximum score within the limit', () => {
    expect(getValueAxis(getLineExtent([100, 100], { upperLimit: 100 })).max).toBe(100);
  });
});
