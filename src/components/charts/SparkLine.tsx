import { Path } from 'react-native-svg';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import type { Series, Size, ValueRange } from './chart.types';
import { BandShape } from './frame/BandShape';
import { DecorativeCanvas } from './frame/DecorativeCanvas';
import { buildDotsPath, buildLinePath } from './geometry/paths';
import { getPolylines } from './geometry/series';
import { getLineExtent } from './geometry/value-axis';

interface SparkLineProps {
  values: Series;
  color: ColorName;
  band?: ValueRange | null;
  height?: number;
}

/** A line without axes, with a dot on its latest recorded value. */
export function SparkLine({ values, color, band, height = 30 }: SparkLineProps) {
  const palette = usePalette();
  const range = getLineExtent(values, { band });

  function renderShapes(size: Size) {
    if (range === null) return null;
    const polylines = getPolylines(values, range, size);
    const isolatedPoints = polylines.filter((points) => points.length === 1).flat();
    const dotsPath =
      buildDotsPath(isolatedPoints, 2) + buildDotsPath(polylines.flat().slice(-1), 4);
    return (
      <>
        {band && <BandShape band={band} range={range} size={size} fill={palette.muted} />}
        <Path
          d={buildLinePath(polylines)}
          fill="none"
          stroke={palette[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={dotsPath} fill={palette[color]} />
      </>
    );
  }

  return <DecorativeCanvas height={height} renderShapes={renderShapes} />;
}
