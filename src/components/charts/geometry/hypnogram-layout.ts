import { MINUTE_MS, type Instant } from '@/domain/dates';
import type { SleepLevel, SleepSegment } from '@/domain/records';
import { clamp } from '@/domain/statistics';
import type { Point, Rectangle, Size, ValueRange } from '../chart.types';
import { getFraction, getSlotFraction } from './scale';

const STAGED_LANES: SleepLevel[] = ['wake', 'rem', 'light', 'deep'];
const UNSTAGED_LANES: SleepLevel[] = ['wake', 'restless', 'asleep'];
const MIXED_LANES: SleepLevel[] = ['wake', 'restless', 'asleep', 'rem', 'light', 'deep'];

const LANE_FILL_RATIO = 0.7;
const MIN_BLOCK_WIDTH = 1.5;
const MAX_CONNECTED_GAP_MS = MINUTE_MS;
const TICK_ROUNDING_MS = 30 * MINUTE_MS;

export function getSegmentEnd(segment: SleepSegment): Instant {
  return segment.start + segment.seconds * 1000;
}

/** Lanes from top to bottom. A mixed night adds only the unstaged lanes that it uses. */
export function getLanes(segments: readonly SleepSegment[]): SleepLevel[] {
  const levels = segments.map((segment) => segment.level);
  if (levels.every((level) => UNSTAGED_LANES.includes(level))) return UNSTAGED_LANES;
  return MIXED_LANES.filter((level) => STAGED_LANES.includes(level) || levels.includes(level));
}

/** Returns a block per segment and a connector between adjacent segments, but not across a gap. */
export function getHypnogramLayout(
  segments: readonly SleepSegment[],
  timeRange: ValueRange,
  size: Size,
) {
  const lanes = getLanes(segments);
  const height = (size.height / lanes.length) * LANE_FILL_RATIO;
  const getX = (instant: Instant) => getFraction(instant, timeRange) * size.width;
  const getY = (level: SleepLevel) =>
    getSlotFraction(lanes.indexOf(level), lanes.length) * size.height;

  const blocks = segments.map((segment): Rectangle & { level: SleepLevel } => {
    const width = Math.max(getX(getSegmentEnd(segment)) - getX(segment.start), MIN_BLOCK_WIDTH);
    const x = clamp(getX(segment.start), 0, size.width - width);
    return { level: segment.level, x, y: getY(segment.level) - height / 2, width, height };
  });

  const connectors = segments.flatMap((segment, index): Point[][] => {
    const next = segments[index + 1];
    if (!next || next.start - getSegmentEnd(segment) > MAX_CONNECTED_GAP_MS) return [];
    return [[segment, next].map(({ level }) => ({ x: getX(next.start), y: getY(level) }))];
  });

  return { blocks, connectors };
}

/** Both ends of the night, and its quarters rounded to the half hour. */
export function getTimeTicks({ min, max }: ValueRange): Instant[] {
  const quarters = [0.25, 0.5, 0.75]
    .map((fraction) => min + (max - min) * fraction)
    .map((instant) => Math.round(instant / TICK_ROUNDING_MS) * TICK_ROUNDING_MS)
    .filter((instant) => instant > min && instant < max);
  return [...new Set([min, ...quarters, max])];
}
