import { HOUR_MS } from '@/domain/dates';
import { SCOPE_URLS } from '@dev/health-service/oauth/scopes';
import { getWearerEndTime } from '@dev/health-service/wearer';
import { WEARER } from '@test/support/fixed-wearer';
import {
  createClient,
  exchangeCode,
  getAuthorizeUrl,
  getErrorReason,
  postForm,
  startAndSignIn,
  startService,
  submitConsent,
} from './raw-client';

describe('/authorize', () => {
  test('an empty form signs in as the wearer with every scope', async () => {
    const { client } = await startAndSignIn();
    expect(client.tokens.scope.split(' ')).toEqual(Object.values(SCOPE_URLS));
    expect(await client.getJson('identity')).toMatchObject({ healthUserId: WEARER.id });
  });

  test('Cancel redirects with access_denied and the state', async () => {
    const redirect = await submitConsent(await startService(), { action: 'cancel' });
    expect(redirect).toEqual({ error: 'access_denied', state: 'state-1' });
  });

  test('an unticked scope forbids only its own requests', async () => {
    const { client } = await startAndSignIn({}, { action: 'allow', scope: 'sleep' });
    expect(await client.reconcilePoints('sleep')).toHaveProperty('dataPoints');
    expect(getErrorReason(await client.reconcilePoints('weight'))).toBe('MISSING_OAUTH_SCOPE');
    expect(getErrorReason(await client.getJson('pairedDevices'))).toBe(
      'ACCESS_TOKEN_SCOPE_INSUFFICIENT',
    );
  });

  test.each([
    { client_id: 'other-client' },
    { redirect_uri: 'https://example.com/callback' },
    { redirect_uri: 'http://example.com/callback' },
    { response_type: 'token' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { scope: 'openid' },
  ])('refuses %j without redirecting', async (overrides) => {
    const service = await startService({ clientId: 'test-client' });
    expect((await postForm(getAuthorizeUrl(service, overrides))).status).toBe(400);
  });

  test("the page shows a wearer's id as text", async () => {
    const service = await startService({ wearer: { ...WEARER, id: '<b>id' } });
    const page = await (await fetch(getAuthorizeUrl(service))).text();
    expect(page).toContain('&#60;b&#62;id');
    expect(page).not.toContain('<b>');
  });
});

describe('/token', () => {
  test('a code works once', async () => {
    const service = await startService();
    const { code } = await submitConsent(service);
    expect(await exchangeCode(service, code)).toHaveProperty('refresh_token');
    expect(await exchangeCode(service, code)).toMatchObject({ error: 'invalid_grant' });
  });

  test.each([
    [{ code_verifier: 'x'.repeat(43) }, 'invalid_grant'],
    [{ client_id: 'other-client' }, 'invalid_client'],
    [{ redirect_uri: 'http://localhost/' }, 'redirect_uri_mismatch'],
  ])('an exchange with %j fails with %s', async (overrides, error) => {
    const service = await startService();
    const { code } = await submitConsent(service);
    expect(await exchangeCode(service, code, overrides)).toMatchObject({ error });
  });

  test('an access token expires after an hour, and a refresh replaces it', async () => {
    const { service, client } = await startAndSignIn();
    service.setNow(getWearerEndTime(WEARER) + HOUR_MS);
    expect((await client.sendRequest('identity')).status).toBe(401);

    const renewedClient = createClient(service, await client.refreshToken());
    expect((await renewedClient.sendRequest('identity')).status).toBe(200);
  });

  test('tokens stay valid after a restart', async () => {
    const { service, client } = await startAndSignIn();
    await service.close();
    const restartedClient = createClient(await startService(), client.tokens);
    expect((await restartedClient.sendRequest('identity')).status).toBe(200);
    expect(await restartedClient.refreshToken()).toHaveProperty('access_token');
  });
});

test('/revoke invalidates both tokens', async () => {
  const { client } = await startAndSignIn();
  expect((await client.revokeToken()).status).toBe(200);
  expect((await client.sendRequest('identity')).status).toBe(401);
  expect(await client.refreshToken()).toMatchObject({ error: 'invalid_grant' });
});
