import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDataset } from '@/contexts/runtime-context';
import type { Orm } from '@/db/database.types';
import { AppButton } from '../AppButton';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { showToast } from '../overlays/show-toast';

interface DeleteButtonProps {
  /** Capitalised, such as "Plan". */
  recordName: string;
  /** Restates the record in the confirmation. */
  description: string;
  deleteRecord: (transaction: Orm) => Promise<void>;
  onDeleted: () => void;
}

/** Deletes one record of the dataset on screen, after a confirmation. */
export function DeleteButton({
  recordName,
  description,
  deleteRecord,
  onDeleted,
}: DeleteButtonProps) {
  const { database } = useDataset();
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = recordName.toLowerCase();
  const { mutate, isPending } = useMutation({
    mutationFn: () => database.write(deleteRecord),
    onSuccess: () => showToast(`${recordName} deleted`),
    onError: () => showToast(`This ${noun} couldn’t be deleted. Please try again.`),
  });

  function confirmDelete() {
    mutate(undefined, { onSuccess: onDeleted, onSettled: () => setIsConfirming(false) });
  }

  return (
    <>
      <AppButton
        isCompact
        variant="quietDanger"
        icon={Trash}
        label={`Delete ${noun}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Delete ${noun}?`}
        message={description}
        actions={[
          { label: 'Delete', variant: 'danger', isBusy: isPending, onPress: confirmDelete },
        ]}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
