import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';
import { AboutSection } from './components/AboutSection';
import { ConnectionSection } from './components/ConnectionSection';
import { DataSection } from './components/DataSection';
import { PreferencesSection } from './components/PreferencesSection';

export function SettingsScreen() {
  return (
    <AppPage header={<TabHeader title="Settings" />}>
      <ConnectionSection />
      <PreferencesSection />
      <DataSection />
      <AboutSection />
    </AppPage>
  );
}
