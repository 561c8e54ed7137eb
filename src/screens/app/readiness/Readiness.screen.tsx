import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function ReadinessScreen() {
  return <AppPage header={<DetailHeader title="Readiness" />} />;
}
