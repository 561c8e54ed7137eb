import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '@dev/node/expo-cli';
import type { Platform } from './release.types';

interface LinkedPackage {
  name: string;
  directory: string;
}

async function runAutolinking<Output>(command: string, platform: Platform): Promise<Output> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT },
  );
  return JSON.parse(stdout) as Output;
}

/** Lists the Expo modules and React Native modules whose native code a build links. */
export async function listLinkedPackages(platform: Platform): Promise<LinkedPackage[]> {
  const [expoModules, { dependencies }] = await Promise.all([
    runAutolinking<Record<string, { path: string }>>('search', platform),
    runAutolinking<{ dependencies: Record<string, { root: string }> }>(
      'react-native-config',
      platform,
    ),
  ]);
  return [
    ...Object.entries(expoModules).map(([name, { path }]) => ({ name, directory: path })),
    ...Object.entries(dependencies).map(([name, { root }]) => ({ name, directory: root })),
  ];
}
