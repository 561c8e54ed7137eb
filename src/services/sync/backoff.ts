import { DAY_MS, MINUTE_MS, type Instant } from '@/domain/dates';

const MAX_BACKOFF_MS = 30 * MINUTE_MS;

/** Keeps one absurd `Retry-After` header from stopping sync permanently. */
const MAX_RETRY_AFTER_MS = DAY_MS;

/** Returns 1, 2, 4, 8, 16, 30, 30 … minutes for `failureCount` from 1, or a longer `retryAfterMs`. */
export function getBackoffDelayMs(failureCount: number, retryAfterMs: number): number {
  return Math.max(
    Math.min(2 ** (failureCount - 1) * MINUTE_MS, MAX_BACKOFF_MS),
    Math.min(retryAfterMs, MAX_RETRY_AFTER_MS),
  );
}

/** A wait longer than any backoff means that the device clock was set back, so it is ignored. */
export function isBackoffActive(retryAt: Instant, now: Instant): boolean {
  return retryAt > now && retryAt - now <= MAX_RETRY_AFTER_MS;
}
