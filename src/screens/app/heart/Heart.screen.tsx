import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function HeartScreen() {
  return <AppPage header={<DetailHeader title="Heart" />} />;
}
