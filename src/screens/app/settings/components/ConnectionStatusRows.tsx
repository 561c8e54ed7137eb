import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useDataset, useRuntime } from '@/contexts/runtime-context';
import { useCurrentTime } from '@/contexts/TimeProvider';
import { needsReconnect } from '@/domain/connection';
import type { Connection } from '@/domain/sync.types';
import { useSyncMessage } from '@/hooks/useSyncMessage';
import { formatTimeAgo } from '@/lib/format-time';

export function ConnectionStatusRows({ connection }: { connection: Connection }) {
  const { userDataset } = useRuntime();
  const { isSample } = useDataset();
  const { now } = useCurrentTime();
  const syncMessage = useSyncMessage(userDataset);
  const { mutate, isPending } = useMutation({ mutationFn: userDataset.sync.syncToday });

  const { lastSyncAt } = connection;
  const lastSyncText =
    lastSyncAt === null ? 'Not synced yet' : `Last synced ${formatTimeAgo(lastSyncAt, now)}`;
  const description = isSample ? 'Syncing is paused in sample mode' : lastSyncText;

  if (needsReconnect(connection)) {
    const title = connection.status === 'expired' ? 'Sign-in expired' : 'Access was removed';
    return <ListRow icon={CircleAlert} title={title} description={description} />;
  }

  const syncButton = !isSample && (
    <IconButton
      icon={RefreshCw}
      label="Sync now"
      variant="plain"
      color="link"
      isBusy={isPending}
      onPress={() => mutate()}
      className="-mr-3"
    />
  );
  return (
    <>
      <ListRow icon={Link} title="Connected" description={description} trailing={syncButton} />
      {syncMessage && (
        <ListRow icon={CircleAlert} title={syncMessage.title} description={syncMessage.message} />
      )}
    </>
  );
}
