import { bytesToHex, hexToBytes } from '@noble/hashes/utils';
import type { SqlDriver, SqlValue } from '@/db/driver.types';
import type { DatabaseOpener } from '@/services/device/device.types';
import { sqliteDatabases } from '@/services/device/sqlite-databases';

/** Starts with a control character, so that no typed text matches it. */
const BLOB_PREFIX = '\u0001blob:';

function encodeValue(value: SqlValue): SqlValue {
  return value instanceof Uint8Array ? BLOB_PREFIX + bytesToHex(value) : value;
}

function decodeValue(value: unknown): unknown {
  const isBlob = typeof value === 'string' && value.startsWith(BLOB_PREFIX);
  return isBlob ? hexToBytes(value.slice(BLOB_PREFIX.length)) : value;
}

function storeBlobsAsText(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    async query(sql, parameters) {
      const rows = await driver.query(sql, parameters.map(encodeValue));
      return rows.map((row) => row.map(decodeValue));
    },
  };
}

/**
 * The web worker of expo-sqlite returns each blob as a view of WebAssembly memory, which the next
 * row overwrites. Text is copied, so the preview stores blobs as text.
 */
export const browserDatabases: DatabaseOpener = {
  openPersistent: async () => storeBlobsAsText(await sqliteDatabases.openPersistent()),
  openInMemory: async () => storeBlobsAsText(await sqliteDatabases.openInMemory()),
};
