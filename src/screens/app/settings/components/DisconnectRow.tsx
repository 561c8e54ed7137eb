import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { ListRow } from '@/components/ListRow';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { showToast } from '@/components/overlays/show-toast';
import { useConnect } from '@/contexts/ConnectProvider';
import { useRuntime } from '@/contexts/runtime-context';
import { useSingleMutation } from '@/hooks/useSingleMutation';

export function DisconnectRow() {
  const { account, healthProvider } = useRuntime();
  const { reportRevocation } = useConnect();
  const [isConfirming, setIsConfirming] = useState(false);

  const { start, isPending, variables } = useSingleMutation('disconnect', {
    mutationFn: account.disconnect,
    onSuccess({ revocation }, { deletesHistory }) {
      showToast(deletesHistory ? 'Disconnected, history deleted' : 'Disconnected, history kept');
      reportRevocation(revocation);
    },
    onError: () => showToast('Disconnecting didn’t finish. Please try again.'),
    onSettled: () => setIsConfirming(false),
  });

  const createAction = (deletesHistory: boolean) => ({
    isBusy: isPending && variables.deletesHistory === deletesHistory,
    onPress: () => start({ deletesHistory }),
  });

  return (
    <>
      <ListRow icon={Unlink} title="Disconnect" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Disconnect?"
        message={`Dawnline stops syncing and gives up its access to ${healthProvider.displayName}. You can keep the synced history on this phone or delete it. Your journal and plans stay either way.`}
        actions={[
          { label: 'Keep history', ...createAction(false) },
          { label: 'Delete history', variant: 'danger', ...createAction(true) },
        ]}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
