import { CardSkeleton } from '@/components/CardSkeleton';
import { AbsenceCard } from '@/components/metrics/AbsenceCard';
import { MetricTrendCard } from '@/components/metrics/MetricTrendCard';
import { QueryView } from '@/components/QueryView';
import type { DayReport } from '@/domain/day-report.types';
import { useMetricReader } from '@/hooks/useDayReport';
import { useSleepDays } from '@/hooks/useHistory';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import { CoverageMeter } from './components/CoverageMeter';
import { StressPhasesCard } from './components/StressPhasesCard';
import { StressSummaryCard } from './components/StressSummaryCard';
import { StressWindowCard } from './components/StressWindowCard';
import { useStressCurve } from './hooks/useStressCurve';

function ScoreSection({ report }: { report: DayReport }) {
  const readMetric = useMetricReader();
  const reading = readMetric(report, 'stress');
  if (reading.value !== null) return <StressSummaryCard reading={reading} />;

  const score = report.scores?.stress;
  const isCoverageLow = reading.absence.kind === 'insufficientHeartRate';
  return (
    <AbsenceCard reading={reading}>
      {isCoverageLow && score?.value === null && 'readingCount' in score.absence && (
        <CoverageMeter coverage={score.absence} />
      )}
    </AbsenceCard>
  );
}

function CurveSection({ report }: { report: DayReport }) {
  const date = report.day.localDate;
  const night = useSleepDays({ from: date, to: date }).data?.[0]?.night;
  const curveQuery = useStressCurve(date);
  return (
    <QueryView query={curveQuery} skeleton={<CardSkeleton chartHeight={320} />}>
      {(curve) =>
        night &&
        curve && (
          <>
            <StressWindowCard night={night} curve={curve} />
            <StressPhasesCard curve={curve} />
          </>
        )
      }
    </QueryView>
  );
}

export function StressScreen() {
  return (
    <DayDetailPage title="Sleep stress" scoreKind="stress">
      {(report) => (
        <>
          <ScoreSection report={report} />
          <CurveSection report={report} />
          <MetricTrendCard metricKey="stress" endDate={report.day.localDate} />
        </>
      )}
    </DayDetailPage>
  );
}
