import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn, tv } from 'tailwind-variants';

const getCardClasses = tv({
  base: 'gap-3 rounded-3xl bg-surface p-4.5',
  variants: { isPressable: { true: 'active:opacity-70' } },
});

export interface CardProps extends PropsWithChildren {
  /** Makes the card one screen-reader stop with this sentence. Omit it if the card holds controls. */
  spokenLabel?: string;
  onPress?: () => void;
  /** A control below the content. It stays outside the card's own press area and spoken label. */
  footer?: ReactNode;
  className?: string;
  testID?: string;
}

export function Card({ footer, className, ...bodyProps }: CardProps) {
  if (!footer) return <CardBody {...bodyProps} className={className} />;
  return (
    <View className={cn('rounded-3xl bg-surface', className)}>
      <CardBody {...bodyProps} className="grow pb-3" />
      <View className="px-4.5 pb-4.5">{footer}</View>
    </View>
  );
}

function CardBody({ spokenLabel, onPress, className, ...viewProps }: Omit<CardProps, 'footer'>) {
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
