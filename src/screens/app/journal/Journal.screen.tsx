import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';

export function JournalScreen() {
  return <AppPage header={<TabHeader title="Journal" />} />;
}
