import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from '@dev/node/expo-cli';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'src', 'tsconfig.json'];

/** Generates both native projects in a copy, so that the working tree is left unchanged. */
export async function prebuildCopy(copyDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_ROOT, input), path.join(copyDirectory, input), { recursive: true });
  }
  await symlink(path.join(PROJECT_ROOT, 'node_modules'), path.join(copyDirectory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], copyDirectory);
}
