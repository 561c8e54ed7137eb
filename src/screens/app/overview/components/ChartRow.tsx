import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** Puts `chart` beside `children`, or below them when large text leaves it no room. */
export function ChartRow({ chart, children }: PropsWithChildren<{ chart: ReactNode }>) {
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="max-w-full min-w-[48%]">{children}</View>
      <View className="grow basis-24">{chart}</View>
    </View>
  );
}
