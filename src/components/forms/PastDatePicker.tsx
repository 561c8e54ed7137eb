import { useState } from 'react';
import { useLocale } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { formatRelativeDate } from '@/lib/format-date';
import { CalendarSheet } from './Calendar.sheet';
import type { DatePickerProps } from './date-picker.types';
import { DateStepper } from './DateStepper';

interface PastDatePickerProps extends Omit<DatePickerProps, 'maxDate'> {
  className?: string;
}

/** A stepper, with its calendar, for a date from `minDate` to today. */
export function PastDatePicker({ className, ...rangeProps }: PastDatePickerProps) {
  const today = useToday();
  const { firstWeekday } = useLocale();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const pickerProps = { ...rangeProps, maxDate: today };
  return (
    <>
      <DateStepper
        {...pickerProps}
        label={formatRelativeDate(pickerProps.value, today)}
        onOpenCalendar={() => setIsCalendarOpen(true)}
        className={className}
      />
      <CalendarSheet
        {...pickerProps}
        today={today}
        firstWeekday={firstWeekday}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
