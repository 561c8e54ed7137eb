import { useController } from 'react-hook-form';
import { Field } from '@/components/forms/Field';
import { PastDatePicker } from '@/components/forms/PastDatePicker';
import { useToday } from '@/contexts/TimeProvider';
import { getEarlierDate, getYear } from '@/domain/dates';
import type { EntryFormValues } from '@/domain/journal/entry-schema';
import { describeNight } from '../entry-text';

const PAST_YEAR_COUNT = 10;

export function DateField() {
  const { field } = useController<EntryFormValues, 'localDate'>({ name: 'localDate' });
  const firstDate = `${getYear(useToday()) - PAST_YEAR_COUNT}-01-01`;
  return (
    <Field label="Date" help={describeNight(field.value)}>
      <PastDatePicker
        value={field.value}
        minDate={getEarlierDate(field.value, firstDate)}
        onChange={field.onChange}
      />
    </Field>
  );
}
