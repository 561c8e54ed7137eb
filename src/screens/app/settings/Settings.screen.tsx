import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';

export function SettingsScreen() {
  return <AppPage header={<TabHeader title="Settings" />} />;
}
