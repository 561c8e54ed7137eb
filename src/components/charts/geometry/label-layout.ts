import { clamp } from '@/domain/statistics';
import type { PositionedLabel } from '../chart.types';

export interface LabelBox {
  label: string;
  left: number;
  width: number;
  textAlign: 'left' | 'center' | 'right';
}

/** Metrics of the `footnote` text variant at 100% text size. */
const LABEL_FONT_SIZE = 13;
export const LABEL_LINE_HEIGHT = 18;

const MIN_LABEL_GAP = 6;
const MAX_INTERVAL_COUNT = 6;

/** Upper bounds of Inter's advance widths, in em. */
function getCharacterWidth(character: string): number {
  if (/[\s.,:iljI]/.test(character)) return 0.3;
  if (/[frt]/.test(character)) return 0.42;
  if (/[mwMW]/.test(character)) return 1;
  if (/[a-z\d]/.test(character)) return 0.65;
  return /[A-Z]/.test(character) ? 0.78 : 1;
}

function estimateLabelWidth(label: string, textScale: number): number {
  const emWidth = [...label].reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return Math.ceil(emWidth * LABEL_FONT_SIZE * textScale) + 1;
}

/** Centers a label on its position, or aligns it with the edge that it would overrun. */
export function getLabelBox(tick: PositionedLabel, axisWidth: number, textScale: number): LabelBox {
  const width = Math.min(estimateLabelWidth(tick.label, textScale), axisWidth);
  const centeredLeft = tick.xFraction * axisWidth - width / 2;
  const left = clamp(centeredLeft, 0, axisWidth - width);
  const edge = left > centeredLeft ? 'left' : 'right';
  return { label: tick.label, left, width, textAlign: left === centeredLeft ? 'center' : edge };
}

export function hasOverlap(boxes: readonly LabelBox[]): boolean {
  return boxes.some((box, index) => {
    const next = boxes[index + 1];
    return next !== undefined && box.left + box.width + MIN_LABEL_GAP > next.left;
  });
}

/** Keeps every nth tick, counted from the last, so that as many as possible fit. */
export function fitLabels(
  ticks: readonly PositionedLabel[],
  axisWidth: number,
  textScale: number,
): LabelBox[] {
  const lastIndex = ticks.length - 1;
  const getBoxes = (stride: number) =>
    ticks
      .filter((_, index) => (lastIndex - index) % stride === 0)
      .map((tick) => getLabelBox(tick, axisWidth, textScale));

  for (let count = Math.min(lastIndex, MAX_INTERVAL_COUNT); count > 0; count--) {
    const boxes = getBoxes(Math.floor(lastIndex / count));
    if (!hasOverlap(boxes)) return boxes;
  }
  return getBoxes(ticks.length);
}
