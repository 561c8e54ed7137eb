import { Rect } from 'react-native-svg';
import type { Size, ValueRange } from '../chart.types';
import { getFraction } from '../geometry/scale';

/** Keeps a baseline without variance visible. */
const MIN_BAND_HEIGHT = 2;

interface BandShapeProps {
  band: ValueRange;
  range: ValueRange;
  size: Size;
  fill: string;
}

export function BandShape({ band, range, size, fill }: BandShapeProps) {
  const top = (1 - getFraction(band.max, range)) * size.height;
  const bottom = (1 - getFraction(band.min, range)) * size.height;
  const height = Math.max(bottom - top, MIN_BAND_HEIGHT);
  const y = (top + bottom - height) / 2;
  return <Rect y={y} width={size.width} height={height} rx={4} fill={fill} fillOpacity={0.14} />;
}
