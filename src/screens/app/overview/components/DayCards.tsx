import { memo } from 'react';
import { QueryView } from '@/components/QueryView';
import { TileRow } from '@/components/Tile';
import { useSelectedDate } from '@/contexts/SelectedDateProvider';
import { DATA_TYPES } from '@/domain/data-types';
import type { DayReport } from '@/domain/day-report.types';
import type { Night } from '@/domain/sleep/night';
import { useDayReport, useMetricReader } from '@/hooks/useDayReport';
import { useSleepDays } from '@/hooks/useHistory';
import type { MetricKey } from '@/lib/metrics/metric-table';
import { useIsFetchingDay } from '../hooks/useIsFetchingDay';
import { DayCardsSkeleton } from './DayCardsSkeleton';
import { FitnessAgeCard } from './FitnessAgeCard';
import { MetricTile } from './MetricTile';
import { NightCard } from './NightCard';
import { ReadinessHero } from './ReadinessHero';
import { WeightCard } from './WeightCard';

const TILE_ROWS: MetricKey[][] = [
  ['strain', 'steps'],
  ['restingHr', 'hrvMs'],
  ['zoneMin', 'stress'],
];

interface ReportCardsProps {
  report: DayReport;
  night: Night | null;
}

/** Memoized, because the previous report stays on screen while another day loads. */
const ReportCards = memo(function ReportCards({ report, night }: ReportCardsProps) {
  const readStoredMetric = useMetricReader();
  const isFetchingDay = useIsFetchingDay(report);
  const readMetric = (key: MetricKey) =>
    readStoredMetric(isFetchingDay ? { ...report, loadingTypes: DATA_TYPES } : report, key);

  return (
    <>
      <ReadinessHero reading={readMetric('readiness')} report={report} />
      <NightCard
        reading={readMetric('sleepScore')}
        asleepMin={report.day.sleepMin}
        night={report.day.sleepScore === null ? null : night}
      />
      <FitnessAgeCard reading={readMetric('ageEstimate')} report={report} />
      {TILE_ROWS.map((keys) => (
        <TileRow key={keys.join()}>
          {keys.map((key) => (
            <MetricTile key={key} reading={readMetric(key)} />
          ))}
        </TileRow>
      ))}
      <WeightCard reading={readMetric('weight')} latestWeight={report.latestWeight} />
    </>
  );
});

/** The ten cards of the selected day. */
export function DayCards() {
  const { date } = useSelectedDate();
  const reportQuery = useDayReport(date);
  const night = useSleepDays({ from: date, to: date }).data?.[0]?.night ?? null;

  return (
    <QueryView query={reportQuery} skeleton={<DayCardsSkeleton />}>
      {(report) => <ReportCards report={report} night={night} />}
    </QueryView>
  );
}
