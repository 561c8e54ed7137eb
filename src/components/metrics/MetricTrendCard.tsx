import { useState } from 'react';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { CardSkeleton } from '@/components/CardSkeleton';
import { QueryView } from '@/components/QueryView';
import { getTrailingRange, type LocalDate } from '@/domain/dates';
import type { TrendDayCount } from '@/domain/trends';
import { useTrend } from '@/hooks/useTrend';
import type { MetricKey } from '@/lib/metrics/metric-table';
import { TrendChart } from './TrendChart';
import { TrendRangeControl } from './TrendRangeControl';

interface MetricTrendCardProps {
  metricKey: MetricKey;
  endDate: LocalDate;
  title?: string;
}

export function MetricTrendCard({ metricKey, endDate, title = 'Trend' }: MetricTrendCardProps) {
  const [dayCount, setDayCount] = useState<TrendDayCount>(30);
  const trendQuery = useTrend(metricKey, getTrailingRange(endDate, dayCount));

  return (
    <QueryView query={trendQuery} skeleton={<CardSkeleton chartHeight={280} />}>
      {(trend) => (
        <Card>
          <CardHeader title={title} />
          <TrendRangeControl value={dayCount} onChange={setDayCount} />
          <TrendChart trend={trend} />
        </Card>
      )}
    </QueryView>
  );
}
