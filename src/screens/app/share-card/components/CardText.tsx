import type { TextProps } from 'react-native';
import { AppText } from '@/components/AppText';
import { useCardScale } from './card-scale';

const LINE_HEIGHT = 1.22;

/** Text of `size` design units. It is part of an image, so it ignores the system text size. */
export function CardText({ size, style, ...textProps }: TextProps & { size: number }) {
  const fontSize = size * useCardScale();
  return (
    <AppText
      tone="inverse"
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT }, style]}
      {...textProps}
    />
  );
}
