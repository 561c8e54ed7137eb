import { sql } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, listDates } from '@/domain/dates';
import { installWriteCounter } from '@dev/node/write-counter';
import { getInstant, getPastDate } from '@test/support/dates';
import { expectCleanHistory } from '@test/support/sync/clean-sync';
import { createSleep } from '@test/support/sync/fixed-history';
import { openApp, openSyncedApp, TODAY_REQUEST_COUNT } from '@test/support/sync/harness';
import { JOURNAL_ENTRY, readJournal, saveJournalEntry } from '@test/support/sync/journal-entry';

test('rewrites no row in a refresh with nothing new', async () => {
  const app = await openSyncedApp();
  const countWrittenRows = await installWriteCounter(app.database);

  app.clock.advanceBy(HOUR_MS);
  const requests = await app.recordRequests(app.refresh);

  expect(requests).toHaveLength(TODAY_REQUEST_COUNT);
  expect(await countWrittenRows()).toBe(0);
});

test('case 17: deletes the records that a complete answer lacks', async () => {
  const app = await openApp();
  const date = getPastDate(1);
  const afternoonSleep = createSleep(date, {
    id: 'afternoon',
    startUtc: getInstant(date, 13),
    endUtc: getInstant(date, 17),
    durationMin: 220,
    isMain: false,
  });
  app.service.history.editDay(date, { sleep: [createSleep(date), afternoonSleep] });
  await app.connect();
  await saveJournalEntry(app);

  app.service.history.editDay(date, { sleep: [afternoonSleep], workouts: null });
  await app.refresh();

  expect((await app.readDay(date)).sleepMin).toBe(220);
  expect(await readJournal(app)).toEqual([JOURNAL_ENTRY]);
  await expectCleanHistory(app);
});

test('brings an edit of 28 days ago with the next daily re-read', async () => {
  const app = await openSyncedApp();
  app.service.history.editDay(getPastDate(28), { steps: 1 });

  await app.refresh();
  expect((await app.readDay(getPastDate(28))).steps).not.toBe(1);

  app.advanceAndUpload(DAY_MS);
  await app.refresh();
  expect((await app.readDay(getPastDate(28))).steps).toBe(1);
});

test('case 19: stores the five nights that the band uploads on Friday', async () => {
  const app = await openSyncedApp({ now: '2027-01-03T21:00:00Z' });
  for (let checkCount = 0; checkCount < 108; checkCount++) {
    app.clock.advanceBy(HOUR_MS);
    await app.sync.runBackgroundCheck();
  }

  app.advanceAndUpload(HOUR_MS);
  await app.sync.runBackgroundCheck();

  expect((await app.readHistory()).scores.slice(-5)).toMatchObject(
    listDates({ from: '2027-01-04', to: '2027-01-08' }).map((localDate) => ({
      localDate,
      sleepScore: 93,
      stress: expect.any(Number),
    })),
  );
});

test('reads a late upload when the first sync could not read the upload time', async () => {
  const app = await openApp();
  app.service.uploadAt -= 10 * DAY_MS;
  app.service.setFaults([{ kind: 'offline', subject: 'device', times: 1 }]);
  await app.connect();

  app.advanceAndUpload(HOUR_MS);
  await app.refresh();

  await expectCleanHistory(app);
});

test('fills the whole gap after seven weeks away', async () => {
  const app = await openSyncedApp();

  app.advanceAndUpload(49 * DAY_MS);
  await app.refresh();

  expect((await app.readHistory()).scores).toHaveLength(40 + 49);
  await expectCleanHistory(app);
});

describe('rescoring', () => {
  const EDITED_DATE = getPastDate(20);

  /** Resolves to the dates that the next daily re-read rescores after `changes`. */
  async function listRescoredDates(changes) {
    const app = await openSyncedApp();
    await app.connection.execute(`
      update history_coverage set lastReadDate = '${getPastDate(1)}';
      create temp table rescored (localDate);
      create temp trigger log_rescoring after delete on stale_scores
      begin insert into rescored values (old.localDate); end`);
    app.service.history.editDay(EDITED_DATE, changes);
    await app.refresh();
    return (await app.database.reader.values(sql`select * from rescored order by 1`)).flat();
  }

  test('rescores no date for changed steps', async () => {
    expect(await listRescoredDates({ steps: 1 })).toEqual([]);
  });

  test('rescores a changed night and both neighboring dates', async () => {
    const expectedDates = listDates({ from: getPastDate(21), to: getPastDate(19) });
    expect(await listRescoredDates({ sleep: null })).toEqual(expectedDates);
  });

  test('rescores the dates whose baseline holds a changed HRV', async () => {
    const expectedDates = listDates({ from: EDITED_DATE, to: getPastDate(0) });
    expect(await listRescoredDates({ hrvMs: 99 })).toEqual(expectedDates);
  });
});
