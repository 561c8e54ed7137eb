import * as z from 'zod/mini';
import type { Scope } from '@/domain/data-types';
import type { HealthSource } from '@/services/health/health-source';
import { HealthSourceError } from '@/services/health/health-source-error';
import type { ApiClient, ApiRequest } from '../http/api-client';
import type { OAuthClient } from './oauth-client';

const SCOPE_PREFIX = 'https://www.googleapis.com/auth/googlehealth';

const SCOPE_URLS: Record<Scope, string> = {
  sleep: `${SCOPE_PREFIX}.sleep.readonly`,
  activity: `${SCOPE_PREFIX}.activity_and_fitness.readonly`,
  measurements: `${SCOPE_PREFIX}.health_metrics_and_measurements.readonly`,
  devices: `${SCOPE_PREFIX}.settings.readonly`,
};

const IDENTITY_REQUEST: ApiRequest = { method: 'GET', path: 'identity', params: {} };

const identitySchema = z.object({ healthUserId: z.string().check(z.minLength(1)) });

/** This request also detects an account without a health profile. */
async function fetchAccountId(apiClient: ApiClient, accessToken: string): Promise<string> {
  const body = await apiClient.fetchJsonWithToken(IDENTITY_REQUEST, accessToken);
  const identity = identitySchema.safeParse(body).data;
  if (!identity) throw new HealthSourceError('malformed', 'identity returned no healthUserId.');
  return identity.healthUserId;
}

export function createAuthorize(
  oauthClient: OAuthClient,
  apiClient: ApiClient,
): HealthSource['authorize'] {
  return async (scopes) => {
    const requestedUrls = scopes.map((scope) => SCOPE_URLS[scope]);
    const response = await oauthClient.requestCode(requestedUrls);
    if (response.outcome === 'cancelled') return null;
    if (response.outcome === 'failed') {
      // Cancel on the consent page redirects with this code.
      if (response.errorCode === 'access_denied') return null;
      throw new HealthSourceError('signInFailed', `Authorization failed (${response.errorCode}).`);
    }

    const grant = await oauthClient.exchangeCode(response.code, response.codeVerifier);
    const grantedUrls = grant.scopeUrls ?? requestedUrls;
    const grantedScopes = scopes.filter((scope) => grantedUrls.includes(SCOPE_URLS[scope]));
    if (grantedScopes.length === 0)
      throw new HealthSourceError('forbidden', 'No scope was granted.');

    try {
      const accountId = await fetchAccountId(apiClient, grant.tokens.accessToken);
      return { tokens: grant.tokens, grantedScopes, accountId };
    } catch (error) {
      // Other errors can be transient, and revocation would also end an existing connection.
      if (error instanceof HealthSourceError && error.kind === 'accountNotLinked') {
        oauthClient.revokeToken(grant.tokens.refreshToken).catch(() => undefined);
      }
      throw error;
    }
  };
}
