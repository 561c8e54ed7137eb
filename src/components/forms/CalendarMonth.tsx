import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';
import type { LocalDate } from '@/domain/dates';
import { formatLongDate, WEEKDAY_NAMES } from '@/lib/format-date';
import { AppText } from '../AppText';
import type { CalendarProps } from './date-picker.types';
import { buildMonthGrid } from './month-grid';

const getDayClasses = tv({
  base: 'size-11 items-center justify-center rounded-full',
  variants: { isSelected: { true: 'bg-accent' }, isDisabled: { true: 'opacity-30' } },
});

export function CalendarMonth({
  monthStart,
  value,
  minDate,
  maxDate,
  firstWeekday,
  onChange,
}: CalendarProps & { monthStart: LocalDate }) {
  const weekdayNames = [
    ...WEEKDAY_NAMES.slice(firstWeekday),
    ...WEEKDAY_NAMES.slice(0, firstWeekday),
  ];

  return (
    <View className="-mx-2.5">
      <View aria-hidden className="flex-row pb-1">
        {weekdayNames.map((name) => (
          <AppText
            key={name}
            variant="caption"
            hasScaleLimit
            tone="muted"
            className="flex-1 text-center font-medium"
          >
            {name.charAt(0)}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(monthStart, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} className="h-11 flex-row">
          {week.map((date, columnIndex) =>
            date ? (
              <CalendarDay
                key={date}
                date={date}
                isSelected={date === value}
                isDisabled={date < minDate || date > maxDate}
                onPress={() => onChange(date)}
              />
            ) : (
              <View key={columnIndex} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface CalendarDayProps {
  date: LocalDate;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function CalendarDay({ date, isSelected, isDisabled, onPress }: CalendarDayProps) {
  const dayOfMonth = Number(date.slice(-2));
  return (
    <Pressable
      role="button"
      aria-label={formatLongDate(date) + (isSelected ? ', selected' : '')}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-1 items-center active:opacity-50"
    >
      <View className={getDayClasses({ isSelected, isDisabled })}>
        <AppText variant="control" hasScaleLimit tone={isSelected ? 'inverse' : 'default'}>
          {dayOfMonth}
        </AppText>
      </View>
    </Pressable>
  );
}
