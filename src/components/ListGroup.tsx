import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A card of `ListRow`, `SwitchRow` and `CheckboxRow` elements. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <View className="overflow-hidden rounded-3xl bg-surface">
      {/* The negative margin clips the separator of the first row. */}
      <View className="-mt-px">{children}</View>
    </View>
  );
}
