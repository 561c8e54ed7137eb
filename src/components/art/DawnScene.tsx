import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { DAWN } from './sky-colors';

/** The illustrations keep their colors in both themes. */
export const ART_COLORS = {
  line: '#ffffff',
  ground: '#141636',
  screen: '#1f2360',
  sunCenter: '#fff4cf',
  sunEdge: '#ffcb85',
  teal: '#5eead4',
  rose: '#fb8fa0',
  periwinkle: '#b4baff',
};

// prettier-ignore
const STARS = [
  [22, 30, 0.9], [48, 74, 0.7], [63, 20, 1.3], [96, 48, 0.8], [124, 16, 0.7], [149, 38, 1.1],
  [183, 14, 0.8], [206, 42, 0.7], [232, 22, 1.2], [258, 58, 0.9], [281, 18, 0.7], [299, 46, 1.3],
  [287, 96, 0.9], [18, 106, 1.1], [36, 142, 0.7], [305, 134, 0.7], [74, 92, 0.6],
] as const;

interface DawnSceneProps extends PropsWithChildren {
  sun: { cx: number; cy: number; r: number };
  /** Path from the left edge to the right edge. */
  horizonPath?: string;
  /** Shapes between the sun and the ground. `children` are drawn over the ground. */
  backdrop?: ReactNode;
}

/** The sky, sun and ground that the illustrations share, on a square of 320 units. */
export function DawnScene({ sun, horizonPath = 'M0 240H320', backdrop, children }: DawnSceneProps) {
  const id = useId();
  return (
    <View aria-hidden className="aspect-square w-full overflow-hidden rounded-[24px]">
      <Svg width="100%" height="100%" viewBox="0 0 320 320">
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={DAWN.zenith} />
            <Stop offset={0.8} stopColor={DAWN.horizon} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0.2} stopColor={DAWN.glowCenter} stopOpacity={0.95} />
            <Stop offset={0.5} stopColor={DAWN.glowEdge} stopOpacity={0.5} />
            <Stop offset={0.78} stopColor={DAWN.glowEdge} stopOpacity={0.14} />
            <Stop offset={1} stopColor={DAWN.glowEdge} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}sun`}>
            <Stop offset={0.1} stopColor={ART_COLORS.sunCenter} />
            <Stop offset={1} stopColor={ART_COLORS.sunEdge} />
          </RadialGradient>
        </Defs>
        <Rect width={320} height={320} fill={`url(#${id}sky)`} />
        {STARS.map(([cx, cy, radius]) => (
          <Circle
            key={cx}
            cx={cx}
            cy={cy}
            r={radius}
            fill={ART_COLORS.line}
            opacity={radius * 0.7}
          />
        ))}
        <Circle {...sun} r={180} fill={`url(#${id}glow)`} />
        <Circle {...sun} fill={`url(#${id}sun)`} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {backdrop}
          <Path d={`${horizonPath}V320H0Z`} fill={ART_COLORS.ground} />
          <Path d={horizonPath} stroke={ART_COLORS.line} strokeWidth={3.5} />
          {children}
        </G>
      </Svg>
    </View>
  );
}
