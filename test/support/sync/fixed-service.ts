import { SCOPES } from '@/domain/data-types';
import { HOUR_MS } from '@/domain/dates';
import { createFetchDay } from '@/services/health/day-reads';
import { createTokenManager } from '@/services/health/google/auth/token-manager';
import { runAbortable } from '@/services/health/google/http/abort';
import { MAX_RANGE_DAYS } from '@/services/health/google/readers/fetch-range';
import { HealthSourceError } from '@/services/health/health-source-error';
import { createFixedHistory } from './fixed-history';

interface Fault {
  /** A `HealthSourceErrorKind` (`offline` is a timeout), or `partial`, which rejects every record. */
  kind: string;
  /** A data type, `device`, `refresh` or `revoke`. By default every data type and `device`. */
  subject?: string;
  /** The number of matching requests that succeed first. */
  afterRequests?: number;
  /** The number of requests that fail. Unlimited by default. */
  times?: number;
  retryAfterMs?: number;
}

const TOKEN_SUBJECTS = ['refresh', 'revoke'];

/** An in-memory health service. Its `provider` creates a `HealthSource` on fixed, editable days. */
export function createFixedService(clock, firstDate = '2025-01-01') {
  let faults = [];
  let heldResponses = null;

  const service = {
    history: createFixedHistory(firstDate),
    accountId: 'account-1',
    grantedScopes: [...SCOPES],
    hasBand: true,
    /** Records after this instant are withheld. */
    uploadAt: clock.now(),
    bulkDelayMs: 0,
    /** The data and device requests, as `{ type, range }`, in order of arrival. */
    requests: [],
    revokedTokens: [],
    provider: { id: 'fixed', displayName: 'Fixed', manualRevokeHint: '', createSource },

    setFaults(newFaults: Fault[]) {
      faults = newFaults.map((fault) => ({ afterRequests: 0, times: Infinity, ...fault }));
    },
    /** Leaves each further request unanswered until it is released. */
    holdResponses() {
      heldResponses = [];
    },
    countHeldResponses: () => heldResponses.length,
    /** Answers the held requests, and keeps holding later ones. */
    releaseHeldResponses() {
      heldResponses.splice(0).forEach((sendResponse) => sendResponse());
    },
    resumeResponses() {
      service.releaseHeldResponses();
      heldResponses = null;
    },
  };

  /** Throws the error of the fault that is due for `subject`, or returns a `partial` fault. */
  function applyFault(subject) {
    const dueFault = faults
      .filter((fault) =>
        fault.subject ? fault.subject === subject : !TOKEN_SUBJECTS.includes(subject),
      )
      .find((fault) => fault.afterRequests-- <= 0 && fault.times-- > 0);
    if (!dueFault || dueFault.kind === 'partial') return dueFault;
    throw new HealthSourceError(dueFault.kind, `Injected fault for ${subject}.`, dueFault);
  }

  const issueTokens = (refreshToken) => ({
    accessToken: `access-${clock.now()}`,
    refreshToken,
    expiresAt: clock.now() + HOUR_MS,
  });

  async function exchangeRefreshToken(refreshToken) {
    applyFault('refresh');
    return issueTokens(refreshToken);
  }

  function createSource(tokenStore) {
    const tokenManager = createTokenManager({
      tokenStore,
      clock,
      oauthClient: { exchangeRefreshToken },
    });

    async function receiveRequest(request, signal) {
      await runAbortable(tokenManager.getAccessToken, signal);
      service.requests.push(request);
      if (heldResponses) {
        await runAbortable(() => new Promise((resolve) => heldResponses.push(resolve)), signal);
      }
      return applyFault(request.type);
    }

    async function fetchRange(request, signal) {
      const isPartial = await receiveRequest(request, signal);
      const records = service.history.readRecords(request, service.uploadAt);
      return isPartial
        ? { ...request, records: [], rejectedCount: records.length }
        : { ...request, records, rejectedCount: 0 };
    }

    return {
      maxRangeDays: MAX_RANGE_DAYS,
      authorize: async () => ({
        tokens: issueTokens(`refresh-${service.accountId}`),
        grantedScopes: service.grantedScopes,
        accountId: service.accountId,
      }),
      refresh: tokenManager.refreshTokens,
      async revoke({ refreshToken }) {
        applyFault('revoke');
        service.revokedTokens.push(refreshToken);
      },
      fetchRange,
      fetchDay: createFetchDay(fetchRange),
      async fetchDevice(signal) {
        await receiveRequest({ type: 'device' }, signal);
        const band = { id: 'band', model: 'Band', batteryPct: 80, lastSyncTime: service.uploadAt };
        return service.hasBand ? band : null;
      },
      getBulkDelayMs: () => service.bulkDelayMs,
    };
  }

  return service;
}
