import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting any host, including for the download of its debugger. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs an Expo CLI command to completion. Rejects with its error output when it fails. */
export async function runExpo(args: string[], workingDirectory = PROJECT_ROOT): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    maxBuffer: Infinity,
  });
}
