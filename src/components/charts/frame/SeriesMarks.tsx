import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { Path } from 'react-native-svg';
import type { Point, Rectangle, Series, Size, ValueRange } from '../chart.types';
import { getBarColumn } from '../geometry/bars';
import { buildLinePath } from '../geometry/paths';
import { getFraction } from '../geometry/scale';
import { BarShapes, DIMMED_BAR_OPACITY } from './BarShapes';
import { PLOT_MARGIN, PlotLayer } from './PlotLayer';

/** gifted-charts mounts several views per value, so a longer series is drawn as an SVG path. */
const MAX_GIFTED_VALUE_COUNT = 31;

/** gifted-charts draws a line this far above its nominal position, on every platform. */
const GIFTED_LINE_OFFSET = 1;

const BAR_RADIUS = 6;

/** `ChartFrame` supplies the axes and the interaction. */
const PLOT_ONLY_PROPS = {
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  endSpacing: 0,
  noOfSections: 1,
  disableScroll: true,
  isAnimated: false,
  // Without a zero duration, the library runs its animation timers even when nothing animates.
  animationDuration: 0,
};

interface LineMarksProps {
  values: Series;
  range: ValueRange;
  polylines: Point[][];
  size: Size;
  stroke: string;
}

export function LineMarks({ values, range, polylines, size, stroke }: LineMarksProps) {
  if (polylines.every((points) => points.length === 1)) return null;

  if (values.length > MAX_GIFTED_VALUE_COUNT) {
    return (
      <PlotLayer size={size}>
        <Path
          d={buildLinePath(polylines)}
          fill="none"
          stroke={stroke}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </PlotLayer>
    );
  }

  // The library clips at its bounds, so its plot includes the margin on all sides.
  const data = values.map((value) => ({
    value: value === null ? undefined : getFraction(value, range) * size.height + PLOT_MARGIN,
  }));
  const width = size.width + 2 * PLOT_MARGIN;
  const height = size.height + 2 * PLOT_MARGIN;
  return (
    <View
      className="absolute"
      style={{ top: GIFTED_LINE_OFFSET - PLOT_MARGIN, left: -PLOT_MARGIN, width }}
    >
      <LineChart
        {...PLOT_ONLY_PROPS}
        data={data}
        width={width}
        height={height}
        maxValue={height}
        initialSpacing={PLOT_MARGIN}
        spacing={size.width / (values.length - 1)}
        color={stroke}
        thickness={2.25}
        strokeLinecap="round"
        hideDataPoints
        interpolateMissingValues={false}
        extrapolateMissingValues={false}
      />
    </View>
  );
}

interface BarMarksProps {
  bars: readonly (Rectangle | null)[];
  highlightedIndex?: number;
  size: Size;
  fill: string;
}

export function BarMarks({ bars, highlightedIndex, size, fill }: BarMarksProps) {
  if (bars.length > MAX_GIFTED_VALUE_COUNT) {
    return (
      <PlotLayer size={size}>
        <BarShapes
          bars={bars}
          highlightedIndex={highlightedIndex}
          fill={fill}
          radius={BAR_RADIUS}
        />
      </PlotLayer>
    );
  }

  const firstColumn = getBarColumn(0, bars.length, size.width);
  const data = bars.map((bar, index) => {
    const isDimmed = highlightedIndex !== undefined && index !== highlightedIndex;
    return { value: bar?.height ?? 0, barStyle: { opacity: isDimmed ? DIMMED_BAR_OPACITY : 1 } };
  });
  // `initialSpacing` pads the parent of an absolute view, which Yoga and CSS position differently.
  return (
    <View className="absolute right-0" style={{ left: firstColumn.x }}>
      <BarChart
        {...PLOT_ONLY_PROPS}
        data={data}
        width={size.width - firstColumn.x}
        height={size.height}
        maxValue={size.height}
        minHeight={0}
        initialSpacing={0}
        spacing={2 * firstColumn.x}
        barWidth={firstColumn.width}
        barBorderRadius={Math.min(BAR_RADIUS, firstColumn.width / 2)}
        frontColor={fill}
        // Without a `pointerConfig`, the bars are wrapped in a focusable Pressable.
        pointerConfig={{}}
      />
    </View>
  );
}
