import { useNavigation } from '@react-navigation/native';
import { CardSkeleton } from '@/components/CardSkeleton';
import { AbsenceCard } from '@/components/metrics/AbsenceCard';
import { QueryView } from '@/components/QueryView';
import type { DayReport } from '@/domain/day-report.types';
import type { Night } from '@/domain/sleep/night';
import type { SleepDay } from '@/domain/sleep/sleep-days';
import { useMetricReader } from '@/hooks/useDayReport';
import { useSleepDays } from '@/hooks/useHistory';
import { useSleepBalance } from '@/hooks/useSleepBalance';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import type { Absence } from '@/lib/metrics/absence';
import { BalanceCard } from './components/BalanceCard';
import { DeferredContent } from './components/DeferredContent';
import { NapsCard } from './components/NapsCard';
import { NightSummaryCard } from './components/NightSummaryCard';
import { SleepStressCard } from './components/SleepStressCard';
import { StagesCard } from './components/StagesCard';
import { TimingCard } from './components/TimingCard';
import { useStressCurve } from './hooks/useStressCurve';
import { describeMissingNights } from './lib/balance-text';

const NO_NIGHT: Absence = { kind: 'noData', message: 'No night recorded' };

function ScoreSection({ report, sleepDay }: { report: DayReport; sleepDay: SleepDay }) {
  const { night, naps } = sleepDay;
  const readMetric = useMetricReader();
  const score = readMetric(report, 'sleepScore');

  if (score.value === null && !night) {
    const hasOnlyNaps = score.absence.kind === 'noData' && naps.length > 0;
    return <AbsenceCard reading={hasOnlyNaps ? { ...score, absence: NO_NIGHT } : score} />;
  }
  // A sync stores or deletes a night before it rescores the date.
  if (score.value === null || !night) return <CardSkeleton />;
  return <NightSummaryCard night={night} score={score} duration={readMetric(report, 'sleepMin')} />;
}

function StressSection({ report, night }: { report: DayReport; night: Night }) {
  const navigation = useNavigation();
  const readMetric = useMetricReader();
  const curveQuery = useStressCurve(report.day.localDate);

  return (
    <QueryView query={curveQuery} skeleton={<CardSkeleton chartHeight={140} />}>
      {(curve) => (
        <SleepStressCard
          reading={readMetric(report, 'stress')}
          night={night}
          curve={curve}
          onOpenDetails={() => navigation.navigate('Stress')}
        />
      )}
    </QueryView>
  );
}

function BalanceSection({ report }: { report: DayReport }) {
  const navigation = useNavigation();
  const balanceQuery = useSleepBalance(report.day.localDate);

  return (
    <QueryView query={balanceQuery} skeleton={<CardSkeleton chartHeight={160} />}>
      {(balanceReport) => (
        <BalanceCard
          {...balanceReport}
          missingNightsMessage={describeMissingNights(report)}
          onOpenInfo={() => navigation.navigate('SleepBalanceInfo')}
        />
      )}
    </QueryView>
  );
}

function SleepCards({ report }: { report: DayReport }) {
  const date = report.day.localDate;
  const sleepDaysQuery = useSleepDays({ from: date, to: date });

  return (
    <QueryView query={sleepDaysQuery} skeleton={<CardSkeleton chartHeight={160} />}>
      {([sleepDay]) =>
        sleepDay && (
          <>
            <ScoreSection report={report} sleepDay={sleepDay} />
            {sleepDay.night && <StagesCard night={sleepDay.night} />}
            <DeferredContent>
              {sleepDay.night && <StressSection report={report} night={sleepDay.night} />}
              {sleepDay.naps.length > 0 && <NapsCard naps={sleepDay.naps} />}
              <BalanceSection report={report} />
              <TimingCard endDate={date} />
            </DeferredContent>
          </>
        )
      }
    </QueryView>
  );
}

export function SleepScreen() {
  return (
    <DayDetailPage title="Sleep" scoreKind="sleep">
      {(report) => <SleepCards report={report} />}
    </DayDetailPage>
  );
}
