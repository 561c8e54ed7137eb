import { Pressable, View } from 'react-native';
import { cn, tv } from 'tailwind-variants';
import { AppText } from './AppText';
import type { ChoiceValue, SingleChoiceProps } from './choice.types';

const getThumbClasses = tv({
  base: 'min-h-9 items-center justify-center rounded-[18px]',
  variants: {
    isSelected: { true: 'bg-segment' },
    isCompact: { true: 'min-w-14 px-3', false: 'min-w-11 px-1.5' },
  },
});

interface SegmentedControlProps<Value extends ChoiceValue> extends SingleChoiceProps<Value> {
  /** Pads the segments for use inside a row, where the control is only as wide as its labels. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-[22px] bg-default px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            // Unlike CSS, Yoga stretches a content-sized row whose children can grow.
            className={cn('rounded-3xl py-1 active:opacity-60', !isCompact && 'grow')}
          >
            <View className={getThumbClasses({ isSelected, isCompact })}>
              <AppText variant="control" hasScaleLimit tone={isSelected ? 'default' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
