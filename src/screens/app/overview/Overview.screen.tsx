import { useDataset } from '@/contexts/runtime-context';
import { AppPage } from '@/layouts/AppPage.layout';
import { ConnectBanner } from './components/ConnectBanner';
import { DayCards } from './components/DayCards';
import { OverviewHeader } from './components/OverviewHeader';
import { RejectedRecordsNote } from './components/RejectedRecordsNote';
import { SyncChip } from './components/SyncChip';
import { SyncNotice } from './components/SyncNotice';
import { useRefresh } from './hooks/useRefresh';

/** Each part subscribes to its own data, so that sync progress never renders the cards. */
export function OverviewScreen() {
  const { isSample } = useDataset();
  const pullRefresh = useRefresh();

  return (
    <AppPage
      header={<OverviewHeader />}
      banner={<ConnectBanner />}
      onRefresh={pullRefresh.refresh}
      isRefreshing={pullRefresh.isRefreshing}
    >
      {!isSample && <SyncChip />}
      <SyncNotice />
      <DayCards />
      <RejectedRecordsNote />
    </AppPage>
  );
}
