import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function SleepBalanceInfoScreen() {
  return <AppPage header={<DetailHeader title="SleepBalanceInfo" />} />;
}
