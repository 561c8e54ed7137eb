import { HOUR_MS } from '@/domain/dates';
import { createGoogleHealthProvider } from '@/services/health/google/provider';
import { createTokenStore, TOKEN_KEY } from '@/services/health/token-store';
import { createMemorySecretStore } from '@dev/node/memory-stores';
import { createSimulatedClock } from '@dev/node/simulated-clock';

export const NOW = Date.parse('2027-01-08T12:00:30Z');
export const RANGE = { from: '2027-01-05', to: '2027-01-07' };
export const STORED_TOKENS = {
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  expiresAt: NOW + HOUR_MS,
};

const ENDPOINTS = {
  authorization: 'https://service.test/authorize',
  token: 'https://service.test/token',
  revocation: 'https://service.test/revoke',
  api: 'https://service.test/v4',
};
const ROLL_UP_TYPES = ['steps', 'activeMin', 'zoneMin', 'heartRate'];

export const createJsonResponse = (body, status = 200, headers = {}) =>
  new Response(JSON.stringify(body), { status, headers });

export const createErrorResponse = (status, reason?) =>
  createJsonResponse({ error: { code: status, details: reason && [{ reason }] } }, status);

export const createTokenResponse = (fields = {}) =>
  createJsonResponse({ access_token: 'access-2', expires_in: 3600, ...fields });

export const createPage = (type, points) => ({
  [ROLL_UP_TYPES.includes(type) ? 'rollupDataPoints' : 'dataPoints']: points,
});

export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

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
    endpoints: ENDPOINTS,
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
