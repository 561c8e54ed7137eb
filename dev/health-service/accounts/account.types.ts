import type { Instant } from '@/domain/dates';
import type { BandHistory } from '@dev/sample/band-history.types';

export interface Account {
  id: string;
  timeZone: string;
  /** Null when no band is paired. */
  history: BandHistory | null;
  /** When the band uploads the end of a finite history, and then stops. */
  finalUploadTime?: Instant;
}

export interface Login {
  id: string;
  title: string;
  description: string;
  /** Returns null when the login has no health profile. */
  openAccount(signedInAt: Instant): Account | null;
}

/** An account as one request sees it. */
export interface AccountSnapshot extends Account {
  now: Instant;
  lastSyncTime: Instant;
  /** Records after this instant are not served. */
  uploadTime: Instant;
}
