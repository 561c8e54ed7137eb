import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';

export function WorkoutScreen() {
  return <AppPage header={<DetailHeader title="Workout" />} />;
}
