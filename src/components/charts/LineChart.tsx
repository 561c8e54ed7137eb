import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { usePalette } from '@/theme/PaletteProvider';
import type {
  AxisSteps,
  IndexedLabel,
  Series,
  SeriesChartProps,
  Size,
  ValueRange,
} from './chart.types';
import { BandShape } from './frame/BandShape';
import { LeadingRegion } from './frame/LeadingRegion';
import { PlotLayer } from './frame/PlotLayer';
import { SeriesFrame } from './frame/SeriesFrame';
import { LineMarks } from './frame/SeriesMarks';
import { buildAreaPath, buildDotsPath } from './geometry/paths';
import { getFraction, getPointFraction } from './geometry/scale';
import { getPolylines } from './geometry/series';
import { getLineExtent, getValueAxis } from './geometry/value-axis';

const MAX_SPARSE_POINT_COUNT = 14;
const DIMMED_OPACITY = 0.3;

interface LineChartProps extends SeriesChartProps<number> {
  /** An average of `values`, drawn over them while they are dimmed. */
  smoothedValues?: Series | null;
  /** The usual range, shaded behind the line. */
  band?: ValueRange | null;
  /** Shades the plot up to `index`, and marks that position with a dashed line and `label`. */
  marker?: IndexedLabel | null;
  showArea?: boolean;
  /** Defaults to true for a sparse series. A point between two gaps always has a dot. */
  showDots?: boolean;
  startsAtZero?: boolean;
  /** The highest possible value, such as 100 for a score. The band does not extend the axis past it. */
  upperLimit?: number;
  axisSteps?: AxisSteps;
}

export function LineChart({
  values,
  smoothedValues,
  color,
  band,
  marker,
  showArea,
  showDots = values.filter((value) => value !== null).length <= MAX_SPARSE_POINT_COUNT,
  startsAtZero,
  upperLimit,
  axisSteps,
  ...frameProps
}: LineChartProps) {
  const stroke = usePalette()[color];
  const extent = getLineExtent(values, { band, startsAtZero, upperLimit });
  const axis = getValueAxis(extent, axisSteps);
  const opacity = smoothedValues ? DIMMED_OPACITY : 1;

  function renderPlot(size: Size) {
    const polylines = getPolylines(values, axis, size);
    const dots = polylines.filter((points) => showDots || points.length === 1).flat();
    return (
      <>
        {marker && (
          <LeadingRegion
            xFraction={getPointFraction(marker.index, values.length)}
            label={marker.label}
            size={size}
          />
        )}
        <PlotLayer size={size}>
          {band && <BandShape band={band} range={axis} size={size} fill={stroke} />}
          {showArea && (
            <Path d={buildAreaPath(polylines, size.height)} fill={stroke} fillOpacity={0.2} />
          )}
          <Path d={buildDotsPath(dots, showDots ? 3.5 : 2)} fill={stroke} opacity={opacity} />
        </PlotLayer>
        <View className="absolute inset-0" style={{ opacity }}>
          <LineMarks
            values={values}
            range={axis}
            polylines={polylines}
            size={size}
            stroke={stroke}
          />
        </View>
        {smoothedValues && (
          <LineMarks
            values={smoothedValues}
            range={axis}
            polylines={getPolylines(smoothedValues, axis, size)}
            size={size}
            stroke={stroke}
          />
        )}
      </>
    );
  }

  return (
    <SeriesFrame
      {...frameProps}
      values={values}
      color={color}
      xLayout="points"
      gridValues={[...axis.ticks].reverse()}
      getYFraction={(value) => 1 - getFraction(value, axis)}
      renderPlot={renderPlot}
    />
  );
}
