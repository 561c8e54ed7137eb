import { HealthSourceError } from '@/services/health/health-source-error';
import type { TokenManager } from '../auth/token-manager';
import { runAbortable } from './abort';
import { parseApiResponse } from './api-errors';
import type { Transport } from './transport';

/** `path` is relative to `users/me`. `params` is the query of a GET or the JSON body of a POST. */
export type ApiRequest =
  | { method: 'GET'; path: string; params: Record<string, string> }
  | { method: 'POST'; path: string; params: Record<string, unknown> };

export interface ApiClient {
  /** Sends `request` with the stored token. After an HTTP 401 it refreshes and repeats once. */
  fetchJson(request: ApiRequest, signal: AbortSignal): Promise<unknown>;
  /** Sends `request` once. An HTTP 401 rejects with `revoked`. */
  fetchJsonWithToken(request: ApiRequest, accessToken: string): Promise<unknown>;
}

interface ApiClientOptions {
  apiUrl: string;
  transport: Transport;
  tokenManager: TokenManager;
}

export function createApiClient({ apiUrl, transport, tokenManager }: ApiClientOptions): ApiClient {
  async function fetchJsonWithToken(request: ApiRequest, token: string, signal?: AbortSignal) {
    const { method, path, params } = request;
    const query = new URLSearchParams({ ...(method === 'GET' && params), prettyPrint: 'false' });
    const url = `${apiUrl}/users/me/${path}?${query.toString()}`;
    const body = method === 'POST' ? JSON.stringify(params) : undefined;
    const headers: Record<string, string> = {
      Authorization: `Bearer ${token}`,
      // The native HTTP clients have a disk cache, which deleting the app's data does not clear.
      'Cache-Control': 'no-store',
    };
    if (body) headers['Content-Type'] = 'application/json';
    const response = await transport.sendRequest({ url, method, headers, body }, signal);
    return parseApiResponse(response, path);
  }

  async function fetchJson(request: ApiRequest, signal: AbortSignal): Promise<unknown> {
    const token = await runAbortable(tokenManager.getAccessToken, signal);
    try {
      return await fetchJsonWithToken(request, token, signal);
    } catch (error) {
      const isTokenRefused = error instanceof HealthSourceError && error.kind === 'revoked';
      if (!isTokenRefused) throw error;
    }
    const freshToken = await runAbortable(() => tokenManager.replaceAccessToken(token), signal);
    return fetchJsonWithToken(request, freshToken, signal);
  }

  return { fetchJson, fetchJsonWithToken };
}
