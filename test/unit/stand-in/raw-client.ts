import { SCOPE_URLS } from '@dev/health-service/oauth/scopes';
import { startHealthService } from '@dev/health-service/server';
import { getWearerEndTime } from '@dev/health-service/wearer';
import { WEARER } from '@test/support/fixed-wearer';

// These tests use plain fetch, so that they do not share the app client's assumptions.

/** The example pair of RFC 7636, appendix B. */
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';
const CLIENT = { client_id: 'test-client', redirect_uri: 'com.example.app:/oauth2redirect' };

const runningServices = [];
afterEach(() => Promise.all(runningServices.splice(0).map((service) => service.close())));

export async function startService(options = {}) {
  const defaults = { wearer: WEARER, now: () => getWearerEndTime(WEARER) };
  const service = await startHealthService({ ...defaults, ...options });
  runningServices.push(service);
  return service;
}

export function postForm(url, fields = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

export function getAuthorizeUrl(service, overrides = {}) {
  const query = new URLSearchParams({
    ...CLIENT,
    response_type: 'code',
    scope: Object.values(SCOPE_URLS).join(' '),
    state: 'state-1',
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
    ...overrides,
  });
  return `${service.url}/authorize?${query}`;
}

/** Returns the query parameters of the redirect. */
export async function submitConsent(service, fields = {}) {
  const response = await postForm(getAuthorizeUrl(service), fields);
  return Object.fromEntries(new URL(response.headers.get('Location')).searchParams);
}

export async function exchangeCode(service, code, overrides = {}) {
  const fields = {
    ...CLIENT,
    grant_type: 'authorization_code',
    code,
    code_verifier: CODE_VERIFIER,
  };
  return (await postForm(`${service.url}/token`, { ...fields, ...overrides })).json();
}

function toCivilDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { date: { year, month, day } };
}

export function createClient(service, tokens) {
  const sendRequest = (path, init = {}) =>
    fetch(`${service.url}/v4/users/me/${path}`, {
      headers: {
        Authorization: `Bearer ${tokens.access_token}`,
        'Content-Type': 'application/json',
      },
      ...init,
    });
  const getJson = async (path, init) => (await sendRequest(path, init)).json();
  const postJson = (path, body) => getJson(path, { method: 'POST', body: JSON.stringify(body) });
  return {
    tokens,
    sendRequest,
    getJson,
    listPoints: (type, query) =>
      getJson(`dataTypes/${type}/dataPoints?${new URLSearchParams(query)}`),
    reconcilePoints: (type, query) =>
      getJson(`dataTypes/${type}/dataPoints:reconcile?${new URLSearchParams(query)}`),
    rollUpDays: (type, start, end, overrides) =>
      postJson(`dataTypes/${type}/dataPoints:dailyRollUp`, {
        range: { start: toCivilDate(start), end: toCivilDate(end) },
        windowSizeDays: 1,
        ...overrides,
      }),
    rollUpHeartRate: (start, end, overrides) =>
      postJson('dataTypes/heart-rate/dataPoints:rollUp', {
        range: { startTime: `${start}T00:00:00Z`, endTime: `${end}T00:00:00Z` },
        windowSize: '60s',
        pageSize: 10_000,
        ...overrides,
      }),
    async refreshToken() {
      const fields = {
        client_id: CLIENT.client_id,
        grant_type: 'refresh_token',
        refresh_token: tokens.refresh_token,
      };
      return (await postForm(`${service.url}/token`, fields)).json();
    },
    revokeToken: () => postForm(`${service.url}/revoke`, { token: tokens.refresh_token }),
  };
}

export async function signIn(service, consentFields = {}) {
  const { code } = await submitConsent(service, consentFields);
  return createClient(service, await exchangeCode(service, code));
}

export async function startAndSignIn(options = {}, consentFields = {}) {
  const service = await startService(options);
  return { service, client: await signIn(service, consentFields) };
}

export function getErrorReason(body) {
  return body.error?.details?.[0].reason;
}
