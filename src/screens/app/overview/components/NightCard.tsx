import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { CompactHypnogram } from '@/components/charts/Hypnogram';
import { useSettings } from '@/contexts/runtime-context';
import type { Night } from '@/domain/sleep/night';
import { formatDuration, formatSpokenDuration, formatRecordedTime } from '@/lib/format-time';
import type { MetricReading } from '@/lib/metrics/metric-reading';
import { useMetricCardProps } from '../hooks/useMetricCardProps';
import { ChartRow } from './ChartRow';
import { MetricSpark } from './MetricSpark';
import { Caption, ReadingSummary } from './ReadingSummary';

interface NightCardProps {
  reading: MetricReading;
  asleepMin: number | null;
  night: Night | null;
}

export function NightCard({ reading, asleepMin, night }: NightCardProps) {
  const { label, icon, color } = reading.metric;
  const { clock } = useSettings();
  const cardProps = useMetricCardProps(reading);

  const times = night && [
    formatRecordedTime(night.bedtime, night.bedtimeOffsetMin, clock),
    formatRecordedTime(night.wake, night.wakeOffsetMin, clock),
  ];
  const sentences = [
    cardProps.spokenLabel,
    asleepMin !== null && `${formatSpokenDuration(asleepMin)} asleep.`,
    times && `In bed from ${times.join(' to ')}.`,
  ];
  const chart = night?.segments.length ? (
    <CompactHypnogram segments={night.segments} start={night.bedtime} end={night.wake} />
  ) : (
    <MetricSpark reading={reading} />
  );

  return (
    <Card {...cardProps} spokenLabel={sentences.filter(Boolean).join(' ')}>
      <CardHeader
        title={label}
        icon={icon}
        color={color}
        trailing={times && <Caption text={times.join(' – ')} />}
        hasChevron
      />
      <ChartRow chart={chart}>
        <ReadingSummary
          reading={reading}
          size="md"
          unit={asleepMin === null ? undefined : `· ${formatDuration(asleepMin)}`}
        />
      </ChartRow>
    </Card>
  );
}
