import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { showToast } from '@/components/overlays/show-toast';
import { useRuntime } from '@/contexts/runtime-context';
import type { CardContent } from '../card-content';
import type { CaptureSurfaceProps } from '../components/CaptureSurface';

/** Shares a card as a PNG. While `surfaceProps` is set, the caller renders a `CaptureSurface`. */
export function useCardSharing() {
  const { shareSheet } = useRuntime().device;
  const ref = useRef<View>(null);
  const [surfaceProps, setSurfaceProps] = useState<CaptureSurfaceProps | null>(null);

  async function shareCard(content: CardContent): Promise<void> {
    try {
      await new Promise<void>((resolve) =>
        setSurfaceProps({ ref, content, onLayout: () => resolve() }),
      );
      const uri = await captureRef(ref, { format: 'png' });
      await shareSheet.shareFile({
        uri,
        fileName: `dawnline-${content.date}.png`,
        mimeType: 'image/png',
      });
    } catch {
      showToast('Couldn’t share the card. Please try again.');
    } finally {
      setSurfaceProps(null);
    }
  }

  return { shareCard, surfaceProps };
}
