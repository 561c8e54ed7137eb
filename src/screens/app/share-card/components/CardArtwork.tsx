import { View } from 'react-native';
import { Sky } from '@/components/art/Sky';
import { DAWN } from '@/components/art/sky-colors';
import { formatFullDate } from '@/lib/format-date';
import { hasPartialTotals, type CardContent } from '../card-content';
import { CARD_SIZE, CardScaleContext, useCardScale } from './card-scale';
import { CardLead } from './CardLead';
import { CardPanel } from './CardPanel';
import { CardText } from './CardText';

/** Fixed, so that a card does not reveal when it was made. */
const SKY_HOUR = 6;

function SampleStamp() {
  const scale = useCardScale();
  return (
    <View
      className="absolute right-0"
      style={{
        top: 27 * scale,
        borderRadius: 11 * scale,
        paddingHorizontal: 8 * scale,
        paddingVertical: 3 * scale,
        backgroundColor: DAWN.glowCenter,
      }}
    >
      <CardText size={13} className="font-semibold" style={{ color: DAWN.zenith }}>
        Sample data
      </CardText>
    </View>
  );
}

/** Draws the card `width` points wide, with square corners. It is the same image at every width. */
export function CardArtwork({ content, width }: { content: CardContent; width: number }) {
  const { date, isSample, lead, rows } = content;
  const scale = width / CARD_SIZE.width;
  return (
    <CardScaleContext value={scale}>
      <View style={{ width, height: Math.round(CARD_SIZE.height * scale) }}>
        <Sky hour={SKY_HOUR} />
        <View className="flex-1" style={{ padding: 18 * scale }}>
          <View className="flex-row items-center justify-between">
            <CardText size={18} className="font-bold">
              {formatFullDate(date)}
            </CardText>
            <CardText size={15} className="font-medium">
              Dawnline
            </CardText>
            {hasPartialTotals(content) && (
              <CardText size={13} className="absolute left-0" style={{ top: 24 * scale }}>
                Totals so far
              </CardText>
            )}
            {isSample && <SampleStamp />}
          </View>
          <View className="flex-1 items-center justify-center">
            <CardLead reading={lead} rowCount={rows.length} />
          </View>
          {rows.length > 0 ? <CardPanel rows={rows} /> : <View style={{ height: 32 * scale }} />}
        </View>
      </View>
    </CardScaleContext>
  );
}
