import { inspect } from 'node:util';
import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { createDeferred, yieldToEventLoop } from '@test/support/async';
import { createHarness, NOW, STORED_TOKENS } from './support/harness';
import { createErrorResponse, createJsonResponse, createTokenResponse } from './support/responses';

const refuseStoredToken = ({ headers }) =>
  headers.Authorization === 'Bearer access-1' ? createErrorResponse(401) : createJsonResponse({});

const listAuthorizations = (requests) => requests.map(({ headers }) => headers.Authorization);

async function startPendingRefresh() {
  const response = createDeferred();
  const harness = createHarness({
    handleApi: refuseStoredToken,
    handleOAuth: () => response.promise,
  });
  const result = harness.fetchRange();
  await yieldToEventLoop();
  return { ...harness, result, sendTokenResponse: response.resolve };
}

test('uses a valid stored token without a refresh', async () => {
  const { fetchRange, apiRequests, oauthRequests } = createHarness();
  await fetchRange();
  expect(listAuthorizations(apiRequests)).toEqual(['Bearer access-1']);
  expect(oauthRequests).toEqual([]);
});

test('refreshes ahead of expiry', async () => {
  const { fetchRange, clock, apiRequests, oauthRequests } = createHarness();
  clock.advanceTo(STORED_TOKENS.expiresAt - 30_000);
  await fetchRange();
  expect(oauthRequests[0].form).toEqual({
    grant_type: 'refresh_token',
    refresh_token: 'refresh-1',
    client_id: 'client-1',
  });
  expect(listAuthorizations(apiRequests)).toEqual(['Bearer access-2']);
});

test('concurrent 401s share one refresh, and each request is repeated', async () => {
  const { fetchRange, apiRequests, oauthRequests } = createHarness({
    handleApi: refuseStoredToken,
  });
  await Promise.all([fetchRange('steps'), fetchRange('sleep'), fetchRange('hrvMs')]);
  expect(oauthRequests).toHaveLength(1);
  expect(apiRequests).toHaveLength(6);
});

test('concurrent refresh calls share one request', async () => {
  const { source, oauthRequests } = createHarness();
  await Promise.all([source.refresh(), source.refresh()]);
  expect(oauthRequests).toHaveLength(1);
});

test('a 401 that arrives after the refresh uses the new token', async () => {
  const lateResponse = createDeferred();
  const handleApi = jest.fn(refuseStoredToken).mockReturnValueOnce(lateResponse.promise);
  const { fetchRange, oauthRequests } = createHarness({ handleApi });
  const lateResult = fetchRange();
  await fetchRange();
  lateResponse.resolve(createErrorResponse(401));
  await lateResult;
  expect(oauthRequests).toHaveLength(1);
});

test('a 401 with a fresh token rejects with revoked', async () => {
  const { fetchRange, apiRequests } = createHarness({ handleApi: () => createErrorResponse(401) });
  await expect(fetchRange()).rejects.toMatchObject({ kind: 'revoked' });
  expect(listAuthorizations(apiRequests)).toEqual(['Bearer access-1', 'Bearer access-2']);
});

test('an empty token store rejects with expired', async () => {
  await expect(createHarness({ tokens: null }).fetchRange()).rejects.toMatchObject({
    kind: 'expired',
  });
});

test('a token store failure is not a refusal', async () => {
  const { fetchRange, tokenStore } = createHarness();
  jest.spyOn(tokenStore, 'load').mockRejectedValue(new Error('Keychain is locked'));
  await expect(fetchRange()).rejects.toMatchObject({ kind: 'unavailable' });
});

test('stores a rotated refresh token', async () => {
  const { source, tokenStore } = createHarness({
    handleOAuth: () => createTokenResponse({ refresh_token: 'refresh-2' }),
  });
  await source.refresh();
  expect(await tokenStore.load()).toEqual({
    accessToken: 'access-2',
    refreshToken: 'refresh-2',
    expiresAt: NOW + HOUR_MS,
  });
});

test('case 20: of 503, 200 without a refresh token and invalid_grant, only the last expires', async () => {
  const responses = [
    createErrorResponse(503),
    createTokenResponse(),
    createJsonResponse({ error: 'invalid_grant' }, 400),
  ];
  const { fetchRange, clock, tokenStore } = createHarness({ handleOAuth: () => responses.shift() });
  clock.advanceBy(DAY_MS);
  await expect(fetchRange()).rejects.toMatchObject({ kind: 'unavailable' });
  await fetchRange();
  expect(await tokenStore.load()).toMatchObject({
    accessToken: 'access-2',
    refreshToken: 'refresh-1',
  });
  clock.advanceBy(3 * DAY_MS);
  await expect(fetchRange()).rejects.toMatchObject({ kind: 'expired' });
});

test.each([
  ['invalid_client', 'expired', () => createJsonResponse({ error: 'invalid_client' }, 401)],
  ['HTTP 429', 'rateLimited', () => createJsonResponse({ error: 'invalid_grant' }, 429)],
  ['server_error', 'unavailable', () => createJsonResponse({ error: 'server_error' }, 400)],
  ['no network', 'offline', () => Promise.reject(new TypeError('fetch failed'))],
  ['a captive portal', 'offline', () => new Response('<html>', { status: 401 })],
  ['no access token', 'malformed', () => createJsonResponse({})],
])('a refresh that gets %s rejects with %s and keeps the tokens', async (_, kind, handleOAuth) => {
  const { source, tokenStore } = createHarness({ handleOAuth });
  await expect(source.refresh()).rejects.toMatchObject({ kind });
  expect(await tokenStore.load()).toEqual(STORED_TOKENS);
});

test('a disconnect during a refresh is not undone', async () => {
  const { result, tokenStore, sendTokenResponse } = await startPendingRefresh();
  await tokenStore.clear();
  sendTokenResponse(createTokenResponse());
  await expect(result).rejects.toMatchObject({ kind: 'expired' });
  expect(await tokenStore.load()).toBeNull();
});

test('a new sign-in during a refresh is not overwritten', async () => {
  const { result, tokenStore, sendTokenResponse } = await startPendingRefresh();
  const newTokens = { ...STORED_TOKENS, accessToken: 'access-9', refreshToken: 'refresh-9' };
  await tokenStore.save(newTokens);
  sendTokenResponse(createTokenResponse());
  await result;
  expect(await tokenStore.load()).toEqual(newTokens);
});

test('an abort rejects its caller without cancelling the shared refresh', async () => {
  const { result, controller, tokenStore, sendTokenResponse } = await startPendingRefresh();
  controller.abort();
  await expect(result).rejects.toMatchObject({ kind: 'aborted' });
  sendTokenResponse(createTokenResponse());
  await yieldToEventLoop();
  expect(await tokenStore.load()).toMatchObject({ accessToken: 'access-2' });
});

test.each([
  ['a fetch error', { handleApi: () => Promise.reject(new TypeError('Bad header: access-1')) }],
  ['an API error', { handleApi: () => createErrorResponse(400, 'access-1') }],
  ['a body that is not JSON', { handleApi: () => new Response('access-1') }],
  [
    'an OAuth error',
    {
      handleApi: refuseStoredToken,
      handleOAuth: () => createJsonResponse({ error: 'refresh-1' }, 400),
    },
  ],
])('a token quoted in %s does not reach the error', async (_, options) => {
  const error = await createHarness(options)
    .fetchRange()
    .catch((reason) => reason);
  expect(error.name).toBe('HealthSourceError');
  expect(inspect(error)).not.toMatch(/access-1|refresh-1/);
});
