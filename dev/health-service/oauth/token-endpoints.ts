import { createJsonReply, ReplyError, type HttpRequest, type Reply } from '../http';
import { hashText } from '../opaque-token';
import { SCOPE_URLS } from './scopes';
import { ACCESS_TOKEN_LIFETIME_SECONDS, type Grant, type TokenIssuer } from './token-issuer';

/** RFC 7636, section 4.1. */
const CODE_VERIFIER_PATTERN = /^[\w.~-]{43,128}$/;

function createOAuthError(error: string, description: string, status = 400): ReplyError {
  return new ReplyError(createJsonReply({ error, error_description: description }, status));
}

export function createInvalidRefreshTokenError(): ReplyError {
  return createOAuthError('invalid_grant', 'Token has been expired or revoked.');
}

function parseForm({ headers, body }: HttpRequest): URLSearchParams {
  if (!headers['content-type']?.startsWith('application/x-www-form-urlencoded')) {
    throw createOAuthError('invalid_request', 'The body must be form-encoded.');
  }
  return new URLSearchParams(body);
}

function requireField(form: URLSearchParams, name: string): string {
  const value = form.get(name);
  if (!value) throw createOAuthError('invalid_request', `Missing required parameter: ${name}`);
  return value;
}

function redeemCode(form: URLSearchParams, issuer: TokenIssuer): Grant {
  const entry = issuer.consumeCode(requireField(form, 'code'));
  if (!entry) throw createOAuthError('invalid_grant', 'The code is unknown, used or expired.');
  if (requireField(form, 'redirect_uri') !== entry.redirectUri) {
    throw createOAuthError('redirect_uri_mismatch', 'The code belongs to another redirect_uri.');
  }
  const verifier = form.get('code_verifier') ?? '';
  if (!CODE_VERIFIER_PATTERN.test(verifier) || hashText(verifier) !== entry.codeChallenge) {
    throw createOAuthError('invalid_grant', 'Invalid code verifier.');
  }
  return entry.grant;
}

function createTokenBody(form: URLSearchParams, grant: Grant, issuer: TokenIssuer) {
  if (requireField(form, 'client_id') !== grant.clientId) {
    throw createOAuthError('invalid_client', 'The grant belongs to another client_id.', 401);
  }
  return {
    access_token: issuer.issueAccessToken(grant),
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    scope: grant.scopes.map((name) => SCOPE_URLS[name]).join(' '),
    token_type: 'Bearer',
  };
}

export function isRefreshRequest(request: HttpRequest): boolean {
  return new URLSearchParams(request.body).get('grant_type') === 'refresh_token';
}

export function handleTokenRequest(request: HttpRequest, issuer: TokenIssuer): Reply {
  const form = parseForm(request);
  const grantType = requireField(form, 'grant_type');
  if (grantType === 'authorization_code') {
    const grant = redeemCode(form, issuer);
    const body = createTokenBody(form, grant, issuer);
    return createJsonReply({ ...body, refresh_token: issuer.issueRefreshToken(grant) });
  }
  if (grantType === 'refresh_token') {
    const grant = issuer.verifyRefreshToken(requireField(form, 'refresh_token'));
    if (!grant) throw createInvalidRefreshTokenError();
    return createJsonReply(createTokenBody(form, grant, issuer));
  }
  throw createOAuthError('unsupported_grant_type', `Invalid grant_type: ${grantType}`);
}

export function handleRevokeRequest(request: HttpRequest, issuer: TokenIssuer): Reply {
  const token = request.url.searchParams.get('token') ?? requireField(parseForm(request), 'token');
  const grant = issuer.verifyRefreshToken(token) ?? issuer.verifyAccessToken(token);
  if (!grant) throw createOAuthError('invalid_token', 'Token expired or revoked');
  issuer.revokeGrant(grant);
  return createJsonReply({});
}
