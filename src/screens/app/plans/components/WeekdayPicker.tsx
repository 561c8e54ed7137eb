import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { AppText } from '@/components/AppText';
import { useLocale } from '@/contexts/runtime-context';
import type { Plan } from '@/domain/records';
import { getWeekdayName, listWeekdays } from '../plan-text';

const getDayClasses = tv({
  base: 'size-10 items-center justify-center rounded-full xs:size-11',
  variants: { isSelected: { true: 'bg-accent', false: 'bg-default' } },
});

interface WeekdayPickerProps {
  value: Plan['days'];
  onChange: (days: Plan['days']) => void;
}

/** The week on one line, as on a plan's card. The negative margin keeps each day 44 points wide. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const { firstWeekday } = useLocale();
  return (
    <View role="group" aria-label="Days" className="-mx-2.5 flex-row xs:-mx-1">
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        const otherDays = value.filter((day) => day !== weekday);
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? otherDays : [...otherDays, weekday].sort())}
            className="h-11 flex-1 items-center justify-center active:opacity-70"
          >
            <View className={getDayClasses({ isSelected })}>
              <AppText variant="control" hasScaleLimit tone={isSelected ? 'inverse' : 'default'}>
                {getWeekdayName(weekday).slice(0, 2)}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
