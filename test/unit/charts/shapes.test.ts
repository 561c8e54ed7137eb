import { getBars, MIN_BAR_HEIGHT } from '@/components/charts/geometry/bars';
import { getTrackRange } from '@/components/charts/geometry/baseline-layout';
import { buildArcPath, buildAreaPath, buildLinePath } from '@/components/charts/geometry/paths';
import { getProgress } from '@/components/charts/geometry/scale';

const POLYLINES = [
  [0, 1],
  [3, 4],
].map((positions) => positions.map((x) => ({ x, y: 2 })));

test('buildLinePath starts a new subpath after a gap', () => {
  expect(buildLinePath(POLYLINES)).toBe('M0 2L1 2M3 2L4 2');
});

test('buildAreaPath leaves a gap unfilled', () => {
  expect(buildAreaPath(POLYLINES, 9)).toBe('M0 9L0 2L1 2L1 9M3 9L3 2L4 2L4 9');
});

test('buildArcPath draws a full circle through its opposite point', () => {
  expect(buildArcPath({ x: 5, y: 5 }, 5, 0, 360)).toBe('M5 0A5 5 0 0 1 5 10A5 5 0 0 1 5 0');
});

test('getBars distinguishes a recorded zero from a gap', () => {
  const bars = getBars([5, 0, null], 10, { width: 90, height: 100 });
  expect(bars.map((bar) => bar && bar.height)).toEqual([50, MIN_BAR_HEIGHT, null]);
});

test('getTrackRange widens to contain an outlier', () => {
  expect(getTrackRange({ min: 54, max: 58 }, 90).max).toBeGreaterThan(90);
});

test.each([
  [3, 4, 0.75],
  [9, 4, 1],
  [-1, 4, 0],
  [null, 4, 0],
  [0, 0, 0],
])('getProgress of %s out of %d is %d', (value, max, expected) => {
  expect(getProgress(value, max)).toBe(expected);
});
