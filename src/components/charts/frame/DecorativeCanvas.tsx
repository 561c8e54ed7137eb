import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '../chart.types';
import { PlotLayer } from './PlotLayer';
import { useMeasuredSize } from './useMeasuredSize';

interface DecorativeCanvasProps {
  height: number;
  renderShapes: (size: Size) => ReactNode;
}

/** A full-width SVG surface that screen readers skip and touches pass through. */
export function DecorativeCanvas({ height, renderShapes }: DecorativeCanvasProps) {
  const [{ width }, viewProps] = useMeasuredSize();
  const size = { width, height };
  return (
    <View {...viewProps} aria-hidden className="pointer-events-none w-full" style={{ height }}>
      {width > 0 && <PlotLayer size={size}>{renderShapes(size)}</PlotLayer>}
    </View>
  );
}
