import type { Database } from '@/db/database.types';
import type { Clock } from '@/services/device/device.types';
import type { SyncRunner } from '@/services/sync/sync-runner';

/** A database with its own clock and sync: the user's stored data, or the temporary sample. */
export interface Dataset {
  /** Unique per opened database. Query caches are keyed by it. */
  id: string;
  isSample: boolean;
  database: Database;
  clock: Clock;
  sync: SyncRunner;
}
