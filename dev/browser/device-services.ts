import { randomUUID } from 'expo-crypto';
import { appLifecycle } from '@/services/device/app-lifecycle';
import { getAppVersion } from '@/services/device/app-version';
import type { DeviceServices } from '@/services/device/device.types';
import { createKeyValueStore } from '@/services/device/key-value-store';
import { networkMonitor } from '@/services/device/network-monitor';
import { signInBrowser } from '@/services/device/sign-in-browser';
import { systemClock } from '@/services/device/system-clock';
import { browserBackgroundScheduler } from './background-scheduler';
import { browserDatabases } from './databases';
import { browserFileService } from './file-service';
import { readBrowserLocaleSettings } from './locale-settings';
import { browserSecretStore } from './secret-store';
import { browserShareSheet } from './share-sheet';

/** Combines the app's device services that run in a browser with stand-ins for the others. */
export function createBrowserDeviceServices(): DeviceServices {
  return {
    clock: systemClock,
    databases: browserDatabases,
    secrets: browserSecretStore,
    keyValues: createKeyValueStore(),
    network: networkMonitor,
    lifecycle: appLifecycle,
    background: browserBackgroundScheduler,
    locale: readBrowserLocaleSettings(),
    files: browserFileService,
    shareSheet: browserShareSheet,
    signInBrowser,
    appVersion: getAppVersion(),
    createUuid: randomUUID,
  };
}
