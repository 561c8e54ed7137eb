import { MINUTE_MS } from '@/domain/dates';
import type { Clock } from '@/services/device/device.types';
import { HealthSourceError } from '@/services/health/health-source-error';
import type { Tokens, TokenStore } from '@/services/health/token-store';
import type { OAuthClient } from './oauth-client';

const EXPIRY_MARGIN_MS = MINUTE_MS;

export interface TokenManager {
  /** Returns the stored access token, refreshing it first when it is about to expire. */
  getAccessToken(): Promise<string>;
  /** Returns the successor of `staleToken`. All of its holders share one refresh request. */
  replaceAccessToken(staleToken: string): Promise<string>;
  refreshTokens(): Promise<void>;
}

interface TokenManagerOptions {
  tokenStore: TokenStore;
  oauthClient: OAuthClient;
  clock: Clock;
}

/** A keychain failure is not a refusal. No `cause`: a parse error can quote the stored tokens. */
function throwStoreError(): never {
  throw new HealthSourceError('unavailable', 'The token store is not accessible.');
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { tokenStore, oauthClient, clock } = options;
  const pendingByStaleToken = new Map<string, Promise<string>>();

  async function loadTokens(): Promise<Tokens> {
    const tokens = await tokenStore.load().catch(throwStoreError);
    if (!tokens) throw new HealthSourceError('expired', 'No tokens are stored.');
    return tokens;
  }

  async function fetchReplacement(staleToken: string): Promise<string> {
    const stored = await loadTokens();
    if (stored.accessToken !== staleToken) return stored.accessToken;

    const refreshed = await oauthClient.exchangeRefreshToken(stored.refreshToken);
    // Saving must not undo a disconnect or a new sign-in that happened during the request.
    await tokenStore.compareAndSet(stored, refreshed).catch(throwStoreError);
    return (await loadTokens()).accessToken;
  }

  function replaceAccessToken(staleToken: string): Promise<string> {
    let pending = pendingByStaleToken.get(staleToken);
    if (!pending) {
      pending = fetchReplacement(staleToken).finally(() => pendingByStaleToken.delete(staleToken));
      pendingByStaleToken.set(staleToken, pending);
    }
    return pending;
  }

  return {
    async getAccessToken() {
      const { accessToken, expiresAt } = await loadTokens();
      const isExpiring = expiresAt - clock.now() <= EXPIRY_MARGIN_MS;
      return isExpiring ? replaceAccessToken(accessToken) : accessToken;
    },
    replaceAccessToken,
    async refreshTokens() {
      await replaceAccessToken((await loadTokens()).accessToken);
    },
  };
}
