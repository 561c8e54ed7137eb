import {
  getHypnogramLayout,
  getLanes,
  getTimeTicks,
} from '@/components/charts/geometry/hypnogram-layout';
import { MINUTE_MS } from '@/domain/dates';

const createSegment = (level, startMin = 0, durationMin = 10) => ({
  level,
  start: startMin * MINUTE_MS,
  seconds: durationMin * 60,
});

const getLayout = (segments) =>
  getHypnogramLayout(segments, { min: 0, max: 100 * MINUTE_MS }, { width: 100, height: 80 });

test.each([
  ['a staged night', ['light'], ['wake', 'rem', 'light', 'deep']],
  ['an unstaged night', ['asleep', 'wake'], ['wake', 'restless', 'asleep']],
  ['a mixed night', ['deep', 'asleep'], ['wake', 'asleep', 'rem', 'light', 'deep']],
])('getLanes lists the lanes of %s', (_, levels, expected) => {
  expect(getLanes(levels.map((level) => createSegment(level)))).toEqual(expected);
});

describe('getHypnogramLayout', () => {
  test('connects the lanes of adjacent segments', () => {
    const { connectors } = getLayout([createSegment('wake'), createSegment('deep', 10)]);
    expect(connectors).toEqual([
      [
        { x: 10, y: 10 },
        { x: 10, y: 70 },
      ],
    ]);
  });

  test('leaves the gap of a split night unconnected', () => {
    expect(getLayout([createSegment('wake'), createSegment('deep', 60)]).connectors).toEqual([]);
  });

  test('keeps a 30-second final segment visible inside the plot', () => {
    expect(getLayout([createSegment('wake', 99.5, 0.5)]).blocks).toMatchObject([
      { x: 98.5, width: 1.5 },
    ]);
  });
});

test.each([
  [8, 488, [8, 120, 240, 360, 488]],
  [5, 25, [5, 25]],
])('getTimeTicks from minute %d to %d is %j', (startMin, endMin, expected) => {
  const ticks = getTimeTicks({ min: startMin * MINUTE_MS, max: endMin * MINUTE_MS });
  expect(ticks.map((tick) => tick / MINUTE_MS)).toEqual(expected);
});
