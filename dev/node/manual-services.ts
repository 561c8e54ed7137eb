import type {
  AppLifecycle,
  BackgroundScheduler,
  NetworkMonitor,
} from '@/services/device/device.types';

interface ManualNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createManualNetworkMonitor(): ManualNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    isOnline: async () => isCurrentlyOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}

interface ManualLifecycle extends AppLifecycle {
  enterForeground(): void;
}

export function createManualLifecycle(): ManualLifecycle {
  const listeners = new Set<() => void>();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground() {
      for (const listener of listeners) listener();
    },
  };
}

interface ManualBackgroundScheduler extends BackgroundScheduler {
  isEnabled(): boolean;
  runTask(): Promise<void>;
}

export function createManualBackgroundScheduler(): ManualBackgroundScheduler {
  let definedTask: (() => Promise<void>) | undefined;
  let isRegistered = false;
  return {
    defineTask(task) {
      definedTask = task;
    },
    async setEnabled(isEnabled) {
      isRegistered = isEnabled;
    },
    isEnabled: () => isRegistered,
    async runTask() {
      if (!definedTask) throw new Error('runTask was called before defineTask.');
      await definedTask();
    },
  };
}
