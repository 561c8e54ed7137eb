import { listUsedTags } from '@/db/journal.repository';
import { listKnownTags } from '@/domain/journal/tags';
import { BUILT_IN_TAGS } from '@/domain/records';
import { useLiveQuery } from '@/hooks/useLiveQuery';

/** The built-in tags, followed by the user's own, the most recently used first. */
export function useKnownTags(): readonly string[] {
  const query = useLiveQuery({
    key: ['knownTags'],
    topics: ['journal'],
    read: async (orm) => listKnownTags(await listUsedTags(orm)),
  });
  return query.data ?? BUILT_IN_TAGS;
}
