import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useMeasuredSize } from '@/components/charts/frame/useMeasuredSize';
import { formatSpokenCard, type CardContent } from '../card-content';
import { CARD_SIZE } from './card-scale';
import { CardArtwork } from './CardArtwork';

interface CardPreviewProps {
  content: CardContent | null;
  emptyMessage: string;
}

/** Keeps its size without `content`, so that the chips below stay under the finger. */
export function CardPreview({ content, emptyMessage }: CardPreviewProps) {
  const [{ width }, viewProps] = useMeasuredSize({ tracksHeight: false });
  return (
    <View
      {...viewProps}
      className="justify-center overflow-hidden rounded-3xl bg-surface"
      style={{ aspectRatio: CARD_SIZE.width / CARD_SIZE.height }}
    >
      {content ? (
        <View
          accessible
          role="img"
          aria-label={formatSpokenCard(content)}
          className="absolute inset-0"
        >
          {width > 0 && <CardArtwork content={content} width={width} />}
        </View>
      ) : (
        <AppText tone="muted" className="px-8 text-center">
          {emptyMessage}
        </AppText>
      )}
    </View>
  );
}
