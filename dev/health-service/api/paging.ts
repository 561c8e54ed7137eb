import { decodeToken, encodeToken } from '../opaque-token';
import { createArgumentError } from './errors';

const DEFAULT_PAGE_SIZE = 1440;
const MAX_PAGE_SIZE = 10_000;

export interface Page {
  points: object[];
  nextPageToken?: string;
}

/** A validated request for one page of points. */
export interface PageQuery {
  arrayKey: 'dataPoints' | 'rollupDataPoints';
  /** 1 for a request without a page token. */
  pageNumber: number;
  /** A token that requests this page's points as page `pageNumber`. */
  createRepeatToken(pageNumber: number): string;
  readPage(): Page;
}

export function resolvePageSize(requestedSize: number, maxSize = MAX_PAGE_SIZE): number {
  if (!Number.isInteger(requestedSize) || requestedSize < 0) {
    throw createArgumentError('page_size', 'page_size must be a non-negative integer.');
  }
  return Math.min(requestedSize || DEFAULT_PAGE_SIZE, maxSize);
}

/** Decodes `pageToken`, which is valid only with the `parameters` of the request that issued it. */
export function parsePageToken<Cursor>(
  pageToken: string | null | undefined,
  parameters: unknown[],
) {
  const purpose = JSON.stringify(parameters);
  const claims = pageToken
    ? decodeToken<{ pageNumber: number; cursor?: Cursor }>(purpose, pageToken)
    : { pageNumber: 1 };
  if (!claims) {
    throw createArgumentError('page_token', 'The page token does not belong to this request.', {
      reason: 'INVALID_PAGE_TOKEN',
    });
  }
  return {
    ...claims,
    createNextToken: (cursor: Cursor) =>
      encodeToken(purpose, { pageNumber: claims.pageNumber + 1, cursor }),
    createRepeatToken: (pageNumber: number) => encodeToken(purpose, { ...claims, pageNumber }),
  };
}
