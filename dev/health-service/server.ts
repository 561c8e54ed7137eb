import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { Instant } from '@/domain/dates';
import { createTestLogins, type TestLoginOptions } from './accounts/test-logins';
import { createWearerLogin } from './accounts/wearer-login';
import { parseApiPath } from './api/api-endpoint';
import { createApiError } from './api/errors';
import { createFaultSet, type Fault } from './faults/fault-set';
import { isLoopbackUrl, sendReply, type HttpRequest } from './http';
import { routeRequest } from './router';
import { ServiceState } from './service-state';
import type { Wearer } from './wearer';

const HOST = '127.0.0.1';

export interface HealthServiceOptions extends TestLoginOptions {
  /** Defaults to a free port. */
  port?: number;
  now?: () => Instant;
  /** Delays every reply. */
  latencyMs?: number;
  /** Becomes the default login. */
  wearer?: Wearer;
  /** The only client id that may sign in. By default any may, and its grant is bound to it. */
  clientId?: string;
}

export interface LoggedRequest {
  method: string;
  /** Without the query string. */
  path: string;
  query: URLSearchParams;
  body: string;
  /** As the path spells it, such as `heart-rate`. */
  dataType: string | null;
  /** Null when a fault left the request unanswered. */
  status: number | null;
}

export interface HealthService {
  /** The origin, without a trailing slash. */
  readonly url: string;
  /** The calls under `/v4/` in order of arrival, without preflights. */
  readonly requests: LoggedRequest[];
  /** The calls to `/authorize`, `/token` and `/revoke`. */
  readonly oauthRequests: LoggedRequest[];
  /** Stops the service's clock at `instant`. */
  setNow(instant: Instant): void;
  /** Replaces the active faults. An empty array clears them. */
  setFaults(faults: readonly Fault[]): void;
  /** Replaces the wearer, as edits and deletions at the service would. */
  setWearer(wearer: Wearer): void;
  /** Withholds everything that the band recorded after `instant`. Null resumes its uploads. */
  setLastUploadTime(instant: Instant | null): void;
  close(): Promise<void>;
}

export async function startHealthService(
  options: HealthServiceOptions = {},
): Promise<HealthService> {
  const { port = 0, now = Date.now, latencyMs = 0, wearer, clientId } = options;
  const state = new ServiceState(now, createTestLogins(options), clientId);
  if (wearer) state.wearerLogin = createWearerLogin(wearer);
  const requests: LoggedRequest[] = [];
  const oauthRequests: LoggedRequest[] = [];

  function logRequest({ method, url, body }: HttpRequest, status: number | null): void {
    if (method === 'OPTIONS') return;
    const dataType = parseApiPath(url).dataType ?? null;
    const entry = { method, path: url.pathname, query: url.searchParams, body, dataType, status };
    if (entry.path.startsWith('/v4/')) requests.push(entry);
    if (['/authorize', '/token', '/revoke'].includes(entry.path)) oauthRequests.push(entry);
  }

  async function serveRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = 'GET', url = '/', headers } = message;
    const request = {
      method,
      url: new URL(url, `http://${HOST}`),
      headers,
      body: await text(message),
    };
    const reply = routeRequest(request, state);
    logRequest(request, reply?.status ?? null);
    // A wearer file can hold real health data, so only local pages may read the replies.
    if (headers.origin && isLoopbackUrl(headers.origin)) {
      response.setHeader('Access-Control-Allow-Origin', headers.origin);
      response.setHeader('Access-Control-Expose-Headers', 'Retry-After');
    }
    response.setHeader('Vary', 'Origin');
    if (latencyMs > 0) await delay(latencyMs);
    if (reply) sendReply(response, reply);
  }

  const server = createServer((message, response) => {
    serveRequest(message, response).catch((error: unknown) => {
      sendReply(response, createApiError(500, `Stand-in failure: ${String(error)}`).reply);
    });
  });
  // Closing an idle connection can race with its reuse, which a client sees as a network error.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    requests,
    oauthRequests,
    setNow(instant) {
      state.getNow = () => instant;
    },
    setFaults(faults) {
      state.faults = createFaultSet(faults);
    },
    setWearer(replacement) {
      state.wearerLogin = createWearerLogin(replacement);
    },
    setLastUploadTime(instant) {
      state.lastUploadTime = instant;
    },
    async close() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
