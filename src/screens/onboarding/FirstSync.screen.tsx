import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';

export function FirstSyncScreen() {
  return <AppPage header={<TabHeader title="FirstSync" />} />;
}
