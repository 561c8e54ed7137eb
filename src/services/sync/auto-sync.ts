import { getToday } from '@/services/current-date';
import type { Clock, DeviceServices, Unsubscribe } from '@/services/device/device.types';
import { subscribeToMinutes } from '@/services/minute-ticks';
import type { SyncRunner } from './sync-runner';

/** Resumes the jobs when the backoff of the latest outcome ends. */
function subscribeToRetryTime(sync: SyncRunner, clock: Clock): Unsubscribe {
  let scheduledOutcome = sync.activity.get().outcome;
  let cancelTimer: Unsubscribe | undefined;

  const unsubscribe = sync.activity.subscribe(() => {
    const { outcome } = sync.activity.get();
    if (outcome === scheduledOutcome) return;
    scheduledOutcome = outcome;
    cancelTimer?.();
    if (outcome.retryAt !== null) {
      cancelTimer = clock.schedule(sync.resumeJobs, outcome.retryAt - clock.now());
    }
  });
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}

/** A read that was in flight while the app was suspended times out on resume, so it is repeated. */
async function syncTodayWithRetry(sync: SyncRunner): Promise<void> {
  const joinsEarlierRead = sync.activity.get().isReadingToday;
  const problem = await sync.syncToday();
  if (joinsEarlierRead && problem === 'offline') await sync.syncToday();
}

/** Syncs now, on each return to the app, at midnight, after a backoff and once back online. */
export function startAutoSync(
  sync: SyncRunner,
  { clock, lifecycle, network }: Pick<DeviceServices, 'clock' | 'lifecycle' | 'network'>,
): Unsubscribe {
  let syncedDate = getToday(clock);

  function syncNow(): void {
    syncedDate = getToday(clock);
    void syncTodayWithRetry(sync);
    void sync.runLocalWork();
  }

  function retryIfOffline(): void {
    if (sync.activity.get().outcome.problem === 'offline') void sync.resumeJobs();
  }

  function handleMinute(): void {
    if (getToday(clock) !== syncedDate) return syncNow();
    void sync.runLocalWork();
    // A timeout or a captive portal ends without any network event.
    retryIfOffline();
  }

  const subscriptions = [
    lifecycle.subscribeToForeground(syncNow),
    network.subscribe((isOnline) => isOnline && retryIfOffline()),
    subscribeToMinutes(clock, handleMinute),
    subscribeToRetryTime(sync, clock),
  ];
  syncNow();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
