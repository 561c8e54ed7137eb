import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { buildArcPath } from '../geometry/paths';
import { getProgress } from '../geometry/scale';

export interface CircularValueProps extends PropsWithChildren {
  /** Null draws the track alone. */
  value: number | null;
  max: number;
  size?: number;
  thickness?: number;
  /** When set, a screen reader speaks it instead of the children. */
  summary?: string;
}

interface CircularTrackProps extends CircularValueProps {
  size: number;
  startDegrees: number;
  sweepDegrees: number;
  stroke: string;
  trackStroke: string;
}

export function CircularTrack({
  value,
  max,
  size,
  thickness = Math.round(4 + size / 16),
  summary,
  startDegrees,
  sweepDegrees,
  stroke,
  trackStroke,
  children,
}: CircularTrackProps) {
  const progress = getProgress(value, max);
  const center = { x: size / 2, y: size / 2 };
  const buildPath = (fraction: number) =>
    buildArcPath(center, (size - thickness) / 2, startDegrees, sweepDegrees * fraction);

  return (
    <View
      accessible={summary !== undefined}
      role={summary === undefined ? undefined : 'img'}
      aria-label={summary}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={thickness} strokeLinecap="round">
          <Path d={buildPath(1)} stroke={trackStroke} />
          {progress > 0 && <Path d={buildPath(progress)} stroke={stroke} />}
        </G>
      </Svg>
      <View className="flex-1 items-center justify-center" style={{ paddingHorizontal: thickness }}>
        {children}
      </View>
    </View>
  );
}
