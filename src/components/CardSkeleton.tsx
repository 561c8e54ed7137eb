import { View } from 'react-native';
import { Card } from './Card';

interface CardSkeletonProps {
  /** Height of a block that represents a chart. Omit it for a card without one. */
  chartHeight?: number;
  className?: string;
}

/** Not animated: it covers a local read, which ends before an animation would be noticed. */
export function CardSkeleton({ chartHeight, className }: CardSkeletonProps) {
  return (
    <Card spokenLabel="Loading" className={className}>
      <View className="flex-row items-center gap-2.5">
        <View className="size-8.5 rounded-full bg-default" />
        <View className="h-4 w-2/5 rounded-full bg-default" />
      </View>
      <View className="h-8 w-1/2 rounded-xl bg-default" />
      <View className="h-3 w-1/3 rounded-full bg-default" />
      {chartHeight !== undefined && (
        <View className="rounded-2xl bg-default" style={{ height: chartHeight }} />
      )}
    </Card>
  );
}
