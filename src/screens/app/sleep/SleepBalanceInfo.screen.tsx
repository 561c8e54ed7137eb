import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { WellnessNote } from '@/components/explanation/WellnessNote';
import { QueryView } from '@/components/QueryView';
import { SectionLabel } from '@/components/SectionLabel';
import { useSettings } from '@/contexts/runtime-context';
import type { DayReport } from '@/domain/day-report.types';
import { useSleepBalance } from '@/hooks/useSleepBalance';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import { BalanceHeadline } from './components/BalanceHeadline';
import { BalanceProgress } from './components/BalanceProgress';
import { CalculationCards } from './components/CalculationCards';
import { explainBalance } from './lib/balance-explanation';
import { describeMissingNights } from './lib/balance-text';
import { explainBedtime } from './lib/bedtime-explanation';

function BalanceExplanation({ report }: { report: DayReport }) {
  const { clock } = useSettings();
  const balanceQuery = useSleepBalance(report.day.localDate);

  return (
    <QueryView query={balanceQuery}>
      {({ balance, bedtime }) => (
        <>
          <Card>
            <CardHeader title="Sleep balance" />
            {balance.status === 'insufficientNights' ? (
              <BalanceProgress
                nightCount={balance.nights.length}
                message={describeMissingNights(report)}
              />
            ) : (
              <BalanceHeadline balance={balance} />
            )}
          </Card>
          <CalculationCards {...explainBalance(balance)} />
          {bedtime && (
            <>
              <SectionLabel>Bedtime tonight</SectionLabel>
              <CalculationCards {...explainBedtime(bedtime, clock)} />
            </>
          )}
          <WellnessNote />
        </>
      )}
    </QueryView>
  );
}

export function SleepBalanceInfoScreen() {
  return (
    <DayDetailPage title="How it adds up">
      {(report) => <BalanceExplanation report={report} />}
    </DayDetailPage>
  );
}
