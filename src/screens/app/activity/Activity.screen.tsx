import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function ActivityScreen() {
  return <AppPage header={<DetailHeader title="Activity" />} />;
}
