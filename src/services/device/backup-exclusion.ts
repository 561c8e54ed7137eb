import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { DatabaseOpener } from './device.types';

/** The documented default root of react-native-mmkv. */
const MMKV_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;

/** Android needs no call: its manifest disables backup and device transfer for the whole app. */
async function excludeUserDataFromBackups(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await Promise.all(
    [defaultDatabaseDirectory, MMKV_DIRECTORY].map((directory) =>
      mkdir(directory, { NSURLIsExcludedFromBackupKey: true }),
    ),
  );
}

/** Excludes the database and the settings from iCloud backups before the database is opened. */
export function addBackupExclusion(databases: DatabaseOpener): DatabaseOpener {
  return {
    ...databases,
    async openPersistent() {
      await excludeUserDataFromBackups();
      return databases.openPersistent();
    },
  };
}
