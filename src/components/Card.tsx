import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';

const getCardClasses = tv({
  base: 'gap-3 rounded-3xl bg-surface p-4.5',
  variants: { isPressable: { true: 'active:opacity-70' } },
});

export interface CardProps extends PropsWithChildren {
  /** Makes the card one screen-reader stop with this sentence. Omit it if the card holds controls. */
  spokenLabel?: string;
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function Card({ spokenLabel, onPress, className, ...viewProps }: CardProps) {
  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={spokenLabel}
        onPress={() => onPress()}
        className={getCardClasses({ isPressable: true, className })}
        {...viewProps}
      />
    );
  }

  const isSingleStop = spokenLabel !== undefined;
  return (
    <View
      accessible={isSingleStop}
      role={isSingleStop ? 'group' : undefined}
      aria-label={spokenLabel}
      className={getCardClasses({ className })}
      {...viewProps}
    />
  );
}
