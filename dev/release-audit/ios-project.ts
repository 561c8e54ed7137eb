import { readFile } from 'node:fs/promises';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { listLinkedPackages } from './linked-packages';
import type { IosProject } from './release.types';

export async function readIosProject(projectDirectory: string): Promise<IosProject> {
  const sourceDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const readPlist = async (fileName: string) =>
    plist.parse(await readFile(path.join(sourceDirectory, fileName), 'utf8'));
  return {
    linkedPackages: (await listLinkedPackages('ios')).map(({ name }) => name),
    infoPlist: await readPlist('Info.plist'),
    entitlements: await readPlist(`${path.basename(sourceDirectory)}.entitlements`),
    privacyManifest: await readPlist('PrivacyInfo.xcprivacy'),
  };
}
