import { AbsenceCard } from '@/components/metrics/AbsenceCard';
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
            {reading.value === null && <AbsenceCard reading={reading} />}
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
