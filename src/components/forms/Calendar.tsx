import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { getEarlierDate, getLaterDate, getYear } from '@/domain/dates';
import { formatMonthYear } from '@/lib/format-date';
import { AppText } from '../AppText';
import { ChipRow } from '../ChipRow';
import { IconButton } from '../IconButton';
import { CalendarMonth } from './CalendarMonth';
import type { CalendarProps } from './date-picker.types';
import { getMonthStart } from './month-grid';

const MONTHS_PER_YEAR = 12;

/** A month grid. A range of more than a year also gets a row of years to jump between. */
export function Calendar(props: CalendarProps) {
  const [monthStart, setMonthStart] = useState(getMonthStart(props.value));
  const firstMonthStart = getMonthStart(props.minDate);
  const lastMonthStart = getMonthStart(props.maxDate);
  const hasYearRow = getMonthStart(firstMonthStart, MONTHS_PER_YEAR) <= lastMonthStart;

  function moveByMonths(monthCount: number) {
    const target = getMonthStart(monthStart, monthCount);
    setMonthStart(getEarlierDate(getLaterDate(target, firstMonthStart), lastMonthStart));
  }

  return (
    <View className="gap-3">
      {hasYearRow && (
        <ChipRow
          label="Year"
          options={listYearOptions(getYear(firstMonthStart), getYear(lastMonthStart))}
          value={getYear(monthStart)}
          onChange={(year) => moveByMonths((year - getYear(monthStart)) * MONTHS_PER_YEAR)}
        />
      )}
      <View className="flex-row items-center">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label="Previous month"
          isDisabled={monthStart <= firstMonthStart}
          onPress={() => moveByMonths(-1)}
        />
        <AppText
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="label"
          hasScaleLimit
          className="flex-1 text-center"
        >
          {formatMonthYear(monthStart)}
        </AppText>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label="Next month"
          isDisabled={monthStart >= lastMonthStart}
          onPress={() => moveByMonths(1)}
        />
      </View>
      <CalendarMonth monthStart={monthStart} {...props} />
    </View>
  );
}

function listYearOptions(firstYear: number, lastYear: number) {
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => ({
    value: firstYear + index,
    label: String(firstYear + index),
  }));
}
