import type { ServiceDataType } from '../api/data-types';

export const FAULT_TITLES = {
  rateLimited: '429, rate limit exceeded',
  internalError: '500, internal error',
  unavailable: '503, service unavailable',
  timeout: 'Never answer',
  truncatedBody: 'Close the connection mid-body',
  captivePortal: 'Answer with a Wi-Fi login page',
  malformedShape: 'JSON of the wrong shape',
  invalidRecord: 'One invalid record per page',
  emptyPage: 'An empty page with a page token',
  repeatingPageToken: 'A page token that repeats forever',
  expiredAccessTokens: 'Expire the access tokens (once)',
  refreshUnavailable: 'Token refresh answers 503',
  refreshInvalidGrant: 'Token refresh answers invalid_grant',
  revokedAccess: 'Revoke access until the next sign-in',
  unauthenticated: '401, even with a fresh token',
  forbidden: '403, permission denied',
  revokeUnavailable: 'Revocation answers 503',
};

export type FaultKind = keyof typeof FAULT_TITLES;

export interface Fault {
  kind: FaultKind;
  /** Matches only requests for this data type. */
  dataType?: ServiceDataType;
  /** Matches only this page of a read, counted from 1. */
  page?: number;
  /** The number of matching requests that succeed first. */
  afterRequests?: number;
  /** The number of requests that fail. Unlimited by default. */
  times?: number;
  /** Adds a `Retry-After` header to a 429, 500 or 503. */
  retryAfterSeconds?: number;
}

/** What a request asks for. */
export type FaultTarget =
  | { endpoint: 'refresh' | 'revoke' | 'user' }
  | { endpoint: 'points'; dataType: ServiceDataType; page: number };

export type FaultSet = ReturnType<typeof createFaultSet>;

const REFRESH_KINDS: FaultKind[] = ['refreshUnavailable', 'refreshInvalidGrant'];
const PAGE_KINDS: FaultKind[] = ['invalidRecord', 'emptyPage', 'repeatingPageToken'];

const DEFAULT_LIMITS: Partial<Record<FaultKind, Partial<Fault>>> = {
  emptyPage: { page: 1 },
  expiredAccessTokens: { times: 1 },
  revokedAccess: { times: 1 },
};

function matchesTarget({ kind, dataType, page }: Fault, target: FaultTarget): boolean {
  if (REFRESH_KINDS.includes(kind)) return target.endpoint === 'refresh';
  if (kind === 'revokeUnavailable') return target.endpoint === 'revoke';
  if (target.endpoint === 'points') {
    return (!dataType || dataType === target.dataType) && (!page || page === target.page);
  }
  return target.endpoint === 'user' && !PAGE_KINDS.includes(kind) && !dataType && !page;
}

export function createFaultSet(faults: readonly Fault[]) {
  const entries = faults
    .map((fault) => ({ ...DEFAULT_LIMITS[fault.kind], ...fault }))
    .map((fault) => ({ fault, matchCount: 0, remainingCount: fault.times ?? Infinity }));
  const listActiveEntries = () => entries.filter((entry) => entry.remainingCount > 0);

  return {
    listActiveFaults: (): Fault[] => listActiveEntries().map((entry) => entry.fault),

    /** Counts a request and returns the first fault that is due for it. */
    takeFault(target: FaultTarget): Fault | undefined {
      const matches = listActiveEntries().filter((entry) => matchesTarget(entry.fault, target));
      for (const entry of matches) entry.matchCount++;
      const dueEntry = matches.find((entry) => entry.matchCount > (entry.fault.afterRequests ?? 0));
      if (dueEntry) dueEntry.remainingCount--;
      return dueEntry?.fault;
    },
  };
}
