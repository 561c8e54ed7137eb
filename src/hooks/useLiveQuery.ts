import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDataset } from '@/contexts/runtime-context';
import type { Orm } from '@/db/database.types';
import type { Topic } from '@/db/topics';
import type { Dataset } from '@/services/runtime/dataset.types';

interface LiveQueryOptions<Data> {
  /** A name, followed by every value that `read` depends on. */
  key: readonly [name: string, ...parameters: unknown[]];
  topics: readonly Topic[];
  read: (orm: Orm) => Promise<Data>;
  /** Defaults to the dataset on screen. */
  dataset?: Dataset;
}

/**
 * Reads SQLite, and again after each write to `topics`. While a new `key` loads, the result of the
 * previous key stays on screen, so `Data` should carry the dates that it is for.
 */
export function useLiveQuery<Data>(options: LiveQueryOptions<Data>): UseQueryResult<Data> {
  const activeDataset = useDataset();
  const { key, topics, read, dataset = activeDataset } = options;
  return useQuery<Data>({
    queryKey: [dataset.id, ...key],
    queryFn: () => read(dataset.database.reader),
    meta: { topics },
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[0] === dataset.id ? previousData : undefined,
  });
}
