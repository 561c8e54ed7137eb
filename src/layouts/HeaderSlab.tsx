import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

/** The surface of every header. It extends under the status bar and lays `children` out in a row. */
export function HeaderSlab({ className, children }: PropsWithChildren<{ className?: string }>) {
  return (
    <View className="rounded-b-3xl bg-surface px-4 pt-safe-or-3 pb-3.5">
      <View className={cn('mt-1.5 min-h-12 flex-row items-center gap-3', className)}>
        {children}
      </View>
    </View>
  );
}
