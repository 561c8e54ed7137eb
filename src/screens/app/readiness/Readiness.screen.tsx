import { MetricTrendCard } from '@/components/metrics/MetricTrendCard';
import { SectionLabel } from '@/components/SectionLabel';
import { useMetricReader } from '@/hooks/useDayReport';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import { MissingReadinessCard } from './components/MissingReadinessCard';
import { ReadinessGaugeCard } from './components/ReadinessGaugeCard';
import { ReadinessInputCard } from './components/ReadinessInputCard';

const INPUT_KEYS = ['hrvMs', 'restingHr', 'sleepScore'] as const;

export function ReadinessScreen() {
  const readMetric = useMetricReader();
  return (
    <DayDetailPage title="Readiness" scoreKind="readiness">
      {(report) => {
        const reading = readMetric(report, 'readiness');
        return (
          <>
            {reading.value === null ? (
              <MissingReadinessCard reading={reading} score={report.scores?.readiness} />
            ) : (
              <ReadinessGaugeCard reading={reading} />
            )}
            <SectionLabel>What drives it</SectionLabel>
            {INPUT_KEYS.map((key) => (
              <ReadinessInputCard key={key} reading={readMetric(report, key)} />
            ))}
            <MetricTrendCard metricKey="readiness" endDate={report.day.localDate} />
          </>
        );
      }}
    </DayDetailPage>
  );
}
