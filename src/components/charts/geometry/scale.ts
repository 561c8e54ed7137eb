import { clamp } from '@/domain/statistics';
import type { ValueRange } from '../chart.types';

/** Maps `min` to 0 and `max` to 1, clamping outside them. A zero-length range maps to 0.5. */
export function getFraction(value: number, { min, max }: ValueRange): number {
  return min === max ? 0.5 : clamp((value - min) / (max - min), 0, 1);
}

/** The filled fraction of a gauge. A missing value or a zero `max` fills nothing. */
export function getProgress(value: number | null, max: number): number {
  return value === null || max <= 0 ? 0 : getFraction(value, { min: 0, max });
}

/** Points of a line run from edge to edge. */
export function getPointFraction(index: number, pointCount: number): number {
  return getFraction(index, { min: 0, max: Math.max(pointCount - 1, 0) });
}

/** Bars are centered in equal slots. */
export function getSlotFraction(index: number, slotCount: number): number {
  return getFraction(index + 0.5, { min: 0, max: slotCount });
}
