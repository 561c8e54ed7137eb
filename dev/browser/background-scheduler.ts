import type { BackgroundScheduler } from '@/services/device/device.types';
import { previewGlobals } from './preview-globals';

/** Stored, because a registration with the operating system outlives the process. */
const REGISTRATION_KEY = 'backgroundTaskRegistered';

/** Runs the task only when `dawnlineRunBackgroundTask()` is called. */
export const browserBackgroundScheduler: BackgroundScheduler = {
  defineTask(task) {
    previewGlobals.dawnlineRunBackgroundTask = async () => {
      if (localStorage.getItem(REGISTRATION_KEY) !== 'true') {
        throw new Error('The background task is not registered.');
      }
      await task();
    };
  },
  setEnabled: async (isEnabled) => localStorage.setItem(REGISTRATION_KEY, String(isEnabled)),
};
