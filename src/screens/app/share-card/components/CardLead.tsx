import { View } from 'react-native';
import { ArcGauge } from '@/components/charts/ArcGauge';
import { Icon } from '@/components/Icon';
import type { PresentReading } from '@/lib/metrics/metric-reading';
import { useCardScale } from './card-scale';
import { CardText } from './CardText';

/** In design units, indexed by the number of panel rows below the gauge. */
const GAUGE_SIZES = [250, 232, 200, 164];
const MIN_GAUGE_SIZE = 128;

const MIN_CAPTION_SIZE = 13;

function LeadFigure({ reading: { metric, value } }: { reading: PresentReading }) {
  const scale = useCardScale();
  return (
    <View className="items-center">
      <Icon icon={metric.icon} color="onAccent" size={Math.round(40 * scale)} strokeWidth={1.75} />
      <View className="flex-row items-baseline" style={{ gap: 6 * scale }}>
        <CardText size={64} className="font-bold">
          {metric.formatValue(value)}
        </CardText>
        {metric.unit !== '' && (
          <CardText size={22} className="font-semibold">
            {metric.unit}
          </CardText>
        )}
      </View>
      <CardText size={18} className="font-medium">
        {metric.fullLabel}
      </CardText>
    </View>
  );
}

/** A gauge for a score, otherwise a figure under the metric's icon. */
export function CardLead({ reading, rowCount }: { reading: PresentReading; rowCount: number }) {
  const scale = useCardScale();
  const { metric, value } = reading;
  if (metric.upperLimit === undefined) return <LeadFigure reading={reading} />;

  const size = GAUGE_SIZES[rowCount] ?? MIN_GAUGE_SIZE;
  return (
    <ArcGauge
      color="onSky"
      value={value}
      max={metric.upperLimit}
      size={Math.round(size * scale)}
      thickness={size * scale * 0.07}
    >
      <CardText size={size * 0.3} className="font-bold">
        {metric.formatValue(value)}
      </CardText>
      <CardText size={Math.max(MIN_CAPTION_SIZE, size * 0.075)} className="font-medium">
        {metric.fullLabel}
      </CardText>
    </ArcGauge>
  );
}
