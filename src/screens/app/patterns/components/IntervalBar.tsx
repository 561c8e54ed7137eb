import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { getFraction } from '@/components/charts/geometry/scale';
import type { Interval } from '@/domain/journal/welch-interval';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

/** Keeps the interval clear of the ends of the track. */
const AXIS_PADDING_FACTOR = 1.15;

interface IntervalBarProps {
  interval: Interval;
  color: ColorName;
}

/** Draws an interval and its midpoint on an axis centered on zero. The card speaks the values. */
export function IntervalBar({ interval: { low, high }, color }: IntervalBarProps) {
  const backgroundColor = usePalette()[color];
  const axisLimit = Math.max(Math.abs(low), Math.abs(high)) * AXIS_PADDING_FACTOR;
  const getPercent = (value: number) =>
    100 * getFraction(value, { min: -axisLimit, max: axisLimit });

  return (
    <View aria-hidden className="gap-0.5">
      <View className="h-6 justify-center">
        <View className="h-3 rounded-full bg-default" />
        <View
          className="absolute inset-y-1.5 items-center justify-center"
          style={{ left: `${getPercent(low)}%`, right: `${100 - getPercent(high)}%` }}
        >
          <View className="absolute inset-0 rounded-full opacity-45" style={{ backgroundColor }} />
          <View
            className="size-4.5 rounded-full border-2 border-surface"
            style={{ backgroundColor }}
          />
        </View>
        <View className="absolute inset-y-0 left-1/2 -ml-px w-0.5 rounded-full bg-foreground" />
      </View>
      <View className="flex-row">
        <AppText variant="caption" hasScaleLimit tone="muted" className="flex-1">
          Lower
        </AppText>
        <AppText variant="caption" hasScaleLimit tone="muted">
          0
        </AppText>
        <AppText variant="caption" hasScaleLimit tone="muted" className="flex-1 text-right">
          Higher
        </AppText>
      </View>
    </View>
  );
}
