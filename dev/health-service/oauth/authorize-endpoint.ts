import type { Login } from '../accounts/account.types';
import { createHtmlReply, isLoopbackUrl, ReplyError, type HttpRequest, type Reply } from '../http';
import { renderPage } from '../pages/layout';
import { renderSignInPage } from '../pages/sign-in-page';
import { findScopeName } from './scopes';
import type { TokenIssuer } from './token-issuer';

/** A base64url SHA-256 digest without padding. */
const CODE_CHALLENGE_PATTERN = /^[\w-]{43}$/;

interface AuthorizeContext {
  issuer: TokenIssuer;
  /** The default login comes first. */
  logins: Login[];
  registeredClientId?: string;
}

/** An invalid request gets an error page, never a redirect. */
function createPageError(code: string, description: string): ReplyError {
  return new ReplyError(createHtmlReply(renderPage(`Error 400: ${code}`, description), 400));
}

function isAllowedRedirect(uri: string): boolean {
  if (!URL.canParse(uri)) return false;
  const { protocol, hash } = new URL(uri);
  // The service requires a custom scheme in reverse-DNS notation.
  return hash === '' && (protocol === 'http:' ? isLoopbackUrl(uri) : protocol.includes('.'));
}

function parseQuery(query: URLSearchParams, registeredClientId?: string) {
  function requireParameter(name: string): string {
    const value = query.get(name);
    if (!value) throw createPageError('invalid_request', `Missing required parameter: ${name}`);
    return value;
  }

  const clientId = requireParameter('client_id');
  if (registeredClientId !== undefined && clientId !== registeredClientId) {
    throw createPageError('invalid_client', `Unknown client_id: ${clientId}`);
  }
  const redirectUri = requireParameter('redirect_uri');
  if (!isAllowedRedirect(redirectUri)) {
    const description = 'redirect_uri must be a loopback URL or use a reverse-DNS custom scheme.';
    throw createPageError('redirect_uri_mismatch', description);
  }
  if (requireParameter('response_type') !== 'code') {
    throw createPageError('unsupported_response_type', 'response_type must be code.');
  }
  const codeChallenge = requireParameter('code_challenge');
  const method = requireParameter('code_challenge_method');
  if (method !== 'S256' || !CODE_CHALLENGE_PATTERN.test(codeChallenge)) {
    throw createPageError('invalid_request', 'code_challenge must be an S256 challenge.');
  }
  const scopes = requireParameter('scope')
    .split(' ')
    .map((url) => {
      const name = findScopeName(url);
      if (!name) throw createPageError('invalid_scope', `Unknown scope: ${url}`);
      return name;
    });
  return { clientId, redirectUri, codeChallenge, scopes, state: query.get('state') };
}

export function handleAuthorizeRequest(request: HttpRequest, context: AuthorizeContext): Reply {
  const { issuer, logins, registeredClientId } = context;
  const query = parseQuery(request.url.searchParams, registeredClientId);
  const { clientId, redirectUri, codeChallenge, state } = query;
  if (request.method === 'GET') return createHtmlReply(renderSignInPage(logins, query.scopes));

  const form = new URLSearchParams(request.body);
  const login = form.has('login') ? logins.find(({ id }) => id === form.get('login')) : logins[0];
  if (!login) throw createPageError('invalid_request', `Unknown login: ${form.get('login')}`);

  // The page always submits `action`. A script that sends neither field allows every scope.
  const hasSelection = form.has('action') || form.has('scope');
  const scopes = query.scopes.filter((name) => !hasSelection || form.has('scope', name));

  const location = new URL(redirectUri);
  if (form.get('action') === 'cancel' || scopes.length === 0) {
    location.searchParams.set('error', 'access_denied');
  } else {
    const consent = { loginId: login.id, clientId, scopes };
    location.searchParams.set('code', issuer.issueCode(consent, { redirectUri, codeChallenge }));
  }
  if (state !== null) location.searchParams.set('state', state);
  return { status: 302, headers: { Location: location.href } };
}
