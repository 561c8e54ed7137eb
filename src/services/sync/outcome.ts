import {
  readBackoff,
  readConnection,
  saveBackoff,
  updateConnection,
} from '@/db/connection.repository';
import { isDiskFullError } from '@/db/database-errors';
import { markJobsFailed } from '@/db/jobs.repository';
import { needsReconnect } from '@/domain/connection';
import type { Backoff, ConnectionStatus } from '@/domain/sync.types';
import { getBackoffDelayMs, isBackoffActive } from './backoff';
import { selectProblem } from './failures';
import type { SyncDependencies, SyncOutcome, SyncProblem, SyncRun } from './sync.types';

export const NO_PROBLEM: SyncOutcome = { problem: null, retryAt: null };

const STATUS_BY_PROBLEM: Partial<Record<SyncProblem, ConnectionStatus>> = {
  expired: 'expired',
  revoked: 'revoked',
  accountNotLinked: 'error',
  malformed: 'error',
};

/** Returns the outcome of a run that must make no request now, or null if it can proceed. */
export async function findBlockedOutcome({
  database,
  clock,
  network,
}: SyncDependencies): Promise<SyncOutcome | null> {
  const [connection, backoff] = await Promise.all([
    readConnection(database.reader),
    readBackoff(database.reader),
  ]);
  if (!connection) return NO_PROBLEM;
  if (needsReconnect(connection)) {
    return { problem: connection.status, retryAt: null };
  }
  if (!(await network.isOnline())) return { problem: 'offline', retryAt: null };
  if (backoff && isBackoffActive(backoff.retryAt, clock.now())) {
    return { problem: backoff.reason, retryAt: backoff.retryAt };
  }
  return null;
}

function getNextBackoff(
  run: SyncRun,
  reason: Backoff['reason'],
  previous: Backoff | null,
): Backoff {
  const failureCount = (previous?.failureCount ?? 0) + 1;
  const retryAfterMs = Math.max(...run.failures.map(({ error }) => error.retryAfterMs));
  return {
    reason,
    failureCount,
    retryAt: run.clock.now() + getBackoffDelayMs(failureCount, retryAfterMs),
  };
}

/** Stores the connection status, backoff and job states that follow from the failures of `run`. */
export function recordOutcome(run: SyncRun): Promise<SyncOutcome> {
  const problem = selectProblem(run.failures);
  return run.database.write(async (transaction) => {
    const status = (problem && STATUS_BY_PROBLEM[problem]) ?? 'ok';
    if (status !== (await readConnection(transaction))?.status) {
      await updateConnection(transaction, { status });
    }
    if (problem) await markJobsFailed(transaction, ['today', 'background', 'backfill'], problem);

    const previousBackoff = await readBackoff(transaction);
    if (problem === 'rateLimited' || problem === 'unavailable') {
      const backoff = getNextBackoff(run, problem, previousBackoff);
      await saveBackoff(transaction, backoff);
      return { problem, retryAt: backoff.retryAt };
    }
    // An offline attempt says nothing about the service, so the failure count stays.
    if (previousBackoff && problem !== 'offline') await saveBackoff(transaction, null);
    return { problem, retryAt: null };
  });
}

export function getExceptionOutcome(cause: unknown): SyncOutcome {
  return { problem: isDiskFullError(cause) ? 'diskFull' : 'unexpected', retryAt: null, cause };
}
