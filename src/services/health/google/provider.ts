import type { HealthProvider } from '@/services/app-services.types';
import type { Clock, SignInBrowser } from '@/services/device/device.types';
import { createFetchDay } from '../day-reads';
import type { HealthSource } from '../health-source';
import type { TokenStore } from '../token-store';
import { createOAuthClient } from './auth/oauth-client';
import { createAuthorize } from './auth/sign-in';
import { createTokenManager } from './auth/token-manager';
import type { GoogleEndpoints } from './endpoints';
import { createApiClient } from './http/api-client';
import { createRateLimiter } from './http/rate-limiter';
import { createTransport } from './http/transport';
import { fetchLatestBand } from './readers/devices';
import { createFetchRange, MAX_RANGE_DAYS } from './readers/fetch-range';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Covers one backfill batch and a read of today. */
const BULK_HEADROOM_REQUEST_COUNT = 45;

interface GoogleHealthProviderOptions {
  /** Without one, sign-in rejects with `notConfigured`. */
  clientId: string | undefined;
  redirectUri: string;
  endpoints: GoogleEndpoints;
  signInBrowser: SignInBrowser;
  clock: Clock;
  fetch?: typeof fetch;
  timeoutMs?: number;
}

/** Creates the client of the Google Health API v4. */
export function createGoogleHealthProvider(options: GoogleHealthProviderOptions): HealthProvider {
  const { clock, endpoints, fetch = globalThis.fetch, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  // The quota is per user, so every source shares one limiter.
  const rateLimiter = createRateLimiter(clock);
  const transport = createTransport({ fetch, clock, rateLimiter, timeoutMs });
  const oauthClient = createOAuthClient({ ...options, transport });

  function createSource(tokenStore: TokenStore): HealthSource {
    const tokenManager = createTokenManager({ tokenStore, oauthClient, clock });
    const apiClient = createApiClient({ apiUrl: endpoints.api, transport, tokenManager });
    const fetchRange = createFetchRange(apiClient, clock);
    return {
      maxRangeDays: MAX_RANGE_DAYS,
      authorize: createAuthorize(oauthClient, apiClient),
      refresh: tokenManager.refreshTokens,
      revoke: (tokens) => oauthClient.revokeToken(tokens.refreshToken),
      fetchDay: createFetchDay(fetchRange),
      fetchRange,
      fetchDevice: (signal) => fetchLatestBand(apiClient, signal),
      getBulkDelayMs: () => rateLimiter.getDelayMs(BULK_HEADROOM_REQUEST_COUNT),
    };
  }

  return {
    id: 'google-health',
    displayName: 'Google Health',
    manualRevokeHint: 'To finish, open myaccount.google.com/connections and remove Dawnline.',
    createSource,
  };
}
