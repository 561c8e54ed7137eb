import type { DataType, ReadRequest, ReadResult, Scope } from '@/domain/data-types';
import type { LocalDate } from '@/domain/dates';
import type { Device } from '@/domain/records';
import type { Tokens } from './token-store';

export interface Authorization {
  tokens: Tokens;
  grantedScopes: Scope[];
  /** The service's user id. Only its hash is stored. */
  accountId: string;
}

export interface InFlightRead extends ReadRequest {
  result: Promise<ReadResult>;
}

/** The app's only view of the health service. Every failure is a `HealthSourceError`. */
export interface HealthSource {
  /** The longest range, in days, that one request should cover for each type. */
  readonly maxRangeDays: Readonly<Record<DataType, number>>;

  /** Signs in through the system browser. Resolves to null on cancel. Stores nothing. */
  authorize(scopes: readonly Scope[]): Promise<Authorization | null>;

  /** Renews and stores the access token. Concurrent callers share one request. */
  refresh(): Promise<void>;

  /** Revokes `tokens` at the service. Does not change the token store. */
  revoke(tokens: Tokens): Promise<void>;

  /** Starts, in parallel, the reads of `types` that showing and scoring `localDate` needs. */
  fetchDay(localDate: LocalDate, types: readonly DataType[], signal: AbortSignal): InFlightRead[];

  /** Reads every page of `request`, or rejects. The range fits in `maxRangeDays`. */
  fetchRange(request: ReadRequest, signal: AbortSignal): Promise<ReadResult>;

  /** Resolves to the band that uploaded last, or null when the account has none. */
  fetchDevice(signal: AbortSignal): Promise<Device | null>;

  /** Returns how long bulk reads must wait to leave request quota for a read of today. */
  getBulkDelayMs(): number;
}
