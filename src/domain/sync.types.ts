import type { DataType, Scope } from './data-types';
import type { Instant, LocalDate } from './dates';

export type ConnectionStatus = 'ok' | 'expired' | 'revoked' | 'error';

export interface Connection {
  provider: string;
  /** The secure-store entry that holds the tokens and their expiry. */
  tokenKey: string;
  scopes: Scope[];
  /** Types inside `scopes` that the service refused at their last read. */
  deniedTypes: DataType[];
  lastSyncAt: Instant | null;
  status: ConnectionStatus;
}

/** Which part of the account's history has been read or is planned. */
export interface HistoryCoverage {
  /** The oldest date that a backfill has been planned for. */
  historyStartDate: LocalDate | null;
  /** The types whose backfill to `historyStartDate` has been planned. */
  backfilledTypes: DataType[];
  /** True once a backfill has found a whole year without data. */
  hasWholeHistory: boolean;
  /** The date on which today was last read. */
  lastReadDate: LocalDate | null;
  /** The latest band upload whose data has been read or is planned. */
  lastSeenUploadAt: Instant | null;
}

export interface Backoff {
  retryAt: Instant;
  /** Consecutive attempts that ended in a 429 or 5xx. */
  failureCount: number;
  reason: 'rateLimited' | 'unavailable';
}

/** `background` re-reads stored days behind today; `backfill` reads days for the first time. */
export type ReadJobKind = 'background' | 'backfill';

export type JobKind = 'today' | 'rebuild' | ReadJobKind;

/** At most one job of each kind exists. */
export interface SyncJob {
  kind: JobKind;
  fromDate: LocalDate;
  toDate: LocalDate;
  /** The newest date that is not finished. Jobs run newest first. */
  cursorDate: LocalDate;
  /** True for a backfill that extends `fromDate` until it finds a year without data. */
  isOpenEnded: boolean;
  state: 'queued' | 'running' | 'done' | 'failed';
  /** 0 to 100. */
  progress: number;
  error: string | null;
}
