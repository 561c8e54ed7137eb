import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';

export function WelcomeScreen() {
  return <AppPage header={<TabHeader title="Welcome" />} />;
}
