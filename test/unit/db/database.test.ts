import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { openDatabase } from '@/db/database';
import { readHeartRateDays, storeHeartRateDays } from '@/db/heart-rate.repository';
import { readProfile, updateProfile } from '@/db/profile.repository';
import { listPartialReads, recordReadResult } from '@/db/reads.repository';
import { readSleepSessions, storeSleepSessions } from '@/db/sleep.repository';
import { openLibsqlDriver } from '@dev/node/libsql-driver';
import { createSleep } from '@test/support/sync/fixed-history';

const getOptions = (date, isComplete) => ({ range: { from: date, to: date }, isComplete, now: 0 });

let database;

beforeEach(async () => {
  database = await openDatabase(openLibsqlDriver());
});

/** Opens a database whose calls each span an event-loop turn, and counts those that overlap. */
async function openOverlapCountingDatabase() {
  const driver = openLibsqlDriver();
  const counts = { running: 0, overlapping: 0 };
  const trackCalls =
    (method) =>
    async (...args) => {
      if (counts.running++ > 0) counts.overlapping++;
      await yieldToEventLoop();
      return method(...args).finally(() => counts.running--);
    };
  const trackedDatabase = await openDatabase({
    query: trackCalls(driver.query),
    execute: trackCalls(driver.execute),
    close: trackCalls(driver.close),
  });
  return { ...trackedDatabase, counts };
}

test('runs no read during a vacuum', async () => {
  const { reader, vacuum, counts } = await openOverlapCountingDatabase();

  await Promise.all([readProfile(reader).then(() => readProfile(reader)), vacuum()]);

  expect(counts.overlapping).toBe(0);
});

test('closes after the reads in flight', async () => {
  const { reader, close, counts } = await openOverlapCountingDatabase();

  await Promise.all([readProfile(reader), close()]);

  expect(counts.overlapping).toBe(0);
});

describe('write', () => {
  test('rolls back a failing transaction, and runs the next', async () => {
    const failingWrite = database.write(async (transaction) => {
      await updateProfile(transaction, { birthYear: 1990 });
      throw new Error('Injected failure');
    });
    const nextWrite = database.write((transaction) => updateProfile(transaction, { sex: 'male' }));

    await expect(failingWrite).rejects.toThrow('Injected failure');
    await nextWrite;
    expect(await readProfile(database.reader)).toMatchObject({ birthYear: null, sex: 'male' });
  });

  test('notifies listeners of the written topics alone', async () => {
    const listener = jest.fn();
    database.subscribe(listener);

    await database.write(readProfile);
    await database.write((transaction) => updateProfile(transaction, { sex: 'male' }));

    expect(listener.mock.calls).toEqual([[new Set(['profile'])]]);
  });
});

test('reports both dates of a session that an edit moved', async () => {
  const storeSession = (date) =>
    database.write((transaction) =>
      storeSleepSessions(transaction, [createSleep(date, { id: 'moved' })], getOptions(date, true)),
    );
  await storeSession('2027-01-05');

  expect(await storeSession('2027-01-06')).toEqual(['2027-01-06', '2027-01-05']);

  const sessions = await readSleepSessions(database.reader, {
    from: '2027-01-05',
    to: '2027-01-06',
  });
  expect(sessions).toMatchObject([{ localDate: '2027-01-06' }]);
});

test.each([
  { isComplete: true, expectedBpm: [70, 0, 72] },
  { isComplete: false, expectedBpm: [70, 61, 72] },
])(
  'stores the heart rate $expectedBpm when isComplete is $isComplete',
  async ({ isComplete, expectedBpm }) => {
    const options = getOptions('2027-01-05', isComplete);
    const storeReadings = (bpm) =>
      database.write((transaction) =>
        storeHeartRateDays(
          transaction,
          [{ utcDate: '2027-01-05', bpm: Uint8Array.from(bpm) }],
          options,
        ),
      );
    await storeReadings([60, 61, 0]);

    await storeReadings([70, 0, 72]);

    const [day] = await readHeartRateDays(database.reader, options.range);
    expect([...day.bpm]).toEqual(expectedBpm);
  },
);

describe('partial reads', () => {
  const recordRead = (from, to, rejectedCount) =>
    database.write((transaction) =>
      recordReadResult(transaction, { type: 'sleep', range: { from, to }, rejectedCount }),
    );
  const listPartialRanges = async () =>
    (await listPartialReads(database.reader, 99)).map((read) => read.range);

  test('remembers the dates that a shorter partial read did not cover', async () => {
    await recordRead('2027-01-01', '2027-01-20', 1);

    await recordRead('2027-01-15', '2027-01-25', 1);

    expect(await listPartialRanges()).toEqual([
      { from: '2027-01-01', to: '2027-01-14' },
      { from: '2027-01-15', to: '2027-01-25' },
    ]);
  });

  test('forgets a partial read that two complete reads cover together', async () => {
    await recordRead('2027-01-05', '2027-01-10', 1);

    await recordRead('2027-01-08', '2027-01-13', 0);
    await recordRead('2027-01-02', '2027-01-07', 0);

    expect(await listPartialRanges()).toEqual([]);
  });
});
