import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function SleepScreen() {
  return <AppPage header={<DetailHeader title="Sleep" />} />;
}
