import { memo } from 'react';
import { QueryView } from '@/components/QueryView';
import { TileRow } from '@/components/Tile';
import { useSelectedDate } from '@/contexts/SelectedDateProvider';
import { DATA_TYPES } from '@/domain/data-types';
import type { DayReport } from '@/domain/day-report.types';
import { useDayReport, useMetricReader } from '@/hooks/useDayReport';
import { useSleepDays } from '@/hooks/useHistory';
import type { MetricKey } from '@/lib/metrics/metric-table';
import { useIsFetchingDay } from '../hooks/useIsFetchingDay';
import { DayCardsSkeleton } from './DayCardsSkeleton';
import { FitnessAgeCard } from './FitnessAgeCard';
import { MetricTile } from './MetricTile';
import { ReadinessHero } from './ReadinessHero';
import { SleepCard } from './SleepCard';
import { WeightCard } from './WeightCard';

const TILE_ROWS: MetricKey[][] = [
  ['strain', 'steps'],
  ['restingHr', 'hrvMs'],
  ['zoneMin', 'stress'],
];

/** The ten cards of the selected day. Memoized, because the screen renders on pull to refresh. */
export const DayCards = memo(function DayCards() {
  const { date } = useSelectedDate();
  const reportQuery = useDayReport(date);
  const night = useSleepDays({ from: date, to: date }).data?.[0]?.night ?? null;
  const readStoredMetric = useMetricReader();
  const isFetchingDay = useIsFetchingDay(reportQuery.data);
  const readMetric = (report: DayReport, key: MetricKey) =>
    readStoredMetric(isFetchingDay ? { ...report, loadingTypes: DATA_TYPES } : report, key);

  return (
    <QueryView query={reportQuery} skeleton={<DayCardsSkeleton />}>
      {(report) => (
        <>
          <ReadinessHero reading={readMetric(report, 'readiness')} report={report} />
          <SleepCard
            reading={readMetric(report, 'sleepScore')}
            asleepMin={report.day.sleepMin}
            night={report.day.sleepScore === null ? null : night}
          />
          <FitnessAgeCard reading={readMetric(report, 'ageEstimate')} report={report} />
          {TILE_ROWS.map((keys) => (
            <TileRow key={keys.join()}>
              {keys.map((key) => (
                <MetricTile key={key} reading={readMetric(report, key)} />
              ))}
            </TileRow>
          ))}
          <WeightCard reading={readMetric(report, 'weight')} latestWeight={report.latestWeight} />
        </>
      )}
    </QueryView>
  );
});
