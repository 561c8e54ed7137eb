import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function PrivacyScreen() {
  return <AppPage header={<DetailHeader title="Privacy" />} />;
}
