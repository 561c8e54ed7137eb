import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line } from 'react-native-svg';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import type { Size } from '../chart.types';
import { getProgress } from '../geometry/scale';
import { PlotLayer } from './PlotLayer';
import { useScrubGesture } from './useScrubGesture';
import { ValueBubble } from './ValueBubble';

export interface ChartSelection {
  label: string;
  xFraction: number;
  /** `yFraction` is 0 at the top of the plot. Omitted where the pointer is over a gap. */
  dot?: { yFraction: number; color: ColorName };
}

interface TouchLayerProps {
  size: Size;
  /** The span of the whole chart, axis labels included, in plot coordinates. */
  bubbleBounds: { left: number; width: number };
  getSelection: (xFraction: number) => ChartSelection | null;
}

/** The bubble's lower edge rests at this y, and rises to stay clear of a higher dot. */
const BUBBLE_RESTING_Y = 22;
const DOT_CLEARANCE = 9;

export function TouchLayer({ getSelection, ...layout }: TouchLayerProps) {
  const { gesture, pointerX } = useScrubGesture();
  const selection =
    pointerX === null ? null : getSelection(getProgress(pointerX, layout.size.width));

  return (
    <>
      {selection && <SelectionMarks selection={selection} {...layout} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}

type SelectionMarksProps = Omit<TouchLayerProps, 'getSelection'> & { selection: ChartSelection };

function SelectionMarks({ selection, size, bubbleBounds }: SelectionMarksProps) {
  const palette = usePalette();
  const { label, xFraction, dot } = selection;
  const x = xFraction * size.width;
  const y = (dot?.yFraction ?? 1) * size.height;
  const bubbleY = Math.min(BUBBLE_RESTING_Y, y - DOT_CLEARANCE);

  return (
    <View className="pointer-events-none absolute inset-0">
      <PlotLayer size={size}>
        <Line
          x1={x}
          x2={x}
          y1={bubbleY}
          y2={size.height}
          stroke={palette.muted}
          strokeDasharray="2 3"
        />
        {dot && (
          <Circle
            cx={x}
            cy={y}
            r={5.5}
            fill={palette[dot.color]}
            stroke={palette.surface}
            strokeWidth={2.5}
          />
        )}
      </PlotLayer>
      <ValueBubble label={label} centerX={x} bottom={size.height - bubbleY} bounds={bubbleBounds} />
    </View>
  );
}
