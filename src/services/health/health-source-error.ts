export type HealthSourceErrorKind =
  /** No network, a timeout, or a body that is not JSON (captive portal, truncated response). */
  | 'offline'
  /** HTTP 429. */
  | 'rateLimited'
  /** HTTP 5xx. */
  | 'unavailable'
  /** The token refresh was refused, or no tokens are stored. */
  | 'expired'
  /** Access was refused with a fresh token. */
  | 'revoked'
  /** The token does not permit this data type. */
  | 'forbidden'
  /** The account has no health profile. */
  | 'accountNotLinked'
  /** JSON of an unexpected shape, a page token loop, or an unexpected status code. */
  | 'malformed'
  /** The build has no OAuth client id. */
  | 'notConfigured'
  /** The authorization redirect or the code exchange was refused. */
  | 'signInFailed'
  /** The caller's signal aborted the request. */
  | 'aborted';

interface HealthSourceErrorOptions extends ErrorOptions {
  retryAfterMs?: number;
}

/** The error that every `HealthSource` failure rejects with. `message` never contains a token. */
export class HealthSourceError extends Error {
  readonly kind: HealthSourceErrorKind;
  /** The delay that the service requested, or 0. */
  readonly retryAfterMs: number;

  constructor(
    kind: HealthSourceErrorKind,
    message: string,
    options: HealthSourceErrorOptions = {},
  ) {
    super(message, options);
    this.name = 'HealthSourceError';
    this.kind = kind;
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}
