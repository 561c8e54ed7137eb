import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useDataset } from '@/contexts/runtime-context';
import { readJournalPage, type JournalCursor, type JournalPage } from '@/db/journal.repository';

const flattenPages = ({ pages }: InfiniteData<JournalPage>) =>
  pages.flatMap((page) => page.entries);

/** The pages loaded so far, newest first. Like `useLiveQuery`, it refetches after each write. */
export function useJournalEntries() {
  const dataset = useDataset();
  return useInfiniteQuery({
    queryKey: [dataset.id, 'journalEntries'],
    queryFn: ({ pageParam }) => readJournalPage(dataset.database.reader, pageParam),
    initialPageParam: null as JournalCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    meta: { topics: ['journal'] },
  });
}
