import { useForm } from 'react-hook-form';
import { useToday } from '@/contexts/TimeProvider';
import { saveJournalEntries } from '@/db/journal.repository';
import { entryFormSchema, type EntryFormValues } from '@/domain/journal/entry-schema';
import { addTag } from '@/domain/journal/tags';
import type { JournalEntry } from '@/domain/records';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { createFormResolver } from '@/lib/form-resolver';

export interface EntryFormOptions {
  /** Null for a new entry. */
  entry: JournalEntry | null;
  knownTags: readonly string[];
  onDone: () => void;
}

export function useEntryForm({ entry, knownTags, onDone }: EntryFormOptions) {
  const today = useToday();

  const form = useForm<EntryFormValues>({
    resolver: createFormResolver(entryFormSchema),
    mode: 'onChange',
    defaultValues: {
      localDate: entry?.localDate ?? today,
      mood: entry?.mood,
      energy: entry?.energy,
      tags: entry?.tags ?? [],
      newTag: '',
      note: entry?.note ?? '',
    },
  });

  const { saveRecord, ...saveState } = useSaveRecord({
    record: entry,
    recordName: 'Check-in',
    writeRecords: saveJournalEntries,
    onSaved: onDone,
  });

  return {
    form,
    saveEntry: form.handleSubmit(({ newTag, tags, ...fields }) =>
      saveRecord({ ...fields, tags: addTag(tags, newTag, knownTags) }),
    ),
    ...saveState,
  };
}
