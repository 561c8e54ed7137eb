import { SCOPES } from '@/domain/data-types';
import { HOUR_MS } from '@/domain/dates';
import { getGoogleRedirect } from '@/services/health/google/redirect';
import { yieldToEventLoop } from '@test/support/async';
import { createHarness, NOW, STORED_TOKENS } from './support/harness';
import { createErrorResponse, createJsonResponse, createTokenResponse } from './support/responses';

const toScopeUrl = (name) => `https://www.googleapis.com/auth/googlehealth.${name}.readonly`;
const createBrowser = (response) => ({ requestCode: jest.fn(async () => response) });
const createGrantHandler = (scope?) => () =>
  createTokenResponse({ refresh_token: 'refresh-2', scope });

function startSignIn(options = {}) {
  const harness = createHarness({
    tokens: null,
    handleOAuth: createGrantHandler(),
    handleApi: () => createJsonResponse({ healthUserId: '42' }),
    ...options,
  });
  return { ...harness, result: harness.source.authorize(SCOPES) };
}

describe('authorize', () => {
  test('requests only the four read scopes', async () => {
    const signInBrowser = createBrowser({ outcome: 'cancelled' });
    await startSignIn({ signInBrowser }).result;
    expect(signInBrowser.requestCode).toHaveBeenCalledWith({
      authorizationEndpoint: 'https://service.test/authorize',
      clientId: 'client-1',
      redirectUri: 'app:/redirect',
      scopes: ['sleep', 'activity_and_fitness', 'health_metrics_and_measurements', 'settings'].map(
        toScopeUrl,
      ),
      extraParams: { access_type: 'offline', prompt: 'consent' },
    });
  });

  test('exchanges the code with the PKCE verifier and no secret', async () => {
    const { result, oauthRequests } = startSignIn();
    await result;
    expect(oauthRequests[0].form).toEqual({
      grant_type: 'authorization_code',
      code: 'code-1',
      code_verifier: 'verifier-1',
      client_id: 'client-1',
      redirect_uri: 'app:/redirect',
    });
  });

  test('returns the tokens and the account id after one API request', async () => {
    const { result, apiRequests } = startSignIn();
    expect(await result).toEqual({
      tokens: { accessToken: 'access-2', refreshToken: 'refresh-2', expiresAt: NOW + HOUR_MS },
      grantedScopes: SCOPES,
      accountId: '42',
    });
    expect(apiRequests).toMatchObject([
      { path: '/v4/users/me/identity', headers: { Authorization: 'Bearer access-2' } },
    ]);
  });

  test('stores nothing', async () => {
    const { result, tokenStore } = startSignIn();
    await result;
    expect(await tokenStore.load()).toBeNull();
  });

  test('reports only the scopes that were granted', async () => {
    const handleOAuth = createGrantHandler(`${toScopeUrl('settings')} ${toScopeUrl('sleep')}`);
    expect((await startSignIn({ handleOAuth }).result).grantedScopes).toEqual(['sleep', 'devices']);
  });

  test.each([{ outcome: 'cancelled' }, { outcome: 'failed', errorCode: 'access_denied' }])(
    'resolves to null on %j',
    async (response) => {
      expect(await startSignIn({ signInBrowser: createBrowser(response) }).result).toBeNull();
    },
  );

  const legacyAccountBody = { error: { message: 'Could not mint UberMint.' } };

  test.each([
    ['no client id', 'notConfigured', { clientId: undefined }],
    [
      'a redirect error',
      'signInFailed',
      { signInBrowser: createBrowser({ outcome: 'failed', errorCode: 'invalid_scope' }) },
    ],
    [
      'a browser error',
      'signInFailed',
      { signInBrowser: { requestCode: () => Promise.reject(new Error('No browser')) } },
    ],
    [
      'a refused code',
      'signInFailed',
      { handleOAuth: () => createJsonResponse({ error: 'invalid_grant' }, 400) },
    ],
    ['no refresh token', 'signInFailed', { handleOAuth: () => createTokenResponse() }],
    ['no granted scope', 'forbidden', { handleOAuth: createGrantHandler('') }],
    [
      'ACCOUNT_NOT_LINKED',
      'accountNotLinked',
      { handleApi: () => createErrorResponse(400, 'ACCOUNT_NOT_LINKED') },
    ],
    ['HTTP 412', 'accountNotLinked', { handleApi: () => createErrorResponse(412) }],
    [
      'a legacy account',
      'accountNotLinked',
      { handleApi: () => createJsonResponse(legacyAccountBody, 403) },
    ],
    ['an identity without an id', 'malformed', { handleApi: () => createJsonResponse({}) }],
  ])('%s rejects with %s', async (_, kind, options) => {
    await expect(startSignIn(options).result).rejects.toMatchObject({ kind });
  });

  const handleUnlinkedAccount = () => createErrorResponse(400, 'ACCOUNT_NOT_LINKED');

  async function listRevokedTokens(handleApi) {
    const { result, oauthRequests } = startSignIn({ handleApi });
    await expect(result).rejects.toThrow();
    await yieldToEventLoop();
    return oauthRequests.filter(({ path }) => path === '/revoke').map(({ form }) => form.token);
  }

  test('revokes the grant of an account without a health profile', async () => {
    expect(await listRevokedTokens(handleUnlinkedAccount)).toEqual(['refresh-2']);
  });

  test('keeps the grant when the identity request fails for another reason', async () => {
    expect(await listRevokedTokens(() => createErrorResponse(503))).toEqual([]);
  });

  test('reports the missing health profile when the revocation fails', async () => {
    const handleOAuth = ({ path }) =>
      path === '/revoke' ? createErrorResponse(503) : createGrantHandler()();
    const { result } = startSignIn({ handleApi: handleUnlinkedAccount, handleOAuth });
    await expect(result).rejects.toMatchObject({ kind: 'accountNotLinked' });
  });
});

