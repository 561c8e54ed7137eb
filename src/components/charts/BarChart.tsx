import { Line } from 'react-native-svg';
import { getExtent } from '@/domain/statistics';
import { usePalette } from '@/theme/PaletteProvider';
import type { AxisSteps, SeriesChartProps, Size } from './chart.types';
import { PlotLayer } from './frame/PlotLayer';
import { SeriesFrame } from './frame/SeriesFrame';
import { BarMarks } from './frame/SeriesMarks';
import { getBars } from './geometry/bars';
import { getFraction } from './geometry/scale';
import { getValueAxis } from './geometry/value-axis';

interface BarChartProps extends SeriesChartProps<number> {
  /** Drawn as a dashed line. */
  goal?: number | null;
  highlightedIndex?: number;
  axisSteps?: AxisSteps;
}

export function BarChart({ goal, highlightedIndex, axisSteps, ...frameProps }: BarChartProps) {
  const { values, color } = frameProps;
  const palette = usePalette();
  const axis = getValueAxis(getExtent([0, goal, ...values]), axisSteps);
  const getYFraction = (value: number) => 1 - getFraction(value, axis);

  function renderPlot(size: Size) {
    const bars = getBars(values, axis.max, size);
    const goalY = typeof goal === 'number' ? getYFraction(goal) * size.height : null;
    return (
      <>
        <BarMarks
          bars={bars}
          highlightedIndex={highlightedIndex}
          size={size}
          fill={palette[color]}
        />
        {goalY !== null && (
          <PlotLayer size={size}>
            <Line
              x2={size.width}
              y1={goalY}
              y2={goalY}
              stroke={palette.muted}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
          </PlotLayer>
        )}
      </>
    );
  }

  return (
    <SeriesFrame
      {...frameProps}
      xLayout="slots"
      gridValues={[...axis.ticks].reverse()}
      getYFraction={getYFraction}
      renderPlot={renderPlot}
    />
  );
}
