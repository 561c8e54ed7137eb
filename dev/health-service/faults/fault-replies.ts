import { getResponseKey, type ServiceDataType } from '../api/data-types';
import {
  createApiError,
  createInvalidCredentialsError,
  createMissingScopeError,
  createUnavailableError,
} from '../api/errors';
import type { Page, PageQuery } from '../api/paging';
import { createHtmlReply, createJsonReply, type Reply, type ReplyError } from '../http';
import { createInvalidRefreshTokenError } from '../oauth/token-endpoints';
import type { TokenIssuer } from '../oauth/token-issuer';
import { renderPage } from '../pages/layout';
import type { Fault } from './fault-set';

/** Every top-level field that a client reads, with the wrong JSON type. */
const MALFORMED_BODY = {
  dataPoints: 'none',
  rollupDataPoints: 'none',
  pairedDevices: 'none',
  healthUserId: {},
  timeZone: {},
};

function addRetryAfter({ reply }: ReplyError, { retryAfterSeconds }: Fault): Reply {
  if (retryAfterSeconds === undefined) return reply;
  return { ...reply, headers: { ...reply.headers, 'Retry-After': String(retryAfterSeconds) } };
}

/** Reads a page, applying `fault` if it is one that changes the page's content. */
export function readPageWithFault(
  query: PageQuery,
  dataType: ServiceDataType,
  fault?: Fault,
): Page {
  if (fault?.kind === 'emptyPage') {
    return { points: [], nextPageToken: query.createRepeatToken(query.pageNumber + 1) };
  }
  const page = query.readPage();
  if (fault?.kind === 'repeatingPageToken') {
    return { ...page, nextPageToken: query.createRepeatToken(query.pageNumber) };
  }
  if (fault?.kind === 'invalidRecord') {
    const [newestPoint, ...otherPoints] = page.points;
    const invalidPoint = { ...newestPoint, [getResponseKey(dataType)]: 'NaN' };
    return { ...page, points: [invalidPoint, ...otherPoints] };
  }
  return page;
}

/** Returns what `fault` sends in place of `reply`, or null when it sends nothing. */
export function applyFault(
  reply: Reply,
  fault: Fault | undefined,
  issuer: TokenIssuer,
): Reply | null {
  switch (fault?.kind) {
    case 'rateLimited':
      return addRetryAfter(
        createApiError(429, 'Quota exceeded.', { reason: 'RATE_LIMIT_EXCEEDED' }),
        fault,
      );
    case 'internalError':
      return addRetryAfter(
        createApiError(500, 'Internal error encountered.', { reason: 'INTERNAL_ERROR' }),
        fault,
      );
    case 'unavailable':
    case 'refreshUnavailable':
      return addRetryAfter(createUnavailableError(), fault);
    case 'timeout':
      return null;
    case 'truncatedBody':
      return { ...reply, isTruncated: true };
    case 'captivePortal':
      return createHtmlReply(renderPage('Guest Wi-Fi', 'Accept the terms to go online.'));
    case 'malformedShape':
      return createJsonReply(MALFORMED_BODY);
    case 'expiredAccessTokens':
      issuer.expireAccessTokens();
      return createInvalidCredentialsError().reply;
    case 'revokedAccess':
      issuer.revokeAllGrants();
      return createInvalidCredentialsError().reply;
    case 'unauthenticated':
      return createInvalidCredentialsError().reply;
    case 'refreshInvalidGrant':
      return createInvalidRefreshTokenError().reply;
    case 'forbidden':
      return createMissingScopeError().reply;
    default:
      return reply;
  }
}
