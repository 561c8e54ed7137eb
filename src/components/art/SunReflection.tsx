import { Path } from 'react-native-svg';
import { ART_COLORS } from './DawnScene';

const RIPPLES = [
  { y: 256, width: 72, opacity: 0.5 },
  { y: 269, width: 48, opacity: 0.3 },
  { y: 282, width: 24, opacity: 0.16 },
];

export function SunReflection({ centerX }: { centerX: number }) {
  return RIPPLES.map(({ y, width, opacity }) => (
    <Path
      key={y}
      d={`M${centerX - width / 2} ${y}h${width}`}
      stroke={ART_COLORS.sunEdge}
      strokeWidth={3.5}
      strokeOpacity={opacity}
    />
  ));
}