describe('revoke', () => {
  const revokeWith = (response) =>
    createHarness({ handleOAuth: () => response }).source.revoke(STORED_TOKENS);

  test('posts the refresh token and leaves the store unchanged', async () => {
    const { source, oauthRequests, tokenStore } = createHarness({
      handleOAuth: () => new Response(''),
    });
    await source.revoke(STORED_TOKENS);
    expect(oauthRequests).toMatchObject([{ path: '/revoke', form: { token: 'refresh-1' } }]);
    expect(await tokenStore.load()).toEqual(STORED_TOKENS);
  });

  test('succeeds when the token is already invalid', async () => {
    await expect(
      revokeWith(createJsonResponse({ error: 'invalid_token' }, 400)),
    ).resolves.toBeUndefined();
  });

  test.each([
    ['a captive portal', 'offline', new Response('<html>')],
    ['HTTP 503', 'unavailable', createErrorResponse(503)],
    ['another OAuth error', 'malformed', createJsonResponse({ error: 'invalid_request' }, 400)],
  ])('%s rejects with %s', async (_, kind, response) => {
    await expect(revokeWith(response)).rejects.toMatchObject({ kind });
  });
});

describe('getGoogleRedirect', () => {
  const options = { clientId: '12-ab.apps.googleusercontent.com', applicationId: 'org.example' };

  test('uses the reversed client id on iOS', () => {
    expect(getGoogleRedirect({ ...options, platform: 'ios' })).toEqual({
      scheme: 'com.googleusercontent.apps.12-ab',
      uri: 'com.googleusercontent.apps.12-ab:/oauth2redirect',
    });
  });

  test.each([
    ['on Android', { platform: 'android' }],
    ['without a client id', { platform: 'ios', clientId: undefined }],
  ])('uses the application id %s', (_, overrides) => {
    expect(getGoogleRedirect({ ...options, ...overrides })).toEqual({
      scheme: 'org.example',
      uri: 'org.example:/oauthredirect',
    });
  });
});
