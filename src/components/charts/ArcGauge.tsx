import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import { CircularTrack, type CircularValueProps } from './frame/CircularTrack';

const SKY_TRACK_COLOR = 'rgba(255, 255, 255, 0.2)';

interface ArcGaugeProps extends CircularValueProps {
  /** `onSky` is white on a translucent track, in both themes. */
  color: ColorName | 'onSky';
}

/** A three-quarter arc, open at the bottom, around its children. */
export function ArcGauge({ color, size = 200, ...valueProps }: ArcGaugeProps) {
  const palette = usePalette();
  return (
    <CircularTrack
      {...valueProps}
      size={size}
      startDegrees={-135}
      sweepDegrees={270}
      stroke={color === 'onSky' ? palette.onAccent : palette[color]}
      trackStroke={color === 'onSky' ? SKY_TRACK_COLOR : palette.raised}
    />
  );
}
