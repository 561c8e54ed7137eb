import { HOUR_MS } from '@/domain/dates';
import { createGoogleHealthProvider } from '@/services/health/google/provider';
import { createTokenStore, TOKEN_KEY } from '@/services/health/token-store';
import { getStandInEndpoints } from '@dev/health-service/endpoints';
import { createMemorySecretStore } from '@dev/node/memory-stores';
import { createSimulatedClock } from '@dev/node/simulated-clock';
import { createJsonResponse, createPage, createTokenResponse } from './responses';

export const NOW = Date.parse('2027-01-08T12:00:30Z');
export const RANGE = { from: '2027-01-05', to: '2027-01-07' };
export const STORED_TOKENS = {
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  expiresAt: NOW + HOUR_MS,
};

/** Creates the real client on a stub `fetch` that records each request. */
export function createHarness({
  handleApi = (_request) => createJsonResponse({}),
  handleOAuth = (_request) => createTokenResponse(),
  tokens = STORED_TOKENS,
  timeZone = 'UTC',
  ...providerOptions
} = {}) {
  const apiRequests = [];
  const oauthRequests = [];
  const clock = createSimulatedClock({ start: NOW, timeZone });
  const secrets = new Map(tokens ? [[TOKEN_KEY, JSON.stringify(tokens)]] : []);
  const tokenStore = createTokenStore(createMemorySecretStore(secrets));
  const controller = new AbortController();

  async function fetch(url, { body, ...init }) {
    const { pathname: path, searchParams } = new URL(url);
    if (path.startsWith('/v4/')) {
      const query = Object.fromEntries(searchParams);
      apiRequests.push({ ...init, path, query, body: body && JSON.parse(body) });
      return handleApi(apiRequests.at(-1));
    }
    oauthRequests.push({ ...init, path, form: Object.fromEntries(new URLSearchParams(body)) });
    return handleOAuth(oauthRequests.at(-1));
  }

  const source = createGoogleHealthProvider({
    clientId: 'client-1',
    redirectUri: 'app:/redirect',
    endpoints: getStandInEndpoints('https://service.test'),
    signInBrowser: {
      requestCode: async () => ({ outcome: 'granted', code: 'code-1', codeVerifier: 'verifier-1' }),
    },
    clock,
    fetch,
    ...providerOptions,
  }).createSource(tokenStore);

  const fetchRange = (type = 'steps', range = RANGE) =>
    source.fetchRange({ type, range }, controller.signal);

  return { source, fetchRange, clock, tokenStore, controller, apiRequests, oauthRequests };
}

/** Reads `type` from a service that always responds with `body`. */
export function readBody(type, body, { range = RANGE, ...options } = {}) {
  return createHarness({ ...options, handleApi: () => createJsonResponse(body) }).fetchRange(
    type,
    range,
  );
}

export function readPoints(type, points, options = {}) {
  return readBody(type, createPage(type, points), options);
}

export function readDevice(body) {
  const { source, controller } = createHarness({ handleApi: () => createJsonResponse(body) });
  return source.fetchDevice(controller.signal);
}
