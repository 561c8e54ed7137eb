import { createHash } from 'node:crypto';

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/**
 * Encodes `claims` with a checksum over them and `purpose`. Decoding needs no server state, so a
 * token outlives the process. The checksum detects client mistakes; it is not a signature.
 */
export function encodeToken(purpose: string, claims: object): string {
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return `${payload}.${hashText(purpose + payload)}`;
}

/** Returns null unless `encodeToken` produced `token` for the same `purpose`. */
export function decodeToken<Claims>(purpose: string, token: string): Claims | null {
  const [payload = ''] = token.split('.');
  if (token !== `${payload}.${hashText(purpose + payload)}`) return null;
  return JSON.parse(Buffer.from(payload, 'base64url').toString()) as Claims;
}
