import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function WeightScreen() {
  return <AppPage header={<DetailHeader title="Weight" />} />;
}
