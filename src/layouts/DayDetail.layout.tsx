import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { CardSkeleton } from '@/components/CardSkeleton';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { useSelectedDate } from '@/contexts/SelectedDateProvider';
import type { DayReport } from '@/domain/day-report.types';
import type { ScoreKind } from '@/domain/scores/score-kinds';
import { useDayReport } from '@/hooks/useDayReport';
import { formatLongDate } from '@/lib/format-date';
import { AppPage } from './AppPage.layout';
import { DetailHeader } from './DetailHeader';

interface DayDetailPageProps {
  title: string;
  /** Adds the (i) button that opens this score's arithmetic. */
  scoreKind?: ScoreKind;
  children: (report: DayReport) => ReactNode;
}

/** The frame of a pushed screen about the selected day. */
export function DayDetailPage({ title, scoreKind, children }: DayDetailPageProps) {
  const navigation = useNavigation();
  const { date, today } = useSelectedDate();
  const reportQuery = useDayReport(date);

  const infoButton = scoreKind && (
    <IconButton
      icon={Info}
      label="How it adds up"
      onPress={() => navigation.navigate('ScoreInfo', { kind: scoreKind })}
    />
  );
  return (
    <AppPage
      header={
        <DetailHeader title={title} subtitle={formatLongDate(date, today)} trailing={infoButton} />
      }
    >
      <QueryView query={reportQuery} skeleton={<CardSkeleton chartHeight={160} />}>
        {children}
      </QueryView>
    </AppPage>
  );
}
