import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { useSettings } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import type { DayReport } from '@/domain/day-report.types';
import { formatShortDate } from '@/lib/format-date';
import type { MetricReading } from '@/lib/metrics/metric-reading';
import { convertWeight } from '@/lib/metrics/quantities';
import { useMetricCardProps } from '../hooks/useMetricCardProps';
import { ChartRow } from './ChartRow';
import { MetricSpark } from './MetricSpark';
import { Caption, ReadingSummary } from './ReadingSummary';

interface WeightCardProps extends Pick<DayReport, 'latestWeight'> {
  reading: MetricReading;
}

/** A day without a weigh-in also shows the latest earlier one. */
export function WeightCard({ reading, latestWeight }: WeightCardProps) {
  const { metric } = reading;
  const { unitsWeight } = useSettings();
  const today = useToday();
  const cardProps = useMetricCardProps(reading);

  const fallback =
    reading.value === null && latestWeight
      ? {
          reason: reading.absence.message,
          value: convertWeight(latestWeight.value, unitsWeight),
          caption: `Last weighed ${formatShortDate(latestWeight.localDate, today)}`,
        }
      : null;
  const spokenFallback = fallback
    ? ` ${fallback.caption}, ${metric.formatSpoken(fallback.value)}.`
    : '';

  return (
    <Card {...cardProps} spokenLabel={cardProps.spokenLabel + spokenFallback}>
      <CardHeader
        title={metric.label}
        icon={metric.icon}
        color={metric.color}
        trailing={fallback && <Caption text={fallback.reason} />}
        hasChevron
      />
      <ChartRow chart={<MetricSpark reading={reading} />}>
        {fallback ? (
          <>
            <Figure value={metric.formatValue(fallback.value)} unit={metric.unit} />
            <Caption text={fallback.caption} />
          </>
        ) : (
          <ReadingSummary reading={reading} />
        )}
      </ChartRow>
    </Card>
  );
}
