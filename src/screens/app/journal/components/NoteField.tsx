import { useController } from 'react-hook-form';
import { TextField } from '@/components/forms/TextField';
import { MAX_NOTE_LENGTH, type EntryFormValues } from '@/domain/journal/entry-schema';
import { countCodePoints } from '@/domain/text';
import { formatNumber } from '@/lib/format-number';

/** Has no `maxLength`, which counts UTF-16 code units and silently truncates pasted text. */
export function NoteField() {
  const { field, fieldState } = useController<EntryFormValues, 'note'>({ name: 'note' });
  return (
    <TextField
      multiline
      label="Note"
      placeholder="Anything worth remembering?"
      counter={`${formatNumber(countCodePoints(field.value))} / ${formatNumber(MAX_NOTE_LENGTH)}`}
      error={fieldState.error?.message}
      {...field}
    />
  );
}
