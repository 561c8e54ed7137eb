import { openDatabase } from '@/db/database';
import {
  listUsedTags,
  readCheckInNights,
  readJournalPage,
  saveJournalEntries,
} from '@/db/journal.repository';
import { dailyMetrics } from '@/db/schema/history';
import { insertRows } from '@/db/statements';
import { addDays } from '@/domain/dates';
import { computeTagPattern } from '@/domain/journal/patterns';
import { openLibsqlDriver } from '@dev/node/libsql-driver';
import { buildDays, buildJournalEntry } from '@test/support/records';

const LAST_DATE = '2027-01-01';

/** Stores `entries`, and one resting heart rate per day up to `LAST_DATE`. */
async function openJournal(entries, restingHrValues = []) {
  const database = await openDatabase(openLibsqlDriver());
  const days = restingHrValues.map((restingHr) => ({
    restingHr,
    nightComplete: true,
    sourceHash: '',
    updatedAt: 0,
  }));
  await database.write(async (transaction) => {
    await saveJournalEntries(transaction, entries);
    await insertRows(transaction, dailyMetrics, buildDays(LAST_DATE, days));
  });
  return database.reader;
}

test('pages hold every entry once, by date and then by creation time', async () => {
  const newestFirst = Array.from({ length: 250 }, (_, index) =>
    buildJournalEntry(addDays(LAST_DATE, -Math.floor(index / 3)), {
      id: `entry-${index}`,
      createdAt: 3 - (index % 3),
    }),
  );
  const orm = await openJournal(newestFirst);

  const pages = [await readJournalPage(orm, null)];
  while (pages.at(-1).nextCursor) pages.push(await readJournalPage(orm, pages.at(-1).nextCursor));

  expect(pages.map(({ entries }) => entries.length)).toEqual([100, 100, 50]);
  expect(pages.flatMap(({ entries }) => entries)).toEqual(newestFirst);
});

test('used tags are listed once, the most recently saved first', async () => {
  const orm = await openJournal([
    buildJournalEntry('2026-12-30', { tags: ['reading', '42'], updatedAt: 1 }),
    buildJournalEntry('2026-12-01', { tags: [`"שלום" 🧖'; --`], updatedAt: 3 }),
    buildJournalEntry('2026-12-31', { tags: ['reading'], updatedAt: 2 }),
  ]);

  expect(await listUsedTags(orm)).toEqual([`"שלום" 🧖'; --`, 'reading', '42']);
});

test('a check-in is paired with the values of the next date', async () => {
  const orm = await openJournal(
    [buildJournalEntry('2026-12-31'), buildJournalEntry(LAST_DATE)],
    [55, 61],
  );

  expect(await readCheckInNights(orm)).toMatchObject([
    { localDate: LAST_DATE, restingHr: null },
    { localDate: '2026-12-31', restingHr: 61 },
  ]);
});

test('case 28: dates without a check-in count on neither side', async () => {
  const entries = Array.from({ length: 7 }, (_, index) =>
    buildJournalEntry(addDays(LAST_DATE, -10 * (index + 1)), {
      tags: index < 3 ? ['alcohol'] : [],
    }),
  );
  const orm = await openJournal(entries, Array(100).fill(55));

  const { metrics } = computeTagPattern(await readCheckInNights(orm), 'alcohol');

  expect(metrics).toContainEqual({
    metric: 'restingHr',
    nightCounts: { tagged: 3, untagged: 4 },
    comparison: null,
  });
});
