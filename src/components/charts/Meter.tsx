import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import { getProgress } from './geometry/scale';

interface MeterProps {
  label: string;
  valueText: string;
  /** Muted text after `valueText`, such as a percentage. */
  detail?: string;
  value: number | null;
  max: number;
  color: ColorName;
}

export function Meter({ label, valueText, detail, value, max, color }: MeterProps) {
  const backgroundColor = usePalette()[color];
  const progress = getProgress(value, max);
  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText className="shrink">{label}</AppText>
        <AppText className="shrink font-bold">
          {valueText}
          {detail !== undefined && <AppText tone="muted">{` ${detail}`}</AppText>}
        </AppText>
      </View>
      <View className="h-[8px] rounded-full bg-default">
        {progress > 0 && (
          <View
            className="h-full min-w-[8px] rounded-full"
            style={{ width: `${progress * 100}%`, backgroundColor }}
          />
        )}
      </View>
    </View>
  );
}
