import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ButtonAction } from '@/components/AppButton';
import { useConnect } from '@/contexts/ConnectProvider';
import { useRuntime } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { useDayReport } from '@/hooks/useDayReport';
import { useObservable } from '@/hooks/useObservable';
import { useSyncMessage } from '@/hooks/useSyncMessage';
import type { SyncMessage } from '@/lib/sync-messages';
import { getFirstSyncState } from '../first-sync-progress';

const LOADING_MESSAGE = {
  title: 'Getting today',
  message: 'Earlier days follow in the background.',
};

const NO_ACCESS_MESSAGE = {
  title: 'Nothing to read yet',
  message: 'Allow access to sleep, activity or measurements to see your day.',
};

/** The usual offline message refers to saved data, and none exists yet. */
const OFFLINE_MESSAGE = {
  title: 'You seem to be offline',
  message: 'Today loads as soon as you’re back online.',
};

/** Follows the first read of today, and opens Overview once it is stored. */
export function useFirstSync() {
  const { account, userDataset } = useRuntime();
  const { connect, isConnecting } = useConnect();
  const activity = useObservable(userDataset.sync.activity);
  const syncMessage = useSyncMessage(userDataset);
  const retry = useMutation({ mutationFn: userDataset.sync.syncToday });
  const state = getFirstSyncState(activity);
  // The cached report lags behind the database, and Overview would open on its unscored state.
  const isReportUnscored = useDayReport(useToday()).data?.scores === null;
  const isFinished = state === 'stored' && (!isReportUnscored || activity.outcome.problem !== null);

  useEffect(() => {
    if (isFinished) account.endFirstSync();
  }, [isFinished, account]);

  function describeState(): SyncMessage & { action?: ButtonAction } {
    if (state !== 'stopped') return LOADING_MESSAGE;

    const signInAction = { onPress: connect, isBusy: isConnecting };
    const retryAction = {
      label: 'Try again',
      onPress: () => retry.mutate(),
      isBusy: retry.isPending,
    };
    if (!syncMessage) {
      return { ...NO_ACCESS_MESSAGE, action: { ...signInAction, label: 'Allow access' } };
    }
    switch (syncMessage.problem) {
      case 'expired':
      case 'revoked':
        return { ...syncMessage, action: { ...signInAction, label: 'Reconnect' } };
      case 'accountNotLinked':
        return { ...syncMessage, action: { ...signInAction, label: 'Use another account' } };
      // The backoff blocks a manual retry, and the message gives the time of the automatic one.
      case 'rateLimited':
      case 'unavailable':
        return syncMessage;
      case 'offline':
        return { ...OFFLINE_MESSAGE, action: retryAction };
      default:
        return { ...syncMessage, action: retryAction };
    }
  }

  return { ...describeState(), activity, openOverview: account.endFirstSync };
}
