import * as z from 'zod/mini';
import type { AuthorizationResponse, Clock, SignInBrowser } from '@/services/device/device.types';
import {
  HealthSourceError,
  type HealthSourceErrorKind,
} from '@/services/health/health-source-error';
import type { Tokens } from '@/services/health/token-store';
import type { GoogleEndpoints } from '../endpoints';
import { parseJsonBody, type HttpResponse, type Transport } from '../http/transport';

const tokenResponseSchema = z.object({
  access_token: z.string().check(z.minLength(1)),
  expires_in: z.number().check(z.positive()),
  refresh_token: z.nullish(z.string()),
  scope: z.optional(z.string()),
});

// Only a constant such as invalid_grant reaches a message; free text could echo a token.
const errorResponseSchema = z.object({ error: z.string().check(z.regex(/^[a-z_]+$/)) });

const TRANSIENT_ERROR_CODES = ['temporarily_unavailable', 'server_error', 'internal_failure'];

interface Grant {
  tokens: Tokens;
  /** Undefined when the response lists none, which means all that were requested (RFC 6749, 5.1). */
  scopeUrls: string[] | undefined;
}

/** The authorization code flow with PKCE, for a public client: there is no client secret. */
export interface OAuthClient {
  requestCode(scopeUrls: string[]): Promise<AuthorizationResponse>;
  exchangeCode(code: string, codeVerifier: string): Promise<Grant>;
  /** Rejects with `expired` only when the service refuses `refreshToken`. */
  exchangeRefreshToken(refreshToken: string): Promise<Tokens>;
  revokeToken(token: string): Promise<void>;
}

interface OAuthClientOptions {
  clientId: string | undefined;
  redirectUri: string;
  endpoints: GoogleEndpoints;
  signInBrowser: SignInBrowser;
  transport: Transport;
  clock: Clock;
}

function parseErrorCode(response: HttpResponse): string | undefined {
  return errorResponseSchema.safeParse(parseJsonBody(response)).data?.error;
}

function createOAuthError(
  response: HttpResponse,
  refusalKind: HealthSourceErrorKind,
): HealthSourceError {
  const code = parseErrorCode(response);
  const message = `The OAuth endpoint returned HTTP ${response.status} (${code ?? 'invalid body'}).`;
  if (code === undefined) return new HealthSourceError('malformed', message);
  const kind = TRANSIENT_ERROR_CODES.includes(code) ? 'unavailable' : refusalKind;
  return new HealthSourceError(kind, message);
}

export function createOAuthClient(options: OAuthClientOptions): OAuthClient {
  const { redirectUri, endpoints, signInBrowser, transport, clock } = options;

  function getClientId(): string {
    if (!options.clientId) throw new HealthSourceError('notConfigured', 'clientId is not set.');
    return options.clientId;
  }

  function postForm(url: string, fields: Record<string, string>): Promise<HttpResponse> {
    return transport.sendRequest({
      url,
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(fields).toString(),
    });
  }

  async function requestGrant(fields: Record<string, string>, refusalKind: HealthSourceErrorKind) {
    const response = await postForm(endpoints.token, { ...fields, client_id: getClientId() });
    const body = tokenResponseSchema.safeParse(parseJsonBody(response)).data;
    if (response.status !== 200 || !body) throw createOAuthError(response, refusalKind);
    const refreshToken = body.refresh_token || fields.refresh_token;
    if (!refreshToken) throw new HealthSourceError(refusalKind, 'The grant has no refresh_token.');
    const expiresAt = clock.now() + body.expires_in * 1000;
    return {
      tokens: { accessToken: body.access_token, refreshToken, expiresAt },
      scopeUrls: body.scope?.split(' '),
    };
  }

  return {
    async requestCode(scopeUrls) {
      const request = {
        authorizationEndpoint: endpoints.authorization,
        clientId: getClientId(),
        redirectUri,
        scopes: scopeUrls,
        // Makes every sign-in return a refresh token.
        extraParams: { access_type: 'offline', prompt: 'consent' },
      };
      return signInBrowser.requestCode(request).catch((cause: unknown) => {
        throw new HealthSourceError('signInFailed', 'The sign-in browser failed.', { cause });
      });
    },

    exchangeCode(code, codeVerifier) {
      const fields = { code, code_verifier: codeVerifier, redirect_uri: redirectUri };
      return requestGrant({ grant_type: 'authorization_code', ...fields }, 'signInFailed');
    },

    async exchangeRefreshToken(refreshToken) {
      const fields = { grant_type: 'refresh_token', refresh_token: refreshToken };
      return (await requestGrant(fields, 'expired')).tokens;
    },

    async revokeToken(token) {
      const response = await postForm(endpoints.revocation, { token });
      // Success can have an empty body. Parsing any other body detects a captive portal's 200.
      const code = response.text === '' ? undefined : parseErrorCode(response);
      const isRevoked = code === undefined ? response.status === 200 : code === 'invalid_token';
      if (!isRevoked) throw createOAuthError(response, 'malformed');
    },
  };
}
