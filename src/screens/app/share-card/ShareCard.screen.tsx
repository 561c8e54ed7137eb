import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function ShareCardScreen() {
  return <AppPage header={<DetailHeader title="ShareCard" />} />;
}
