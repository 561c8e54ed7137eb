import { DawnScene } from './DawnScene';
import { SunReflection } from './SunReflection';

const SUN = { cx: 204, cy: 220, r: 50 };
const HEARTBEAT_HORIZON = 'M0 240H60L74 206L92 272L107 226L116 240H320';

/** The mark: a sun rising behind a horizon that holds one heartbeat. */
export function SunriseIllustration() {
  return (
    <DawnScene sun={SUN} horizonPath={HEARTBEAT_HORIZON}>
      <SunReflection centerX={SUN.cx} />
    </DawnScene>
  );
}
