import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openDatabase } from '@/db/database';
import { deleteJournalEntry, saveJournalEntries } from '@/db/journal.repository';
import { openLibsqlDriver } from '@dev/node/libsql-driver';

const ENTRY = {
  id: 'entry',
  localDate: '2027-01-07',
  mood: 3,
  energy: 3,
  tags: [],
  note: 'A private note',
  createdAt: 0,
  updatedAt: 0,
};

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'dawnline-'));
});

afterEach(() => rm(directory, { recursive: true }));

it('leaves no text of a deleted entry in the database file', async () => {
  const filePath = path.join(directory, 'history.db');
  const database = await openDatabase(openLibsqlDriver(filePath));

  await database.write((transaction) => saveJournalEntries(transaction, [ENTRY]));
  await database.write((transaction) => deleteJournalEntry(transaction, ENTRY.id));
  await database.close();

  expect((await readFile(filePath)).includes(ENTRY.note)).toBe(false);
});
