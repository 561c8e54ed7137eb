import type { PropsWithChildren } from 'react';
import Svg from 'react-native-svg';
import type { Size } from '../chart.types';

/** Room for the dots and strokes that are centered on the plot's edge. */
export const PLOT_MARGIN = 8;

/** An SVG surface in plot coordinates, stacked over its earlier siblings. */
export function PlotLayer({ size, children }: PropsWithChildren<{ size: Size }>) {
  const width = size.width + 2 * PLOT_MARGIN;
  const height = size.height + 2 * PLOT_MARGIN;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-PLOT_MARGIN} ${-PLOT_MARGIN} ${width} ${height}`}
      style={{ position: 'absolute', left: -PLOT_MARGIN, top: -PLOT_MARGIN }}
    >
      {children}
    </Svg>
  );
}
