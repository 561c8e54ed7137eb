import { View } from 'react-native';
import { Sky, SkyPanel } from '@/components/art/Sky';
import { CardSkeleton } from '@/components/CardSkeleton';
import { useCurrentHour } from '@/contexts/TimeProvider';
import { HeroArc } from './HeroGauge';

/** Has the shape of the first cards, so that little moves when they replace it. */
export function DayCardsSkeleton() {
  const hour = useCurrentHour();
  return (
    <>
      <View aria-hidden className="overflow-hidden rounded-3xl p-4.5">
        <Sky hour={hour} />
        <View className="my-1 h-6 w-1/2 rounded-full bg-accent-foreground opacity-20" />
        <HeroArc value={null} />
        <SkyPanel className="gap-3">
          <View className="h-4.5 w-2/5 rounded-full bg-accent-foreground opacity-20" />
          <View className="h-3.5 w-4/5 rounded-full bg-accent-foreground opacity-20" />
        </SkyPanel>
      </View>
      <CardSkeleton />
      <CardSkeleton chartHeight={30} />
    </>
  );
}
