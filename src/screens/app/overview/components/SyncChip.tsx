import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Pressable, View } from 'react-native';
import { AppSpinner } from '@/components/AppSpinner';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useDataset } from '@/contexts/runtime-context';
import { useCurrentTime } from '@/contexts/TimeProvider';
import { useObservable } from '@/hooks/useObservable';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useRefresh } from '../hooks/useRefresh';
import { getSyncChipContent } from '../lib/sync-chip-content';

const STATE_ICONS = { paused: Pause, offline: CloudOff, idle: RefreshCw };

/** The refresh button. It also shows progress, so that a sync never moves the cards below it. */
export function SyncChip() {
  const status = useSyncStatus().data;
  const { isReadingToday, outcome } = useObservable(useDataset().sync.activity);
  const { now } = useCurrentTime();
  const { refresh, isRefreshing } = useRefresh();

  if (!status) return <View className="-my-1 h-11" />;
  if (!status.connection && !status.jobs.rebuild) return null;

  const { state, text } = getSyncChipContent({
    jobs: status.jobs,
    problem: outcome.problem,
    isReadingToday: isReadingToday || isRefreshing,
    lastSyncAt: status.connection?.lastSyncAt ?? null,
    now,
  });
  return (
    <Pressable
      role="button"
      aria-label={`Refresh. ${text}`}
      onPress={refresh}
      className="-my-1 min-h-11 max-w-full justify-center self-center py-1 active:opacity-60"
    >
      <View className="flex-row items-center gap-2 rounded-3xl bg-surface px-3.5 py-2">
        {state === 'working' ? (
          <AppSpinner size="sm" />
        ) : (
          <Icon icon={STATE_ICONS[state]} color="muted" size={16} />
        )}
        <AppText variant="caption" hasScaleLimit className="shrink font-medium">
          {text}
        </AppText>
        {state !== 'working' && (
          <AppText variant="caption" hasScaleLimit tone="link" className="pl-1 font-semibold">
            Refresh
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
