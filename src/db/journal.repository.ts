import type { JournalEntry } from '@/domain/records';
import type { Orm } from './database.types';
import { journalEntries } from './schema/user-data';
import { upsertRows } from './statements';

export function saveJournalEntries(orm: Orm, entries: readonly JournalEntry[]): Promise<void> {
  return upsertRows(orm, journalEntries, entries);
}
