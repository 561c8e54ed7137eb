import { MetricTrendCard } from '@/components/metrics/MetricTrendCard';
import { useMetricReader } from '@/hooks/useDayReport';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import { WeighInsCard } from './components/WeighInsCard';
import { WeightSummaryCard } from './components/WeightSummaryCard';

export function WeightScreen() {
  const readMetric = useMetricReader();
  return (
    <DayDetailPage title="Weight">
      {(report) => (
        <>
          <WeightSummaryCard
            reading={readMetric(report, 'weight')}
            latestWeight={report.latestWeight}
          />
          <MetricTrendCard metricKey="weight" endDate={report.day.localDate} />
          <WeighInsCard days={[...report.baselineDays, report.day]} />
        </>
      )}
    </DayDetailPage>
  );
}
