import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';

export function SetupScreen() {
  return <AppPage header={<TabHeader title="Setup" />} />;
}
