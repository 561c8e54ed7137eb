import { saveJournalEntries } from '@/db/journal.repository';
import { journalEntries } from '@/db/schema/user-data';
import { TODAY } from '../dates';
import { buildJournalEntry } from '../records';

export const JOURNAL_ENTRY = buildJournalEntry(TODAY, {
  id: 'entry-1',
  mood: 4,
  note: 'Slept well',
  createdAt: 1,
  updatedAt: 1,
});

export const saveJournalEntry = ({ database }) =>
  database.write((transaction) => saveJournalEntries(transaction, [JOURNAL_ENTRY]));

export const readJournal = ({ database }) => database.reader.select().from(journalEntries);
