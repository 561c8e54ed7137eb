import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ListRow } from '@/components/ListRow';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { showToast } from '@/components/overlays/show-toast';
import { useConnect } from '@/contexts/ConnectProvider';
import { useDataset, useRuntime } from '@/contexts/runtime-context';
import { useSingleMutation } from '@/hooks/useSingleMutation';

const WARNING =
  'This disconnects Dawnline and erases your history, journal, plans and settings from this phone. Without an export, your journal and plans can’t be brought back.';

export function DeleteAllRow() {
  const { account } = useRuntime();
  const { isSample } = useDataset();
  const { reportRevocation } = useConnect();
  const [isConfirming, setIsConfirming] = useState(false);

  const { start, isPending } = useSingleMutation('deleteAllData', {
    mutationFn: account.deleteAllData,
    onSuccess: ({ revocation }) => reportRevocation(revocation),
    onError: () => showToast('Deleting didn’t finish. Please try again.'),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow
        isDanger
        icon={Trash2}
        title="Delete all local data"
        description={isSample ? 'Your own data, not the sample' : undefined}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={isSample ? 'Delete all your own data?' : 'Delete all local data?'}
        message={WARNING}
        actions={[
          {
            label: 'Delete everything',
            variant: 'danger',
            isBusy: isPending,
            onPress: () => start(),
          },
        ]}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
