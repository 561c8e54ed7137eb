import { readDevice } from '@/db/connection.repository';
import { useLiveQuery } from '@/hooks/useLiveQuery';

/** The paired band, or null. Unlike `useSyncStatus`, it does not change with the steps of a job. */
export function useBand() {
  return useLiveQuery({ key: ['band'], topics: ['sync'], read: readDevice });
}
