import { CardSkeleton } from '@/components/CardSkeleton';
import { QueryView } from '@/components/QueryView';
import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';
import { TagPatterns } from './components/TagPatterns';
import { useCheckInNights } from './hooks/useCheckInNights';

export function PatternsScreen() {
  const query = useCheckInNights();
  return (
    <AppPage header={<DetailHeader title="Patterns" subtitle="The night after each tag" />}>
      <QueryView query={query} skeleton={<CardSkeleton chartHeight={80} />}>
        {(checkIns) => <TagPatterns checkIns={checkIns} />}
      </QueryView>
    </AppPage>
  );
}
