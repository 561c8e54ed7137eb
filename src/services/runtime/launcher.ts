import type { AppServices } from '@/services/app-services.types';
import { openAppRuntime, type AppRuntime } from './app-runtime';
import { createSettingsStore, type SettingsStore } from './settings-store';

interface Launcher {
  /** Available before the database opens, so that the first frame has the right theme. */
  settings: SettingsStore;
  openForDisplay(): Promise<AppRuntime>;
  runBackgroundSync(): Promise<void>;
}

/** Gives the UI and the background task one shared runtime, so that their syncs cannot collide. */
export function createLauncher(services: AppServices): Launcher {
  const { keyValues, locale, files } = services.device;
  const settings = createSettingsStore(keyValues, locale);
  let opening: Promise<AppRuntime> | null = null;

  function getRuntime(): Promise<AppRuntime> {
    opening ??= openAppRuntime(services, { settings }).catch((error: unknown) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  return {
    settings,
    async openForDisplay() {
      const runtime = await getRuntime();
      await runtime.setSampleMode(settings.get().sampleMode);
      // A receiving app can read a shared file after the share sheet closes, so files last until
      // the next launch. If deleting fails, the launch after that tries again.
      files.deleteTemporaryFiles().catch(() => undefined);
      return runtime;
    },
    async runBackgroundSync() {
      const runtime = await getRuntime();
      await runtime.userDataset.sync.runBackgroundCheck();
    },
  };
}
