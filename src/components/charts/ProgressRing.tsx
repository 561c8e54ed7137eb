import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import { CircularTrack, type CircularValueProps } from './frame/CircularTrack';

interface ProgressRingProps extends CircularValueProps {
  color: ColorName;
}

/** A full ring that fills clockwise from the top, around its children. */
export function ProgressRing({ color, size = 84, ...valueProps }: ProgressRingProps) {
  const palette = usePalette();
  return (
    <CircularTrack
      {...valueProps}
      size={size}
      startDegrees={0}
      sweepDegrees={360}
      stroke={palette[color]}
      trackStroke={palette.raised}
    />
  );
}
