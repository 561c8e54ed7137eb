import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';

export function TrendsScreen() {
  return <AppPage header={<TabHeader title="Trends" />} />;
}
