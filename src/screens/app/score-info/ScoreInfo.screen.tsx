import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function ScoreInfoScreen() {
  return <AppPage header={<DetailHeader title="ScoreInfo" />} />;
}
