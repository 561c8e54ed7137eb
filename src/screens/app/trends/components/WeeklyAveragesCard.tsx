import { memo, useState } from 'react';
import { AppButton } from '@/components/AppButton';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Meter } from '@/components/charts/Meter';
import type { LocalDate } from '@/domain/dates';
import type { MetricTrend } from '@/hooks/useTrend';
import { formatDateRange } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';
import { getBarScale } from '../bar-scale';

/** A 30-day range touches at most this many weeks. */
const COLLAPSED_WEEK_COUNT = 6;

interface WeeklyAveragesCardProps {
  trend: MetricTrend;
  today: LocalDate;
}

export const WeeklyAveragesCard = memo(function WeeklyAveragesCard({
  trend: { metric, weeks },
  today,
}: WeeklyAveragesCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleWeeks = isExpanded ? weeks : weeks.slice(0, COLLAPSED_WEEK_COUNT);
  const { min, max } = getBarScale(
    weeks.flatMap(({ average }) => average?.mean ?? []),
    metric,
  );

  return (
    <Card>
      <CardHeader
        title="Weekly averages"
        subtitle={min > 0 ? `Bars start at ${metric.formatWithUnit(min)}` : undefined}
      />
      {visibleWeeks.map(({ range, average }) => (
        <Meter
          key={range.from}
          label={range.to === today ? 'This week' : formatDateRange(range)}
          valueText={average ? metric.formatWithUnit(average.mean) : '—'}
          detail={`· ${formatCount(average?.valueCount ?? 0, 'day')}`}
          value={average && average.mean - min}
          max={max - min}
          color={metric.color}
        />
      ))}
      {weeks.length > COLLAPSED_WEEK_COUNT && (
        <AppButton
          isCompact
          variant="quiet"
          label={isExpanded ? 'Show fewer weeks' : `Show all ${weeks.length} weeks`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
});
