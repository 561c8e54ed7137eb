import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';

export function PlansScreen() {
  return <AppPage header={<TabHeader title="Plans" />} />;
}
