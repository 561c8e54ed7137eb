import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { showToast } from '@/components/overlays/show-toast';
import { useDataset, useRuntime } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { saveJournalEntries } from '@/db/journal.repository';
import { entryFormSchema, type EntryFormValues } from '@/domain/journal/entry-schema';
import { addTag } from '@/domain/journal/tags';
import type { JournalEntry } from '@/domain/records';

export interface EntryFormOptions {
  /** Null for a new entry. */
  entry: JournalEntry | null;
  knownTags: readonly string[];
  onDone: () => void;
}

export function useEntryForm({ entry, knownTags, onDone }: EntryFormOptions) {
  const { database, clock } = useDataset();
  const { device } = useRuntime();
  const today = useToday();
  // One id per form makes a repeated save an update.
  const [id] = useState(() => entry?.id ?? device.createUuid());

  const form = useForm<EntryFormValues>({
    resolver: zodResolver(entryFormSchema),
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

  const saveMutation = useMutation({
    mutationFn: ({ newTag, tags, ...fields }: EntryFormValues) => {
      const now = clock.now();
      const record: JournalEntry = {
        ...fields,
        id,
        tags: addTag(tags, newTag, knownTags),
        createdAt: entry?.createdAt ?? now,
        updatedAt: now,
      };
      return database.write((transaction) => saveJournalEntries(transaction, [record]));
    },
    onSuccess: () => showToast('Check-in saved'),
  });

  return {
    form,
    // A callback of `mutate` is dropped on unmount, so a slow save never closes a later sheet.
    saveEntry: form.handleSubmit((values) => saveMutation.mutate(values, { onSuccess: onDone })),
    isSaving: saveMutation.isPending,
    hasSaveFailed: saveMutation.isError,
  };
}
