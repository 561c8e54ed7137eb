import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardSkeleton } from '@/components/CardSkeleton';
import { ChipRow } from '@/components/ChipRow';
import { TrendChart } from '@/components/metrics/TrendChart';
import { TrendRangeControl } from '@/components/metrics/TrendRangeControl';
import { OlderHistoryCard } from '@/components/OlderHistoryCard';
import { QueryView } from '@/components/QueryView';
import { useSelectedDate } from '@/contexts/SelectedDateProvider';
import { getTrailingRange } from '@/domain/dates';
import type { TrendDayCount } from '@/domain/trends';
import { useMetrics } from '@/hooks/useMetrics';
import { useTrend } from '@/hooks/useTrend';
import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';
import { formatShortDate } from '@/lib/format-date';
import { METRIC_KEYS, type MetricKey } from '@/lib/metrics/metric-table';
import { MetricSetupCard } from './components/MetricSetupCard';
import { WeeklyAveragesCard } from './components/WeeklyAveragesCard';

export function TrendsScreen() {
  const metrics = useMetrics();
  const { date, today, selectDate } = useSelectedDate();
  const [metricKey, setMetricKey] = useState<MetricKey>('readiness');
  const [dayCount, setDayCount] = useState<TrendDayCount>(30);
  const range = getTrailingRange(date, dayCount);
  const trendQuery = useTrend(metricKey, range);

  const metricOptions = METRIC_KEYS.map((key) => ({ value: key, label: metrics[key].label }));
  const pastDateBanner = date !== today && (
    <Banner
      icon={CalendarDays}
      text={`Up to ${formatShortDate(date, today)}`}
      action={{ label: 'Show today', onPress: () => selectDate(today) }}
    />
  );
  return (
    <AppPage header={<TabHeader title="Trends" />} banner={pastDateBanner}>
      <ChipRow label="Metric" options={metricOptions} value={metricKey} onChange={setMetricKey} />
      <QueryView query={trendQuery} skeleton={<CardSkeleton chartHeight={260} />}>
        {(trend) => (
          <>
            <Card>
              <TrendRangeControl value={dayCount} onChange={setDayCount} />
              <TrendChart trend={trend} />
            </Card>
            {trend.recordedDayCount === 0 && <MetricSetupCard metricKey={metricKey} date={date} />}
            <OlderHistoryCard neededFromDate={trend.range.from} />
            {trend.average && (
              <WeeklyAveragesCard key={trend.range.from} trend={trend} today={today} />
            )}
          </>
        )}
      </QueryView>
    </AppPage>
  );
}
