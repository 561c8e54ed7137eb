import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function FitnessAgeScreen() {
  return <AppPage header={<DetailHeader title="FitnessAge" />} />;
}
