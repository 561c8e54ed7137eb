import type { Ref } from 'react';
import { PixelRatio, View } from 'react-native';
import type { CardContent } from '../card-content';
import { CardArtwork } from './CardArtwork';

const IMAGE_WIDTH_PX = 1080;

export interface CaptureSurfaceProps {
  ref: Ref<View>;
  content: CardContent;
  onLayout: () => void;
}

/**
 * Draws the card off screen at the image's pixel size. The `width` option of `captureRef` is no
 * substitute: iOS reads it as points, and Android stretches a bitmap of the on-screen size.
 */
export function CaptureSurface({ content, ...viewProps }: CaptureSurfaceProps) {
  const width = Math.round(IMAGE_WIDTH_PX / PixelRatio.get());
  return (
    <View
      {...viewProps}
      aria-hidden
      collapsable={false}
      className="absolute top-0"
      style={{ left: -2 * width, width }}
    >
      <CardArtwork content={content} width={width} />
    </View>
  );
}
