import * as z from 'zod/mini';
import {
  HealthSourceError,
  type HealthSourceErrorKind,
} from '@/services/health/health-source-error';
import { parseJsonBody, type HttpResponse } from './transport';

// Only a constant such as ACCOUNT_NOT_LINKED reaches a message; free text could echo a token.
const reasonSchema = z.catch(z.optional(z.string().check(z.regex(/^[A-Z_]+$/))), undefined);

const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ reason: reasonSchema })) }),
});

/** The only sign of a Fitbit account that has not been moved to Google. */
const LEGACY_ACCOUNT_MARKER = 'UberMint';

function getErrorKind({ status, text }: HttpResponse, reason?: string): HealthSourceErrorKind {
  if (status === 412 || reason === 'ACCOUNT_NOT_LINKED') return 'accountNotLinked';
  if (status === 401) return 'revoked';
  if (status !== 403) return 'malformed';
  return text.includes(LEGACY_ACCOUNT_MARKER) ? 'accountNotLinked' : 'forbidden';
}

/** Returns the JSON body of an HTTP 200, and throws the `HealthSourceError` of any other status. */
export function parseApiResponse(response: HttpResponse, path: string): unknown {
  const body = parseJsonBody(response);
  if (response.status === 200) return body;
  const details = errorBodySchema.safeParse(body).data?.error.details;
  const reason = details?.find((detail) => detail.reason)?.reason;
  throw new HealthSourceError(
    getErrorKind(response, reason),
    `${path} returned HTTP ${response.status} (${reason ?? 'no reason'}).`,
  );
}
