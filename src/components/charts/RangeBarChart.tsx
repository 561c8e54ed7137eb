import { getExtent } from '@/domain/statistics';
import { usePalette } from '@/theme/PaletteProvider';
import type { SeriesChartProps, Size } from './chart.types';
import { BarShapes } from './frame/BarShapes';
import { PlotLayer } from './frame/PlotLayer';
import { SeriesFrame } from './frame/SeriesFrame';
import { getBarColumn, MIN_BAR_HEIGHT } from './geometry/bars';
import { getFraction } from './geometry/scale';
import { getValueAxis } from './geometry/value-axis';

/** Minutes after a whole hour that all bars share, such as noon. They do not wrap at midnight. */
interface MinuteSpan {
  start: number;
  end: number;
}

interface RangeBarChartProps extends SeriesChartProps<MinuteSpan> {
  formatAxisValue: (minutes: number) => string;
  highlightedIndex?: number;
}

/** Floating bars with time running downward. */
export function RangeBarChart({ highlightedIndex, ...frameProps }: RangeBarChartProps) {
  const { values, color } = frameProps;
  const fill = usePalette()[color];
  const axis = getValueAxis(getExtent(values.flatMap((span) => [span?.start, span?.end])), 'hours');

  function renderPlot(size: Size) {
    const bars = values.map((span, index) => {
      if (span === null) return null;
      const y = getFraction(span.start, axis) * size.height;
      const height = Math.max(getFraction(span.end, axis) * size.height - y, MIN_BAR_HEIGHT);
      return { ...getBarColumn(index, values.length, size.width), y, height };
    });
    return (
      <PlotLayer size={size}>
        <BarShapes bars={bars} highlightedIndex={highlightedIndex} fill={fill} radius={Infinity} />
      </PlotLayer>
    );
  }

  return (
    <SeriesFrame
      {...frameProps}
      xLayout="slots"
      gridValues={axis.ticks}
      getYFraction={(span) => getFraction(span.start, axis)}
      renderPlot={renderPlot}
    />
  );
}
