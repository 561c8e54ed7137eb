import { BaselineComparison } from '@/components/metrics/BaselineComparison';
import { ZoneMeters } from '@/components/metrics/ZoneMeters';
import { useMetricReader } from '@/hooks/useDayReport';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import { describeBaseline } from '@/lib/metrics/baseline-text';
import type { MetricReading } from '@/lib/metrics/metric-reading';
import { formatSpokenZones } from '@/lib/metrics/zone-text';
import { HeartMetricCard } from './components/HeartMetricCard';
import { IntradayCard } from './components/IntradayCard';

function VitalCard({ title, reading }: { title: string; reading: MetricReading }) {
  return (
    <HeartMetricCard title={title} reading={reading} spokenDetail={describeBaseline(reading)}>
      <BaselineComparison reading={reading} />
    </HeartMetricCard>
  );
}

export function HeartScreen() {
  const readMetric = useMetricReader();
  return (
    <DayDetailPage title="Heart">
      {(report) => {
        const { zoneMin } = report.day;
        return (
          <>
            <IntradayCard report={report} />
            <VitalCard title="Resting HR" reading={readMetric(report, 'restingHr')} />
            <VitalCard title="HRV (RMSSD)" reading={readMetric(report, 'hrvMs')} />
            <HeartMetricCard
              title="Zone minutes"
              reading={readMetric(report, 'zoneMin')}
              spokenDetail={zoneMin ? `${formatSpokenZones(zoneMin)}.` : ''}
            >
              {zoneMin && <ZoneMeters zoneMin={zoneMin} />}
            </HeartMetricCard>
          </>
        );
      }}
    </DayDetailPage>
  );
}
