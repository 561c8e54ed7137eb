import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceOption, ChoiceValue } from './choice.types';
import { ChoiceChip } from './ChoiceChip';

interface ChipGroupProps<Value extends ChoiceValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  values: readonly Value[];
  onChange: (values: NoInfer<Value>[]) => void;
  /** Shown after the options, such as an "Add tag" chip. */
  children?: ReactNode;
}

/** A multiple choice that wraps onto as many lines as it needs. */
export function ChipGroup<Value extends ChoiceValue>({
  label,
  options,
  values,
  onChange,
  children,
}: ChipGroupProps<Value>) {
  function toggleValue(value: Value) {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map(({ value, ...chipProps }) => (
        <ChoiceChip
          key={value}
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
          {...chipProps}
        />
      ))}
      {children}
    </View>
  );
}
