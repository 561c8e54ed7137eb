import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundScheduler } from './device.types';

const TASK_NAME = 'dawnline-sync';

/** A lower bound. The operating system chooses when the task runs. */
const MINIMUM_INTERVAL_MINUTES = 60;

export const backgroundScheduler: BackgroundScheduler = {
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await task();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    });
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
