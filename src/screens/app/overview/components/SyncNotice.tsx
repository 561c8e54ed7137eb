import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Watch from 'lucide-react-native/icons/watch';
import { View } from 'react-native';
import { AppButton, type ButtonAction } from '@/components/AppButton';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { useConnect } from '@/contexts/ConnectProvider';
import { useDataset, useRuntime } from '@/contexts/runtime-context';
import { useFirstDataDate } from '@/hooks/useHistory';
import { useSyncMessage } from '@/hooks/useSyncMessage';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { SyncMessage } from '@/lib/sync-messages';
import type { SyncProblem } from '@/services/sync/sync.types';

/** Null for the problems that the reconnect banner or the sync chip already shows. */
const PROBLEM_ICONS: Record<SyncProblem, LucideIcon | null> = {
  expired: null,
  revoked: null,
  offline: null,
  accountNotLinked: Watch,
  rateLimited: Clock,
  unavailable: Clock,
  malformed: CircleAlert,
  unexpected: CircleAlert,
  diskFull: HardDrive,
};

/** True once a finished sync has found neither a band nor any data. */
function useIsAccountEmpty(): boolean {
  const status = useSyncStatus().data;
  const firstDataDate = useFirstDataDate().data;
  if (!status?.connection?.lastSyncAt || status.jobs.backfill) return false;
  return status.device === null && firstDataDate === null;
}

/** Explains why no new data arrives, and what to do about it. */
export function SyncNotice() {
  const syncMessage = useSyncMessage(useDataset());
  const serviceName = useRuntime().healthProvider.displayName;
  const isAccountEmpty = useIsAccountEmpty();
  const { connect, isConnecting } = useConnect();
  const switchAccount = { label: 'Use another account', onPress: connect, isBusy: isConnecting };

  if (syncMessage) {
    const { problem, title, message } = syncMessage;
    const icon = PROBLEM_ICONS[problem];
    const action = problem === 'accountNotLinked' ? switchAccount : undefined;
    return icon && <NoticeCard icon={icon} title={title} message={message} action={action} />;
  }
  if (!isAccountEmpty) return null;
  return (
    <NoticeCard
      icon={Watch}
      title="No band in this account"
      message={`Pair your band with ${serviceName} and let it sync, then refresh here.`}
      action={switchAccount}
    />
  );
}

interface NoticeCardProps extends SyncMessage {
  icon: LucideIcon;
  action?: ButtonAction;
}

function NoticeCard({ icon, title, message, action }: NoticeCardProps) {
  return (
    <View role="status" aria-live="polite">
      <Card
        spokenLabel={`${title}. ${message}`}
        footer={action && <AppButton isCompact variant="secondary" {...action} />}
      >
        <CardHeader icon={icon} color="muted" title={title} subtitle={message} />
      </Card>
    </View>
  );
}
