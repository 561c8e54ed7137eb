import type { ReactNode } from 'react';
import type { SeriesChartProps, Size } from '../chart.types';
import { getPointFraction, getSlotFraction } from '../geometry/scale';
import { findNearestSample } from '../geometry/series';
import { ChartFrame } from './ChartFrame';

interface SeriesFrameProps<Value> extends SeriesChartProps<Value> {
  xLayout: 'points' | 'slots';
  /** Values of the grid lines, top to bottom. */
  gridValues: readonly number[];
  /** Vertical position of the selection dot, 0 at the top. */
  getYFraction: (value: Value) => number;
  renderPlot: (size: Size) => ReactNode;
}

/** A `ChartFrame` for indexed values: positions their ticks and selects the nearest one. */
export function SeriesFrame<Value>({
  values,
  color,
  xTicks,
  xLayout,
  gridValues,
  getYFraction,
  formatPoint,
  formatAxisValue = String,
  ...frameProps
}: SeriesFrameProps<Value>) {
  const count = values.length;
  const isEmpty = values.every((value) => value === null);
  const getXFraction = xLayout === 'points' ? getPointFraction : getSlotFraction;

  function getSelection(xFraction: number) {
    const targetIndex = xLayout === 'points' ? xFraction * (count - 1) : xFraction * count - 0.5;
    const sample = findNearestSample(values, targetIndex);
    if (!sample) return null;
    return {
      label: formatPoint(sample.index, sample.value),
      xFraction: getXFraction(sample.index, count),
      dot: { yFraction: getYFraction(sample.value), color },
    };
  }

  return (
    <ChartFrame
      {...frameProps}
      isEmpty={isEmpty}
      xTicks={xTicks.map(({ index, label }) => ({ xFraction: getXFraction(index, count), label }))}
      gridLabels={isEmpty ? [] : gridValues.map((value) => formatAxisValue(value))}
      getSelection={getSelection}
    />
  );
}
