import { useNavigation } from '@react-navigation/native';
import { CardSkeleton } from '@/components/CardSkeleton';
import { QueryView } from '@/components/QueryView';
import type { DayReport } from '@/domain/day-report.types';
import { useMetricReader } from '@/hooks/useDayReport';
import { useSleepBalance } from '@/hooks/useSleepBalance';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import { BalanceCard } from './components/BalanceCard';
import { MissingScoreCard } from './components/MissingScoreCard';
import { NapsCard } from './components/NapsCard';
import { NightSummaryCard } from './components/NightSummaryCard';
import { SleepStressCard } from './components/SleepStressCard';
import { StagesCard } from './components/StagesCard';
import { TimingCard } from './components/TimingCard';
import { useSleepDetail } from './hooks/useSleepDetail';
import { describeMissingNights } from './lib/balance-text';

function NightSection({ report }: { report: DayReport }) {
  const navigation = useNavigation();
  const readMetric = useMetricReader();
  const detailQuery = useSleepDetail(report.day.localDate);
  const score = readMetric(report, 'sleepScore');

  return (
    <QueryView query={detailQuery} skeleton={<CardSkeleton chartHeight={640} />}>
      {({ night, naps, stressCurve }) => (
        <>
          {score.value === null && <MissingScoreCard reading={score} />}
          {score.value !== null && night && (
            <>
              <NightSummaryCard
                night={night}
                score={score}
                duration={readMetric(report, 'sleepMin')}
              />
              <StagesCard night={night} />
              <SleepStressCard
                reading={readMetric(report, 'stress')}
                night={night}
                curve={stressCurve}
                onOpenDetails={() => navigation.navigate('Stress')}
              />
            </>
          )}
          {naps.length > 0 && <NapsCard naps={naps} />}
        </>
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

export function SleepScreen() {
  return (
    <DayDetailPage title="Sleep" scoreKind="sleep">
      {(report) => (
        <>
          <NightSection report={report} />
          <BalanceSection report={report} />
          <TimingCard endDate={report.day.localDate} />
        </>
      )}
    </DayDetailPage>
  );
}
