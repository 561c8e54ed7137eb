import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { Topic } from '@/db/topics';
import type { Unsubscribe } from '@/services/device/device.types';
import type { Dataset } from '@/services/runtime/dataset.types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

/** Separates the refetches during a burst of writes, which leaves the JS thread to the sync. */
const BURST_DELAY_MS = 150;

/** Every query reads SQLite, so none depends on the network, and only a write makes one stale. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches the queries of `dataset` whose topics a write touched. */
export function refetchOnWrites(queryClient: QueryClient, dataset: Dataset): Unsubscribe {
  const changedTopics = new Set<Topic>();
  let isRefetching = false;

  function getFilters(topics: Topic[]): QueryFilters {
    return {
      queryKey: [dataset.id],
      predicate: (query) => topics.some((topic) => query.meta?.topics.includes(topic)),
    };
  }

  /** A screen that opens later must not flash a deleted or outdated value. */
  function removeInactive(filters: QueryFilters): void {
    queryClient.removeQueries({ ...filters, type: 'inactive' });
  }

  // One round at a time, so that the writes of a backfill coalesce instead of starving the reads.
  async function refetchChanged(): Promise<void> {
    isRefetching = true;
    while (changedTopics.size > 0) {
      const filters = getFilters([...changedTopics]);
      changedTopics.clear();
      removeInactive(filters);
      // Invalidation alone would keep a first fetch that started before the write.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
      if (changedTopics.size > 0)
        await new Promise((resolve) => setTimeout(resolve, BURST_DELAY_MS));
    }
    isRefetching = false;
  }

  return dataset.database.subscribe((topics) => {
    topics.forEach((topic) => changedTopics.add(topic));
    if (isRefetching) removeInactive(getFilters([...topics]));
    else void refetchChanged();
  });
}
