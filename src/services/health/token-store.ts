import { createTaskQueue } from '@/db/task-queue';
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
  /** Saves `replacement` only if the refresh token of `expected` is still stored. */
  compareAndSet(expected: Tokens, replacement: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** The secure-store key. The connection table references the tokens by it. */
export const TOKEN_KEY = 'dawnline.tokens';

/** Stores the tokens as one entry, so that a kill cannot leave a mismatched pair. */
export function createTokenStore(secrets: SecretStore): TokenStore {
  // Serializes the writes, so that none lands between the two steps of `compareAndSet`.
  const { enqueue } = createTaskQueue();

  async function readTokens(): Promise<Tokens | null> {
    const json = await secrets.getItem(TOKEN_KEY);
    return json === null ? null : (JSON.parse(json) as Tokens);
  }

  const writeTokens = (tokens: Tokens) => secrets.setItem(TOKEN_KEY, JSON.stringify(tokens));

  return {
    load: readTokens,
    save: (tokens) => enqueue(() => writeTokens(tokens)),
    compareAndSet: (expected, replacement) =>
      enqueue(async () => {
        const stored = await readTokens();
        if (stored?.refreshToken === expected.refreshToken) await writeTokens(replacement);
      }),
    clear: () => enqueue(() => secrets.deleteItem(TOKEN_KEY)),
  };
}
