import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { AppButton } from '@/components/AppButton';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useToday } from '@/contexts/TimeProvider';
import type { JournalEntry } from '@/domain/records';
import { describeEntry } from '../entry-text';
import { useDeleteEntry } from '../hooks/useDeleteEntry';

interface DeleteEntryButtonProps {
  entry: JournalEntry;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entry, onDeleted }: DeleteEntryButtonProps) {
  const today = useToday();
  const deleteMutation = useDeleteEntry();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteEntry() {
    deleteMutation.mutate(entry.id, {
      onSuccess: onDeleted,
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <AppButton
        isCompact
        variant="quietDanger"
        icon={Trash}
        label="Delete check-in"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete check-in?"
        message={describeEntry(entry, today)}
        actions={[
          {
            label: 'Delete',
            variant: 'danger',
            isBusy: deleteMutation.isPending,
            onPress: deleteEntry,
          },
        ]}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
