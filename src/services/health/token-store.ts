import type { Instant } from '@/domain/dates';
import type { SecretStore } from '@/services/device/device.types';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  expiresAt: Instant;
}

export interface TokenStore {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** The secure-store key. The connection table references the tokens by it. */
export const TOKEN_KEY = 'dawnline.tokens';

/** Stores the tokens as one entry, so that a kill cannot leave a mismatched pair. */
export function createTokenStore(secrets: SecretStore): TokenStore {
  return {
    async load() {
      const json = await secrets.getItem(TOKEN_KEY);
      return json === null ? null : (JSON.parse(json) as Tokens);
    },
    save: (tokens) => secrets.setItem(TOKEN_KEY, JSON.stringify(tokens)),
    clear: () => secrets.deleteItem(TOKEN_KEY),
  };
}
