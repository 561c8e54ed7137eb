import type { Rectangle, Series, Size } from '../chart.types';
import { getProgress, getSlotFraction } from './scale';

const SLOT_FILL_RATIO = 0.68;
const MAX_BAR_WIDTH = 20;

/** A recorded zero keeps this height, which distinguishes it from a gap. */
export const MIN_BAR_HEIGHT = 2;

/** The left edge and width of the bar at `index`. */
export function getBarColumn(index: number, barCount: number, plotWidth: number) {
  const width = Math.min((plotWidth / barCount) * SLOT_FILL_RATIO, MAX_BAR_WIDTH);
  return { x: getSlotFraction(index, barCount) * plotWidth - width / 2, width };
}

/** Returns one bar per value, rising from the bottom of the plot, and null for a gap. */
export function getBars(values: Series, max: number, size: Size): (Rectangle | null)[] {
  return values.map((value, index) => {
    if (value === null) return null;
    const height = Math.max(getProgress(value, max) * size.height, MIN_BAR_HEIGHT);
    return { ...getBarColumn(index, values.length, size.width), y: size.height - height, height };
  });
}
