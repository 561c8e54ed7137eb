import { randomUUID } from 'node:crypto';
import type { Clock, DeviceServices } from '@/services/device/device.types';
import { createNodeFileService, createRecordingShareSheet } from './file-services';
import { openLibsqlDriver } from './libsql-driver';
import {
  createManualBackgroundScheduler,
  createManualLifecycle,
  createManualNetworkMonitor,
} from './manual-services';
import { createMemoryKeyValueStore, createMemorySecretStore } from './memory-stores';
import { createSimulatedClock } from './simulated-clock';
import { TEST_NOW, TEST_TIME_ZONE } from './test-time';

type TestDeviceOptions = Partial<
  Pick<DeviceServices, 'databases' | 'secrets' | 'keyValues' | 'locale' | 'signInBrowser'>
> & {
  clock?: Clock;
  /** The file that `openPersistent` opens. Defaults to an in-memory database. */
  databasePath?: string;
};

export type TestDeviceServices = ReturnType<typeof createTestDeviceServices>;

/** Creates device services for Node, with methods that trigger each operating-system event. */
export function createTestDeviceServices({ databasePath, ...overrides }: TestDeviceOptions = {}) {
  return {
    clock: createSimulatedClock({ start: Date.parse(TEST_NOW), timeZone: TEST_TIME_ZONE }),
    databases: {
      openPersistent: async () => openLibsqlDriver(databasePath),
      openInMemory: async () => openLibsqlDriver(),
    },
    secrets: createMemorySecretStore(),
    keyValues: createMemoryKeyValueStore(),
    network: createManualNetworkMonitor(),
    lifecycle: createManualLifecycle(),
    background: createManualBackgroundScheduler(),
    locale: {
      firstWeekday: 1,
      uses24HourClock: true,
      usesPounds: false,
    },
    files: createNodeFileService(),
    shareSheet: createRecordingShareSheet(),
    signInBrowser: { requestCode: async () => ({ outcome: 'cancelled' }) },
    appVersion: '1.0.0',
    createUuid: (): string => randomUUID(),
    ...overrides,
  } satisfies DeviceServices;
}
