import { randomUUID } from 'expo-crypto';
import { appLifecycle } from './app-lifecycle';
import { getAppVersion } from './app-version';
import { backgroundScheduler } from './background-scheduler';
import { addBackupExclusion } from './backup-exclusion';
import type { DeviceServices } from './device.types';
import { fileService } from './file-service';
import { createKeyValueStore } from './key-value-store';
import { readLocaleSettings } from './locale-settings';
import { networkMonitor } from './network-monitor';
import { secretStore } from './secret-store';
import { shareSheet } from './share-sheet';
import { signInBrowser } from './sign-in-browser';
import { sqliteDatabases } from './sqlite-databases';
import { systemClock } from './system-clock';

/** Creates the device services of iOS and Android. */
export function createDeviceServices(): DeviceServices {
  return {
    clock: systemClock,
    databases: addBackupExclusion(sqliteDatabases),
    secrets: secretStore,
    keyValues: createKeyValueStore(),
    network: networkMonitor,
    lifecycle: appLifecycle,
    background: backgroundScheduler,
    locale: readLocaleSettings(),
    files: fileService,
    shareSheet,
    signInBrowser,
    appVersion: getAppVersion(),
    createUuid: randomUUID,
  };
}
