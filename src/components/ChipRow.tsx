import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ChoiceValue, SingleChoiceProps } from './choice.types';
import { ChoiceChip } from './ChoiceChip';

/** A single choice that scrolls from edge to edge of a page or sheet and centers its selection. */
export function ChipRow<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const rowWidth = useRef(0);
  const chipCenters = useRef(new Map<Value | null, number>());
  const isMotionReduced = useReducedMotion();

  const centerSelection = useCallback(
    ({ animated }: { animated: boolean }) => {
      const center = chipCenters.current.get(value);
      if (center === undefined) return;
      scrollViewRef.current?.scrollTo({ x: Math.max(0, center - rowWidth.current / 2), animated });
    },
    [value],
  );

  useEffect(() => {
    centerSelection({ animated: !isMotionReduced });
  }, [centerSelection, isMotionReduced]);

  function handleRowLayout({ width }: LayoutRectangle) {
    rowWidth.current = width;
    centerSelection({ animated: false });
  }

  function handleChipLayout(chipValue: Value, { x, width }: LayoutRectangle) {
    chipCenters.current.set(chipValue, x + width / 2);
    if (chipValue === value) centerSelection({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => handleRowLayout(event.nativeEvent.layout)}
      // ScrollView's own flex style takes precedence over a class.
      style={{ flexGrow: 0, flexShrink: 0 }}
      className="-mx-4 -my-1"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map(({ value: chipValue, ...chipProps }) => (
        <ChoiceChip
          key={chipValue}
          role="radio"
          isSelected={chipValue === value}
          onPress={() => onChange(chipValue)}
          onLayout={(event) => handleChipLayout(chipValue, event.nativeEvent.layout)}
          {...chipProps}
        />
      ))}
    </ScrollView>
  );
}
