import type { PositionedLabel, ValueRange } from '../chart.types';
import { getLabelBox, hasOverlap, type LabelBox } from './label-layout';

const TRACK_TO_BAND_RATIO = 2.5;
const OUTLIER_MARGIN_RATIO = 1.1;

/** A range centered on `band`, widened when `value` would fall off the track. */
export function getTrackRange(band: ValueRange, value: number | null): ValueRange {
  const center = (band.min + band.max) / 2;
  const radius = Math.max(
    (band.max - center) * TRACK_TO_BAND_RATIO,
    Math.abs((value ?? center) - center) * OUTLIER_MARGIN_RATIO,
  );
  return { min: center - radius, max: center + radius };
}

/** Labels each edge of a centered band, or both in one label when two would overlap. */
export function getBandLabelBoxes(
  edges: readonly PositionedLabel[],
  trackWidth: number,
  textScale: number,
): LabelBox[] {
  const boxes = edges.map((edge) => getLabelBox(edge, trackWidth, textScale));
  if (!hasOverlap(boxes)) return boxes;
  const label = [...new Set(edges.map((edge) => edge.label))].join('–');
  return [getLabelBox({ xFraction: 0.5, label }, trackWidth, textScale)];
}
