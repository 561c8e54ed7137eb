import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '@/components/overlays/show-toast';
import { useDataset, useRuntime } from '@/contexts/runtime-context';
import type { Orm } from '@/db/database.types';
import type { Instant } from '@/domain/dates';

interface RecordIdentity {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
}

type EditableFields<Stored> = Omit<Stored, keyof RecordIdentity>;

interface SaveRecordOptions<Stored> {
  /** Null for a new record. */
  record: Stored | null;
  /** Capitalised, such as "Plan". */
  recordName: string;
  writeRecords: (
    transaction: Orm,
    records: (EditableFields<Stored> & RecordIdentity)[],
  ) => Promise<void>;
  onSaved: () => void;
}

/** Saves an editor's record to the dataset on screen. */
export function useSaveRecord<Stored extends RecordIdentity>({
  record,
  recordName,
  writeRecords,
  onSaved,
}: SaveRecordOptions<Stored>) {
  const { database, clock } = useDataset();
  const { device } = useRuntime();
  // One id per editor makes a repeated save an update.
  const [id] = useState(() => record?.id ?? device.createUuid());

  const { mutate, isPending, isError } = useMutation({
    mutationFn(fields: EditableFields<Stored>) {
      const now = clock.now();
      const identity = { id, createdAt: record?.createdAt ?? now, updatedAt: now };
      return database.write((transaction) =>
        writeRecords(transaction, [{ ...fields, ...identity }]),
      );
    },
    onSuccess: () => showToast(`${recordName} saved`),
  });

  return {
    // A callback of `mutate` is dropped on unmount, so a slow save never closes a later sheet.
    saveRecord: (fields: EditableFields<Stored>) => mutate(fields, { onSuccess: onSaved }),
    isSaving: isPending,
    hasSaveFailed: isError,
  };
}
