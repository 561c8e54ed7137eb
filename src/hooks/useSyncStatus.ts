import { readConnection } from '@/db/connection.repository';
import { readSyncStatus } from '@/db/sync-status.repository';
import type { Dataset } from '@/services/runtime/dataset.types';
import { useLiveQuery } from './useLiveQuery';

/** The stored connection, band, unfinished jobs and coverage. `dataset.sync.activity` has the rest. */
export function useSyncStatus(dataset?: Dataset) {
  return useLiveQuery({ key: ['syncStatus'], topics: ['sync'], read: readSyncStatus, dataset });
}

/** The connection alone, for components that must not render on every step of a job. */
export function useConnection(dataset?: Dataset) {
  return useLiveQuery({ key: ['connection'], topics: ['sync'], read: readConnection, dataset });
}
