import { View } from 'react-native';
import { SkyPanel } from '@/components/art/Sky';
import type { PresentReading } from '@/lib/metrics/metric-reading';
import { isScore } from '../card-content';
import { useCardScale } from './card-scale';
import { CardText } from './CardText';

const DIVIDER_COLOR = '#ffffff40';

/** A longer unit does not fit beside its value in a third of the panel. */
const MAX_INLINE_UNIT_LENGTH = 5;

function PanelCell({ reading, hasDivider }: { reading: PresentReading; hasDivider: boolean }) {
  const scale = useCardScale();
  const { metric, value } = reading;
  const isUnitInline = metric.unit.length <= MAX_INLINE_UNIT_LENGTH;
  const caption = isScore(reading) ? metric.fullLabel : metric.label;
  return (
    <View
      className="flex-1 items-center"
      style={{ borderLeftWidth: hasDivider ? scale : 0, borderColor: DIVIDER_COLOR }}
    >
      <CardText size={20} className="font-bold">
        {isUnitInline ? metric.formatWithUnit(value) : metric.formatValue(value)}
      </CardText>
      <CardText size={13} className="text-center" style={{ paddingHorizontal: 4 * scale }}>
        {isUnitInline ? caption : `${caption}\n${metric.unit}`}
      </CardText>
    </View>
  );
}

export function CardPanel({ rows }: { rows: PresentReading[][] }) {
  const scale = useCardScale();
  return (
    <SkyPanel
      style={{
        borderRadius: 20 * scale,
        paddingHorizontal: 2 * scale,
        paddingVertical: 12 * scale,
        gap: 12 * scale,
      }}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {row.map((reading, columnIndex) => (
            <PanelCell key={reading.metric.label} reading={reading} hasDivider={columnIndex > 0} />
          ))}
        </View>
      ))}
    </SkyPanel>
  );
}
