import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import { getProgress } from './geometry/scale';

interface ContributionBarProps {
  segments: readonly { value: number; color: ColorName }[];
  /** The value of a full bar. */
  max: number;
  summary: string;
}

/** The parts of a score, end to end on one track. */
export function ContributionBar({ segments, max, summary }: ContributionBarProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className="h-[16px] flex-row gap-[2px] overflow-hidden rounded-full bg-default"
    >
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }, index) => (
          <View
            key={index}
            className="min-w-[4px] shrink rounded-full"
            style={{ width: `${getProgress(value, max) * 100}%`, backgroundColor: palette[color] }}
          />
        ))}
    </View>
  );
}
