import { useState } from 'react';
import { useController } from 'react-hook-form';
import { CalendarSheet } from '@/components/forms/Calendar.sheet';
import { DateStepper } from '@/components/forms/DateStepper';
import { Field } from '@/components/forms/Field';
import { useLocale } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { getEarlierDate, getYear } from '@/domain/dates';
import type { EntryFormValues } from '@/domain/journal/entry-schema';
import { formatRelativeDate } from '@/lib/format-date';
import { describeNight } from '../entry-text';

const PAST_YEAR_COUNT = 10;

export function DateField() {
  const today = useToday();
  const { firstWeekday } = useLocale();
  const { value, onChange } = useController<EntryFormValues, 'localDate'>({ name: 'localDate' }).field;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const minDate = getEarlierDate(value, `${getYear(today) - PAST_YEAR_COUNT}-01-01`);
  const pickerProps = { value, minDate, maxDate: today, onChange };
  return (
    <Field label="Date" help={describeNight(value)}>
      <DateStepper
        {...pickerProps}
        label={formatRelativeDate(value, today)}
        onOpenCalendar={() => setIsCalendarOpen(true)}
      />
      <CalendarSheet
        {...pickerProps}
        today={today}
        firstWeekday={firstWeekday}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      />
    </Field>
  );
}
