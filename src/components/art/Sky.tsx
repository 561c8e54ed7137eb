import { useId } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { getSkyColors, SKY_PANEL_COLOR } from './sky-colors';

/**
 * Fills its parent, which clips the corners. White text has 4.5:1 contrast on the upper three
 * quarters; over the glow below them it belongs in a `SkyPanel`.
 */
export function Sky({ hour }: { hour: number }) {
  const colors = getSkyColors(hour);
  const skyId = useId();
  const glowId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.zenith} />
            <Stop offset={0.85} stopColor={colors.horizon} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0.1} stopColor={colors.glowCenter} />
            <Stop offset={0.5} stopColor={colors.glowEdge} stopOpacity={0.85} />
            <Stop offset={0.78} stopColor={colors.glowEdge} stopOpacity={0.25} />
            <Stop offset={1} stopColor={colors.glowEdge} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${skyId})`} />
        <Ellipse cx={50} cy={104} rx={105} ry={37} fill={`url(#${glowId})`} />
      </Svg>
    </View>
  );
}

/** The translucent inset that holds text over the sky's glow. */
export function SkyPanel({ style, ...viewProps }: ViewProps) {
  return (
    <View
      {...viewProps}
      style={[{ backgroundColor: SKY_PANEL_COLOR, borderRadius: 18, padding: 14 }, style]}
    />
  );
}
