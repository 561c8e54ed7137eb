import { saveJournalEntries } from '@/db/journal.repository';
import { journalEntries } from '@/db/schema/user-data';
import { TODAY } from './harness';

export const JOURNAL_ENTRY = {
  id: 'entry-1',
  localDate: TODAY,
  mood: 4,
  energy: 3,
  tags: [],
  note: 'Slept well',
  createdAt: 1,
  updatedAt: 1,
};

export const saveJournalEntry = ({ database }) =>
  database.write((transaction) => saveJournalEntries(transaction, [JOURNAL_ENTRY]));

export const readJournal = ({ database }) => database.reader.select().from(journalEntries);
