import type { RefAttributes } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText } from '@/components/AppText';
import type { LabelBox } from '../geometry/label-layout';

interface LabelRowProps extends ViewProps, RefAttributes<View> {
  boxes: readonly LabelBox[];
}

/** Always one line of text high, so its measured height gives the user's text scale. */
export function LabelRow({ boxes, ...viewProps }: LabelRowProps) {
  return (
    <View {...viewProps}>
      <AppText variant="footnote" hasScaleLimit>
        {'\u00a0'}
      </AppText>
      {boxes.map(({ label, ...style }, index) => (
        <AppText
          key={index}
          variant="footnote"
          hasScaleLimit
          tone="muted"
          numberOfLines={1}
          className="absolute"
          style={style}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}
