import * as z from 'zod';
import type { HttpRequest } from '../http';
import { createApiError, createArgumentError, createUnimplementedError } from './errors';

/** System parameters of every Google API. The stand-in accepts and ignores them. */
const SYSTEM_PARAMETERS = ['prettyPrint', 'alt', 'fields', 'quotaUser'];

const SOURCE_FAMILY_PATTERN =
  /^users\/me\/dataSourceFamilies\/(all-sources|google-wearables|google-sources|self-sources)$/;

export function validateQueryNames(query: URLSearchParams, allowedNames: string[]): void {
  for (const name of query.keys()) {
    if (!allowedNames.includes(name) && !SYSTEM_PARAMETERS.includes(name)) {
      throw createArgumentError(name, `Unknown name "${name}": Cannot bind query parameter.`);
    }
  }
}

export function validateSourceFamily(family: string | null | undefined): void {
  if (!family) return;
  const name = SOURCE_FAMILY_PATTERN.exec(family)?.[1];
  if (!name) throw createArgumentError('data_source_family', `Invalid resource name: ${family}`);
  if (name !== 'all-sources') throw createUnimplementedError(`dataSourceFamily ${name}`);
}

function parseJson({ headers, body }: HttpRequest): unknown {
  if (!headers['content-type']?.startsWith('application/json')) {
    throw createApiError(400, 'Content-Type must be application/json.');
  }
  try {
    return JSON.parse(body);
  } catch {
    throw createApiError(400, 'Invalid JSON payload received.');
  }
}

export function parseRequestBody<Body>(request: HttpRequest, schema: z.ZodType<Body>): Body {
  validateQueryNames(request.url.searchParams, []);
  const result = schema.safeParse(parseJson(request));
  if (!result.success) throw createArgumentError('body', z.prettifyError(result.error));
  return result.data;
}
