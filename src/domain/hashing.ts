import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';

const SOURCE_HASH_LENGTH = 16;

export function computeSha256(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

/** Hashes a record's values, listed in a fixed order, to detect that it is unchanged. */
export function computeSourceHash(values: readonly unknown[]): string {
  return computeSha256(JSON.stringify(values)).slice(0, SOURCE_HASH_LENGTH);
}
