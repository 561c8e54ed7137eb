import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function StressScreen() {
  return <AppPage header={<DetailHeader title="Stress" />} />;
}
