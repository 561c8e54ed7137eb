import { SectionLabel } from '@/components/SectionLabel';
import { useMetricReader } from '@/hooks/useDayReport';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import { StrainCard } from './components/StrainCard';
import { WorkoutList } from './components/WorkoutList';
import { ZonesCard } from './components/ZonesCard';

const TOTAL_KEYS = ['steps', 'activeMin', 'zoneMin'] as const;

export function ActivityScreen() {
  const readMetric = useMetricReader();
  return (
    <DayDetailPage title="Activity" scoreKind="strain">
      {(report) => (
        <>
          <StrainCard
            strain={readMetric(report, 'strain')}
            totals={TOTAL_KEYS.map((key) => readMetric(report, key))}
          />
          {report.day.zoneMin && <ZonesCard zoneMin={report.day.zoneMin} />}
          <SectionLabel>Workouts</SectionLabel>
          <WorkoutList report={report} />
        </>
      )}
    </DayDetailPage>
  );
}
