import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function PatternsScreen() {
  return <AppPage header={<DetailHeader title="Patterns" />} />;
}
