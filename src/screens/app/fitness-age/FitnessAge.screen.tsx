import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { AbsenceNote } from '@/components/metrics/AbsenceNote';
import { MetricTrendCard } from '@/components/metrics/MetricTrendCard';
import { SectionLabel } from '@/components/SectionLabel';
import { useMetricReader } from '@/hooks/useDayReport';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import { AgeSummaryCard } from './components/AgeSummaryCard';
import { Vo2maxCard } from './components/Vo2maxCard';

export function FitnessAgeScreen() {
  const readMetric = useMetricReader();
  return (
    <DayDetailPage title="Fitness age" scoreKind="age">
      {(report) => {
        const reading = readMetric(report, 'ageEstimate');
        const age = report.scores?.age;
        return (
          <>
            {reading.value === null && (
              <Card className="items-center">
                <IconBadge icon={reading.metric.icon} color={reading.metric.color} size={64} />
                <AbsenceNote absence={reading.absence} />
              </Card>
            )}
            {age && age.value !== null && (
              <>
                <AgeSummaryCard age={age} />
                <SectionLabel>What drives it</SectionLabel>
                <Vo2maxCard age={age} />
              </>
            )}
            <MetricTrendCard metricKey="ageEstimate" endDate={report.day.localDate} />
          </>
        );
      }}
    </DayDetailPage>
  );
}
