import { useEffect } from 'react';
import { useDataset, useRuntime } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { startAutoSync } from '@/services/sync/auto-sync';
import { useDayReport } from './useDayReport';
import { useConnection } from './useSyncStatus';

/** Keeps the dataset on screen in sync, starting once today has been read for display. */
export function useAutoSync(): void {
  const { device, userDataset } = useRuntime();
  const { sync } = useDataset();
  const isTodayShown = !useDayReport(useToday()).isPending;
  const connection = useConnection(userDataset).data;
  const isConnected = connection === undefined ? undefined : connection !== null;

  useEffect(
    () => (isTodayShown ? startAutoSync(sync, device) : undefined),
    [isTodayShown, sync, device],
  );

  useEffect(() => {
    if (isConnected !== undefined) void device.background.setEnabled(isConnected);
  }, [isConnected, device]);
}
