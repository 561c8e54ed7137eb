import { Circle, G, Path } from 'react-native-svg';
import { buildArcPath } from '@/components/charts/geometry/paths';
import { ART_COLORS, DawnScene } from './DawnScene';

const SUN = { cx: 160, cy: 204, r: 50 };
const GAUGE_RADIUS = 104;
const EQUATION_Y = 281;

const PARTS = [
  { color: ART_COLORS.teal, startDegrees: -112, sweepDegrees: 62, termX: 46 },
  { color: ART_COLORS.rose, startDegrees: -38, sweepDegrees: 36, termX: 118 },
  { color: ART_COLORS.periwinkle, startDegrees: 10, sweepDegrees: 48, termX: 190 },
];

function buildGaugePath(startDegrees: number, sweepDegrees: number): string {
  return buildArcPath({ x: SUN.cx, y: SUN.cy }, GAUGE_RADIUS, startDegrees, sweepDegrees);
}

/** A gauge of three parts around the sun, and the same parts written as a sum. */
export function ScoreIllustration() {
  const gauge = (
    <G strokeWidth={18}>
      <Path
        d={buildGaugePath(-115, 230)}
        stroke={ART_COLORS.line}
        strokeWidth={28}
        strokeOpacity={0.13}
      />
      {PARTS.map(({ color, startDegrees, sweepDegrees }) => (
        <Path key={color} d={buildGaugePath(startDegrees, sweepDegrees)} stroke={color} />
      ))}
    </G>
  );
  const plusSigns = [94, 166].map((x) => `M${x - 6} ${EQUATION_Y}h12m-6 -6v12`).join('');
  const equalsSign = `M233 ${EQUATION_Y - 3.5}h12m-12 7h12`;

  return (
    <DawnScene sun={SUN} backdrop={gauge}>
      {PARTS.map(({ color, termX }) => (
        <Path key={color} d={`M${termX} ${EQUATION_Y}h24`} stroke={color} strokeWidth={16} />
      ))}
      <Path d={plusSigns + equalsSign} stroke={ART_COLORS.line} strokeWidth={2.5} />
      <Circle cx={270} cy={EQUATION_Y} r={13} fill={ART_COLORS.sunEdge} />
    </DawnScene>
  );
}
