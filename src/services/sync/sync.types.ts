import type { Database } from '@/db/database.types';
import type { DataType } from '@/domain/data-types';
import type { Instant } from '@/domain/dates';
import type { Clock, NetworkMonitor } from '@/services/device/device.types';
import type { HealthSource } from '@/services/health/health-source';
import type { HealthSourceError } from '@/services/health/health-source-error';

export type ReadSubject = DataType | 'device';

export type ReadProgress = 'pending' | 'stored' | 'failed';

/** Why the last sync did not finish. */
export type SyncProblem =
  | 'expired'
  | 'revoked'
  | 'accountNotLinked'
  | 'rateLimited'
  | 'unavailable'
  | 'offline'
  | 'malformed'
  | 'diskFull'
  | 'unexpected';

export interface SyncOutcome {
  problem: SyncProblem | null;
  /** Set for `rateLimited` and `unavailable`. */
  retryAt: Instant | null;
  /** The exception behind `diskFull` and `unexpected`. */
  cause?: unknown;
}

export interface SyncActivity {
  isReadingToday: boolean;
  /** The progress of the latest read of today. Subjects without permission are absent. */
  todayProgress: Partial<Record<ReadSubject, ReadProgress>>;
  outcome: SyncOutcome;
}

export interface LocalDependencies {
  database: Database;
  clock: Clock;
}

export interface SyncDependencies extends LocalDependencies {
  source: HealthSource;
  network: Pick<NetworkMonitor, 'isOnline'>;
  /** The number of days, today included, that a sync loads without being asked. */
  historyDayCount: number;
}

export interface ReadFailure {
  subject: ReadSubject;
  error: HealthSourceError;
}

/** One pass over the work that is due. */
export interface SyncRun extends SyncDependencies {
  /** Aborted when the run is canceled: its requests end and it stores nothing more. */
  signal: AbortSignal;
  /** Aborted when other work is queued behind the run: it stores its current batch and ends. */
  preemption: AbortSignal;
  failures: ReadFailure[];
  updateActivity(changes: Partial<SyncActivity>): void;
}
