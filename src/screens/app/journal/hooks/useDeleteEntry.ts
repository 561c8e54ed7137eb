import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/overlays/show-toast';
import { useDataset } from '@/contexts/runtime-context';
import { deleteJournalEntry } from '@/db/journal.repository';

export function useDeleteEntry() {
  const { database } = useDataset();
  return useMutation({
    mutationFn: (id: string) =>
      database.write((transaction) => deleteJournalEntry(transaction, id)),
    onSuccess: () => showToast('Check-in deleted'),
    onError: () => showToast('This check-in couldn’t be deleted. Please try again.'),
  });
}
