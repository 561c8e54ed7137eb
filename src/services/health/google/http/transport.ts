import type { Instant } from '@/domain/dates';
import type { Clock } from '@/services/device/device.types';
import { HealthSourceError } from '@/services/health/health-source-error';
import { runAbortable } from './abort';
import type { RateLimiter } from './rate-limiter';

interface HttpRequest {
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  text: string;
}

export interface Transport {
  /** Rejects with `offline`, `aborted`, `rateLimited` or `unavailable`. */
  sendRequest(request: HttpRequest, signal?: AbortSignal): Promise<HttpResponse>;
}

interface TransportOptions {
  fetch: typeof fetch;
  clock: Clock;
  rateLimiter: RateLimiter;
  /** Covers the headers and the body. */
  timeoutMs: number;
}

export function createTransport(options: TransportOptions): Transport {
  const { fetch, clock, rateLimiter, timeoutMs } = options;

  async function fetchText({ url, ...init }: HttpRequest, signal: AbortSignal) {
    const response = await fetch(url, { ...init, signal, credentials: 'omit' });
    const { status, headers } = response;
    if (status === 429 || status >= 500) {
      throw new HealthSourceError(
        status === 429 ? 'rateLimited' : 'unavailable',
        `HTTP ${status}.`,
        {
          retryAfterMs: parseRetryAfterMs(headers.get('Retry-After') ?? '', clock.now()),
        },
      );
    }
    return { status, text: await response.text() };
  }

  async function sendRequest(request: HttpRequest, signal?: AbortSignal): Promise<HttpResponse> {
    await rateLimiter.acquireSlot(signal);
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Not `clock.schedule`: a simulated clock skips delays, but the network runs in real time.
    const timeout = new Promise<never>((_, reject) => {
      timer = setTimeout(
        () =>
          reject(new HealthSourceError('offline', `No complete response within ${timeoutMs} ms.`)),
        timeoutMs,
      );
    });
    try {
      return await runAbortable(
        () => Promise.race([fetchText(request, controller.signal), timeout]),
        signal,
      );
    } catch (error) {
      controller.abort();
      if (error instanceof HealthSourceError) throw error;
      // No `cause`: a fetch error can quote the Authorization header.
      throw new HealthSourceError('offline', 'The network request failed.');
    } finally {
      clearTimeout(timer);
    }
  }

  return { sendRequest };
}

/** A body that is not JSON is truncated or comes from a captive portal, whatever its status. */
export function parseJsonBody(response: HttpResponse): unknown {
  try {
    return JSON.parse(response.text);
  } catch {
    throw new HealthSourceError('offline', `The body of an HTTP ${response.status} is not JSON.`);
  }
}

/** `header` is a number of seconds or an HTTP date. Returns 0 for any other value. */
function parseRetryAfterMs(header: string, now: Instant): number {
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds) ? Date.parse(header) - now : seconds * 1000;
  return Number.isFinite(delayMs) ? Math.max(0, delayMs) : 0;
}
