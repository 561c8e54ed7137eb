import type { ColorName } from '@/theme/palette';

/** Evenly spaced values. Null is a gap. */
export type Series = readonly (number | null)[];

export interface ValueRange {
  min: number;
  max: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export interface IndexedLabel {
  index: number;
  label: string;
}

export interface PositionedLabel {
  /** 0 at the plot's left edge, 1 at its right edge. */
  xFraction: number;
  label: string;
}

/** `hours` reads the values as minutes and puts the grid lines on whole hours. */
export type AxisSteps = 'decimal' | 'hours';

export interface SeriesChartProps<Value> {
  values: readonly (Value | null)[];
  color: ColorName;
  /** The sentence that a screen reader speaks instead of the drawing. */
  summary: string;
  /** Ascending candidates; the chart shows as many as fit, always including the last. */
  xTicks: readonly IndexedLabel[];
  /** The bubble's text. The bubble snaps to the nearest recorded value, never to a gap. */
  formatPoint: (index: number, value: Value) => string;
  formatAxisValue?: (value: number) => string;
  /** Height of the plot without its labels. */
  height?: number;
}
