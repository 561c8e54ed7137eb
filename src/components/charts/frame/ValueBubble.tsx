import { View } from 'react-native';
import { AppText } from '@/components/AppText';

interface ValueBubbleProps {
  label: string;
  centerX: number;
  bottom: number;
  /** The horizontal span that the bubble must stay within. */
  bounds: { left: number; width: number };
}

/**
 * The bubble is centered in a box that starts at the nearer edge and has `centerX` as its middle.
 * A wider bubble grows the box inward, so it stays in bounds without being measured.
 */
export function ValueBubble({ label, centerX, bottom, bounds }: ValueBubbleProps) {
  const leftDistance = centerX - bounds.left;
  const rightDistance = bounds.width - leftDistance;
  const alignItems = leftDistance < rightDistance ? 'flex-start' : 'flex-end';

  return (
    <View className="absolute" style={{ ...bounds, bottom, alignItems }}>
      <View
        className="max-w-full items-center"
        style={{ minWidth: 2 * Math.min(leftDistance, rightDistance) }}
      >
        <View className="max-w-full rounded-2xl bg-foreground px-[10px] py-[4px]">
          <AppText variant="footnote" className="text-center font-semibold text-surface">
            {label}
          </AppText>
        </View>
      </View>
    </View>
  );
}
