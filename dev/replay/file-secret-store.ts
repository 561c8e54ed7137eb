import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import type { SecretStore } from '@/services/device/device.types';

/** Keeps the stand-in's tokens beside a replay database, one file per key. */
export function createFileSecretStore(pathPrefix: string): SecretStore {
  const getPath = (key: string) => `${pathPrefix}.${key}`;
  return {
    getItem: async (key) => (existsSync(getPath(key)) ? readFile(getPath(key), 'utf8') : null),
    setItem: (key, value) => writeFile(getPath(key), value, { mode: 0o600 }),
    deleteItem: (key) => rm(getPath(key), { force: true }),
  };
}
