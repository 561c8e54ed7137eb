import { createHtmlReply, createJsonReply, ReplyError } from '../http';
import { renderPage } from '../pages/layout';

const STATUS_NAMES = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  429: 'RESOURCE_EXHAUSTED',
  500: 'INTERNAL',
  501: 'UNIMPLEMENTED',
  503: 'UNAVAILABLE',
};

/** The reasons that Google's API gateway reports, under its own domain. */
const GATEWAY_REASONS = [
  'CREDENTIALS_MISSING',
  'ACCESS_TOKEN_SCOPE_INSUFFICIENT',
  'RATE_LIMIT_EXCEEDED',
];

interface ErrorDetails {
  status?: string;
  reason?: string;
  metadata?: Record<string, string>;
  violation?: { field: string; description: string };
}

export function createApiError(
  code: keyof typeof STATUS_NAMES,
  message: string,
  { status = STATUS_NAMES[code], reason, metadata, violation }: ErrorDetails = {},
): ReplyError {
  const details = [];
  if (reason) {
    const domain = GATEWAY_REASONS.includes(reason) ? 'googleapis.com' : 'health.googleapis.com';
    details.push({ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason, domain, metadata });
  }
  if (violation) {
    details.push({
      '@type': 'type.googleapis.com/google.rpc.BadRequest',
      fieldViolations: [violation],
    });
  }
  const error = { code, message, status, details: details.length > 0 ? details : undefined };
  return new ReplyError(createJsonReply({ error }, code));
}

export function createArgumentError(
  field: string,
  description: string,
  details?: ErrorDetails,
): ReplyError {
  const violation = { field, description };
  return createApiError(400, 'Invalid argument in request.', { ...details, violation });
}

export function createInvalidCredentialsError(): ReplyError {
  return createApiError(
    401,
    'Request had invalid authentication credentials. Expected OAuth 2 access token.',
  );
}

export function createInsufficientScopeError(): ReplyError {
  return createApiError(403, 'Request had insufficient authentication scopes.', {
    reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT',
  });
}

export function createMissingScopeError(): ReplyError {
  return createApiError(403, 'The token lacks the OAuth scope of this data type.', {
    reason: 'MISSING_OAUTH_SCOPE',
  });
}

export function createUnavailableError(): ReplyError {
  return createApiError(503, 'The service is currently unavailable.');
}

/** For a request that the service accepts and the stand-in does not model. */
export function createUnimplementedError(feature: string): ReplyError {
  return createApiError(501, `The stand-in does not implement ${feature}.`);
}

export function createNotFoundError(url: URL): ReplyError {
  const page = renderPage('Error 404 (Not Found)', `${url.pathname} was not found on this server.`);
  return new ReplyError(createHtmlReply(page, 404));
}
