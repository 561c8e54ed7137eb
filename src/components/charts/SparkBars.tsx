import { getExtent } from '@/domain/statistics';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import type { Series } from './chart.types';
import { BarShapes } from './frame/BarShapes';
import { DecorativeCanvas } from './frame/DecorativeCanvas';
import { getBars } from './geometry/bars';

interface SparkBarsProps {
  values: Series;
  color: ColorName;
  height?: number;
}

/** Bars without axes, with the last one highlighted. */
export function SparkBars({ values, color, height = 30 }: SparkBarsProps) {
  const fill = usePalette()[color];
  const max = getExtent(values)?.max ?? 0;
  return (
    <DecorativeCanvas
      height={height}
      renderShapes={(size) => (
        <BarShapes
          bars={getBars(values, max, size)}
          highlightedIndex={values.length - 1}
          fill={fill}
          radius={3}
          dimmedOpacity={0.35}
        />
      )}
    />
  );
}
