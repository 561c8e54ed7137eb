import { View } from 'react-native';
import { ArcGauge } from '@/components/charts/ArcGauge';
import { Icon } from '@/components/Icon';
import type { PresentReading } from '@/lib/metrics/metric-reading';
import { formatCaption } from '../card-content';
import { useCardScale } from './card-scale';
import { CardText } from './CardText';

const MIN_CAPTION_SIZE = 13;

interface CardLeadProps {
  reading: PresentReading;
  /** The available height in design units. */
  size: number;
}

/** A gauge for a score, otherwise a figure under the metric's icon. */
export function CardLead({ reading, size }: CardLeadProps) {
  const scale = useCardScale();
  const { metric, value } = reading;
  const figure = (
    <CardText size={size * 0.3} className="font-bold">
      {metric.formatValue(value)}
    </CardText>
  );
  const caption = (
    <CardText size={Math.max(MIN_CAPTION_SIZE, size * 0.075)} className="font-medium">
      {formatCaption(metric.fullLabel, reading)}
    </CardText>
  );

  if (metric.upperLimit !== undefined) {
    return (
      <ArcGauge
        color="onSky"
        value={value}
        max={metric.upperLimit}
        size={size * scale}
        thickness={size * scale * 0.07}
      >
        {figure}
        {caption}
      </ArcGauge>
    );
  }

  return (
    <View className="items-center">
      <Icon icon={metric.icon} color="onAccent" size={size * scale * 0.2} strokeWidth={1.75} />
      <View className="flex-row items-baseline">
        {figure}
        {metric.unit !== '' && (
          <CardText size={size * 0.1} className="font-semibold">{`\u00A0${metric.unit}`}</CardText>
        )}
      </View>
      {caption}
    </View>
  );
}
