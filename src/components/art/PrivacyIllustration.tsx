import { Circle, Path, Rect } from 'react-native-svg';
import { ART_COLORS, DawnScene } from './DawnScene';

const SUN = { cx: 226, cy: 218, r: 50 };

/** A phone in front of the sunrise, with a padlock over the heartbeat that it holds. */
export function PrivacyIllustration() {
  return (
    <DawnScene sun={SUN}>
      <Phone />
      <Padlock />
      <Path
        d="M104 240H134L145 214L159 262L171 229L178 240H216"
        stroke={ART_COLORS.line}
        strokeWidth={3.5}
      />
    </DawnScene>
  );
}

function Phone() {
  return (
    <>
      <Rect
        x={104}
        y={68}
        width={112}
        height={218}
        rx={24}
        fill={ART_COLORS.screen}
        stroke={ART_COLORS.line}
        strokeWidth={3.5}
      />
      <Path d="M149 83h22" stroke={ART_COLORS.line} strokeWidth={6} />
      <Path d="M128 194h18" stroke={ART_COLORS.teal} strokeWidth={7} />
      <Path d="M156 194h10" stroke={ART_COLORS.rose} strokeWidth={7} />
      <Path d="M176 194h16" stroke={ART_COLORS.periwinkle} strokeWidth={7} />
    </>
  );
}

function Padlock() {
  return (
    <>
      <Path d="M146 138v-12a14 14 0 0 1 28 0v12" stroke={ART_COLORS.sunCenter} strokeWidth={6} />
      <Rect x={135} y={135} width={50} height={40} rx={11} fill={ART_COLORS.sunEdge} />
      <Circle cx={160} cy={151} r={5} fill={ART_COLORS.screen} />
      <Path d="M160 153v9" stroke={ART_COLORS.screen} strokeWidth={4} />
    </>
  );
}
