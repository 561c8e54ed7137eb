import { createClient, postForm, signIn, startAndSignIn } from './raw-client';

const SLEEP_PATH = 'dataTypes/sleep/dataPoints:reconcile';

let service;
let client;

beforeEach(async () => {
  ({ service, client } = await startAndSignIn());
});

const listLoggedStatuses = () => service.requests.map(({ status }) => status);

describe('replies', () => {
  test.each([
    ['rateLimited', 429],
    ['internalError', 500],
    ['unavailable', 503],
    ['unauthenticated', 401],
    ['forbidden', 403],
  ])('%s answers %i', async (kind, code) => {
    service.setFaults([{ kind }]);
    expect(await client.getJson(SLEEP_PATH)).toMatchObject({ error: { code } });
  });

  test.each([
    [undefined, null],
    [120, '120'],
  ])('retryAfterSeconds %s gives Retry-After %s', async (retryAfterSeconds, expectedHeader) => {
    service.setFaults([{ kind: 'rateLimited', retryAfterSeconds }]);
    expect((await client.sendRequest(SLEEP_PATH)).headers.get('Retry-After')).toBe(expectedHeader);
  });

  test('timeout leaves the request unanswered', async () => {
    service.setFaults([{ kind: 'timeout' }]);
    const response = client.sendRequest(SLEEP_PATH, { signal: AbortSignal.timeout(100) });
    await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test.each(['truncatedBody', 'captivePortal'])('%s is a 200 that is not JSON', async (kind) => {
    service.setFaults([{ kind }]);
    const response = await client.sendRequest(SLEEP_PATH);
    expect(response.status).toBe(200);
    await expect(response.json()).rejects.toThrow();
  });

  test('malformedShape replaces the array of points', async () => {
    service.setFaults([{ kind: 'malformedShape' }]);
    expect(await client.getJson(SLEEP_PATH)).toMatchObject({ dataPoints: expect.any(String) });
  });

  test('invalidRecord corrupts only the newest point', async () => {
    const [, ...expectedPoints] = (await client.getJson(SLEEP_PATH)).dataPoints;
    service.setFaults([{ kind: 'invalidRecord' }]);
    const [newestPoint, ...otherPoints] = (await client.getJson(SLEEP_PATH)).dataPoints;
    expect(newestPoint.sleep).toBe('NaN');
    expect(otherPoints).toEqual(expectedPoints);
  });

  test('the token of an emptyPage leads to every point', async () => {
    service.setFaults([{ kind: 'emptyPage' }]);
    const first = await client.reconcilePoints('weight');
    const second = await client.reconcilePoints('weight', { pageToken: first.nextPageToken });
    expect(first).not.toHaveProperty('dataPoints');
    expect(second.dataPoints).toHaveLength(30);
  });

  test('repeatingPageToken returns the token that it was sent', async () => {
    service.setFaults([{ kind: 'repeatingPageToken' }]);
    const { nextPageToken } = await client.reconcilePoints('weight');
    const second = await client.reconcilePoints('weight', { pageToken: nextPageToken });
    expect(second).toMatchObject({ dataPoints: expect.anything(), nextPageToken });
  });
});

describe('credentials', () => {
  test('expiredAccessTokens lasts until a refresh', async () => {
    service.setFaults([{ kind: 'expiredAccessTokens' }]);
    await client.getJson('identity');
    await client.getJson('identity');
    await createClient(service, await client.refreshToken()).getJson('identity');
    expect(listLoggedStatuses()).toEqual([401, 401, 200]);
  });

  test('revokedAccess lasts until a new sign-in', async () => {
    service.setFaults([{ kind: 'revokedAccess' }]);
    await client.getJson('identity');
    expect(await client.refreshToken()).toMatchObject({ error: 'invalid_grant' });
    await (await signIn(service)).getJson('identity');
    expect(listLoggedStatuses()).toEqual([401, 200]);
  });

  test.each([
    ['refreshUnavailable', { code: 503 }],
    ['refreshInvalidGrant', 'invalid_grant'],
  ])('%s fails only the refresh', async (kind, error) => {
    service.setFaults([{ kind }]);
    expect(await client.refreshToken()).toMatchObject({ error });
    expect((await client.sendRequest('identity')).status).toBe(200);
  });

  test('revokeUnavailable leaves the grant valid', async () => {
    service.setFaults([{ kind: 'revokeUnavailable' }]);
    expect((await client.revokeToken()).status).toBe(503);
    expect((await client.sendRequest('identity')).status).toBe(200);
  });
});

describe('limits', () => {
  test('afterRequests and times select a run of requests', async () => {
    service.setFaults([{ kind: 'unavailable', afterRequests: 1, times: 2 }]);
    for (let index = 0; index < 4; index++) await client.getJson('identity');
    expect(listLoggedStatuses()).toEqual([200, 503, 503, 200]);
  });

  test('dataType and page select one page of one type', async () => {
    service.setFaults([{ kind: 'internalError', dataType: 'sleep', page: 2 }]);
    for (const type of ['exercise', 'sleep']) {
      const { nextPageToken } = await client.reconcilePoints(type);
      await client.reconcilePoints(type, { pageToken: nextPageToken });
    }
    expect(listLoggedStatuses()).toEqual([200, 200, 200, 500]);
  });
});

test('the /faults form switches a fault on and off', async () => {
  await postForm(`${service.url}/faults`, { kind: 'forbidden', dataType: 'sleep' });
  await client.getJson(SLEEP_PATH);
  await postForm(`${service.url}/faults`, { kind: 'forbidden', action: 'clear' });
  await client.getJson(SLEEP_PATH);
  expect(listLoggedStatuses()).toEqual([403, 200]);
});
