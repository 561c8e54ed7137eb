import { FormProvider, type FieldErrors } from 'react-hook-form';
import { AppButton } from '@/components/AppButton';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FieldError } from '@/components/forms/FieldError';
import { SampleEditNote } from '@/components/forms/SampleEditNote';
import { SheetBody } from '@/components/overlays/SheetBody';
import { useToday } from '@/contexts/TimeProvider';
import { deleteJournalEntry } from '@/db/journal.repository';
import type { EntryFormValues } from '@/domain/journal/entry-schema';
import { formatList } from '@/lib/format-list';
import { describeEntry } from '../entry-text';
import { useEntryForm, type EntryFormOptions } from '../hooks/useEntryForm';
import { DateField } from './DateField';
import { NoteField } from './NoteField';
import { RatingField } from './RatingField';
import { TagsField } from './TagsField';

const VALIDATED_FIELDS = [
  { name: 'mood', noun: 'mood' },
  { name: 'energy', noun: 'energy' },
  { name: 'newTag', noun: 'the new tag' },
  { name: 'note', noun: 'the note' },
] as const;

const SAVE_FAILURE_MESSAGE = 'This check-in couldn’t be saved. It’s still here, so try again.';

/** Shown beside Save, because an invalid field may have scrolled out of view. */
function summarizeErrors(errors: FieldErrors<EntryFormValues>): string | undefined {
  const nouns = VALIDATED_FIELDS.filter(({ name }) => errors[name]).map(({ noun }) => noun);
  return nouns.length > 0 ? `To save, check ${formatList(nouns)}.` : undefined;
}

export function EntryForm(options: EntryFormOptions) {
  const { entry, knownTags, onDone } = options;
  const today = useToday();
  const { form, saveEntry, isSaving, hasSaveFailed } = useEntryForm(options);
  const { errors, isDirty, isSubmitted } = form.formState;

  const footer = (
    <>
      {isSubmitted && <FieldError message={summarizeErrors(errors)} />}
      {hasSaveFailed && <FieldError message={SAVE_FAILURE_MESSAGE} />}
      <AppButton label="Save check-in" isBusy={isSaving} onPress={saveEntry} />
    </>
  );

  return (
    <FormProvider {...form}>
      <SheetBody hasUnsavedChanges={isDirty} footer={footer}>
        <SampleEditNote />
        <DateField />
        <RatingField name="mood" label="Mood" words={['Low', 'Flat', 'Okay', 'Good', 'Great']} />
        <RatingField
          name="energy"
          label="Energy"
          words={['Drained', 'Tired', 'Steady', 'Lively', 'Charged']}
        />
        <TagsField knownTags={knownTags} />
        <NoteField />
        {entry && (
          <DeleteButton
            recordName="Check-in"
            description={describeEntry(entry, today)}
            deleteRecord={(transaction) => deleteJournalEntry(transaction, entry.id)}
            onDeleted={onDone}
          />
        )}
      </SheetBody>
    </FormProvider>
  );
}
