import { useState } from 'react';
import { useLocale } from '@/contexts/runtime-context';
import { useSelectedDate } from '@/contexts/SelectedDateProvider';
import { getEarlierDate } from '@/domain/dates';
import { useFirstDataDate } from '@/hooks/useHistory';
import { formatRelativeDate } from '@/lib/format-date';
import { CalendarSheet } from './forms/Calendar.sheet';
import { DateStepper } from './forms/DateStepper';

/** Changes the selected day, between the first day with data and today. */
export function SelectedDateStepper({ className }: { className?: string }) {
  const { date, today, selectDate } = useSelectedDate();
  const { firstWeekday } = useLocale();
  const firstDate = useFirstDataDate().data ?? today;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const pickerProps = {
    value: date,
    minDate: getEarlierDate(firstDate, today),
    maxDate: today,
    onChange: selectDate,
  };
  return (
    <>
      <DateStepper
        {...pickerProps}
        label={formatRelativeDate(date, today)}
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
