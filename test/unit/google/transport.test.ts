import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { createDeferred, yieldToEventLoop } from '@test/support/async';
import { createHarness, NOW } from './support/harness';
import { createErrorResponse, createJsonResponse } from './support/responses';

const createHtmlResponse = (status) => new Response('<html></html>', { status });
const createPendingResponse = () => createDeferred().promise;
const createFailingStream = () =>
  new ReadableStream({ pull: (stream) => stream.error(new Error('Connection reset')) });

const sendRequests = ({ fetchRange }, count) =>
  Promise.all(Array.from({ length: count }, () => fetchRange()));

describe('failures', () => {
  test.each([
    ['no network', 'offline', () => Promise.reject(new TypeError('fetch failed'))],
    ['an HTML 200', 'offline', () => createHtmlResponse(200)],
    ['an HTML 401', 'offline', () => createHtmlResponse(401)],
    ['an HTML 403', 'offline', () => createHtmlResponse(403)],
    ['an empty body', 'offline', () => new Response('')],
    ['truncated JSON', 'offline', () => new Response('{"rollupDataPoints":[')],
    ['a reset during the body', 'offline', () => new Response(createFailingStream())],
    ['an HTML 429', 'rateLimited', () => createHtmlResponse(429)],
    ['an HTML 502', 'unavailable', () => createHtmlResponse(502)],
    ['a truncated 500', 'unavailable', () => new Response(createFailingStream(), { status: 500 })],
    ['HTTP 403', 'forbidden', () => createErrorResponse(403, 'MISSING_OAUTH_SCOPE')],
    ['HTTP 400', 'malformed', () => createErrorResponse(400, 'INVALID_TIME_RANGE')],
  ])('%s rejects with %s', async (_, kind, handleApi) => {
    await expect(createHarness({ handleApi }).fetchRange()).rejects.toMatchObject({ kind });
  });

  test.each([
    ['headers', createPendingResponse],
    ['body', () => new Response(new ReadableStream())],
  ])('a timeout waiting for the %s cancels the request', async (_, handleApi) => {
    const { fetchRange, apiRequests } = createHarness({ handleApi, timeoutMs: 1 });
    await expect(fetchRange()).rejects.toMatchObject({ kind: 'offline' });
    expect(apiRequests[0].signal.aborted).toBe(true);
  });

  test.each([
    ['120', 120_000],
    [new Date(NOW + 90_000).toUTCString(), 90_000],
    [new Date(NOW - 90_000).toUTCString(), 0],
    ['-5', 0],
    ['soon', 0],
  ])('Retry-After "%s" gives %d ms', async (header, retryAfterMs) => {
    const handleApi = () => createJsonResponse({}, 429, { 'Retry-After': header });
    await expect(createHarness({ handleApi }).fetchRange()).rejects.toMatchObject({ retryAfterMs });
  });
});

describe('abort', () => {
  test('an aborted signal sends no request', async () => {
    const { fetchRange, controller, apiRequests } = createHarness();
    controller.abort();
    await expect(fetchRange()).rejects.toMatchObject({ kind: 'aborted' });
    expect(apiRequests).toEqual([]);
  });

  test('cancels a request in flight', async () => {
    const { fetchRange, controller, apiRequests } = createHarness({
      handleApi: createPendingResponse,
    });
    const result = fetchRange();
    await yieldToEventLoop();
    controller.abort();
    await expect(result).rejects.toMatchObject({ kind: 'aborted' });
    expect(apiRequests[0].signal.aborted).toBe(true);
  });

  test('rejects a request that is waiting for the rate limiter', async () => {
    const harness = createHarness();
    await sendRequests(harness, 150);
    const result = harness.fetchRange();
    await yieldToEventLoop();
    harness.controller.abort();
    await expect(result).rejects.toMatchObject({ kind: 'aborted' });
  });
});

describe('rate limit', () => {
  test('sends at most 150 requests in any minute', async () => {
    const harness = createHarness();
    await sendRequests(harness, 10);
    harness.clock.advanceBy(40_000);
    const results = sendRequests(harness, 160);
    await yieldToEventLoop();

    const requestCounts = [];
    for (const elapsedMs of [59_999, 60_000, 99_999, 100_000]) {
      harness.clock.advanceTo(NOW + elapsedMs);
      await yieldToEventLoop();
      requestCounts.push(harness.apiRequests.length);
    }
    await results;
    expect(requestCounts).toEqual([150, 160, 160, 170]);
  });

  test('bulk reads wait until 45 requests are free', async () => {
    const harness = createHarness();
    await sendRequests(harness, 105);
    expect(harness.source.getBulkDelayMs()).toBe(0);
    harness.clock.advanceBy(20_000);
    await sendRequests(harness, 1);
    expect(harness.source.getBulkDelayMs()).toBe(40_000);
  });

  test('setting the clock back delays requests by one minute at most', async () => {
    const harness = createHarness();
    await sendRequests(harness, 150);
    jest.spyOn(harness.clock, 'now').mockReturnValue(NOW - DAY_MS);
    expect(harness.source.getBulkDelayMs()).toBe(MINUTE_MS);
  });
});
