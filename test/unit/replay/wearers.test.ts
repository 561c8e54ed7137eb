import { readCheckInNights, saveJournalEntries } from '@/db/journal.repository';
import { readScores } from '@/db/scores.repository';
import { countDays, listDates } from '@/domain/dates';
import { computeTagPattern } from '@/domain/journal/patterns';
import { SCORE_KINDS } from '@/domain/scores/score-kinds';
import { startHealthService } from '@dev/health-service/server';
import { getWearerEndTime } from '@dev/health-service/wearer';
import { runReplay } from '@dev/replay/replay';
import { agreesWithCalculator, isArithmetic } from '@test/support/calculator';
import { measureFalsePositiveRate } from '@test/support/false-positive-rate';
import { printScore } from '@test/support/print-score';
import { describeWithData, loadRealWearer, readDataFile } from '@test/support/recorded-data';
import { buildJournalEntry } from '@test/support/records';

const DEMOGRAPHICS = {
  A: { birthYear: 1993, sex: 'male' },
  B: { birthYear: 1984, sex: 'male' },
  C: { birthYear: 1990 },
  D: { birthYear: 1994, sex: 'male' },
};

async function replayWearer(wearer, replayOptions = {}) {
  const now = getWearerEndTime(wearer);
  const service = await startHealthService({ wearer, now: () => now });
  try {
    const options = { serviceUrl: service.url, now, timeZone: wearer.timeZone, ...replayOptions };
    const { runtime, summary } = await runReplay(options);
    const { database } = runtime.userDataset;
    return { wearer, database, summary, requestCount: service.requests.length };
  } finally {
    await service.close();
  }
}

const replaysByName = {};

/** Syncs each wearer's whole history only once, because that takes seconds. */
function getWholeReplay(name) {
  const wearer = loadRealWearer(name);
  const options = { ...DEMOGRAPHICS[name], historyDayCount: countDays(wearer) };
  replaysByName[name] ??= replayWearer(wearer, options);
  return replaysByName[name];
}

async function readReplayedScores(name) {
  const { wearer, database } = await getWholeReplay(name);
  return readScores(database.reader, wearer);
}

function readExpectedScores(name) {
  const [header, ...rows] = readDataFile(`wearers/expected/wearer-${name}.csv`)
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const [, ...scoreNames] = header;
  return rows.map(([localDate, ...cells]) => ({
    localDate,
    ...Object.fromEntries(
      cells.map((cell, index) => [scoreNames[index], cell === '' ? null : Number(cell)]),
    ),
  }));
}

function buildAlcoholEntries(wearer) {
  return wearer.days
    .filter(({ selfReport }) => selfReport?.alcohol !== undefined)
    .map(({ date, selfReport }) =>
      buildJournalEntry(date, { tags: selfReport.alcohol ? ['alcohol'] : [] }),
    );
}

/** Stores the entries that `buildEntries` returns, and pairs each with its following night. */
async function pairCheckIns(name, buildEntries) {
  const { wearer, database } = await getWholeReplay(name);
  await database.write((transaction) => saveJournalEntries(transaction, buildEntries(wearer)));
  return readCheckInNights(database.reader);
}

describeWithData('replay of real wearers over HTTP', () => {
  describe.each(Object.keys(DEMOGRAPHICS))('wearer %s', (name) => {
    test('gives the expected scores for every day', async () => {
      expect(await readReplayedScores(name)).toMatchObject(readExpectedScores(name));
    });

    test('a calculator agrees with every line of Score Info', async () => {
      const lines = (await readReplayedScores(name)).flatMap(({ inputs }) =>
        SCORE_KINDS.flatMap((kind) => printScore(kind, inputs[kind]).lines),
      );
      const formulas = lines.filter(isArithmetic);

      expect(formulas.length).toBeGreaterThan(100);
      expect(lines.join()).not.toMatch(/NaN|undefined/);
      expect(formulas.filter((line) => !agreesWithCalculator(line))).toEqual([]);
    });
  });

  test('connects and reads 90 days of wearer A in at most 60 requests', async () => {
    const { summary, requestCount } = await replayWearer(loadRealWearer('A'));

    expect(summary).toMatchObject({ status: 'ok', problem: null, requests: requestCount });
    expect(requestCount).toBeLessThanOrEqual(60);
  });

  test.each([
    { name: 'D', means: [75.6, 82.9], nightCounts: { tagged: 18, untagged: 37 } },
    { name: 'B', means: [82.9, 80.3], nightCounts: { tagged: 18, untagged: 76 } },
  ])(
    'compares the sleep scores after alcohol of wearer $name',
    async ({ name, means, nightCounts }) => {
      const checkIns = await pairCheckIns(name, buildAlcoholEntries);

      expect(computeTagPattern(checkIns, 'alcohol').metrics[0]).toMatchObject({
        metric: 'sleepScore',
        nightCounts,
        comparison: {
          means: { tagged: expect.closeTo(means[0], 1), untagged: expect.closeTo(means[1], 1) },
          direction: null,
        },
      });
    },
  );

  test('finds a difference for a random tag on wearer A in at most 7% of runs', async () => {
    const checkIns = await pairCheckIns('A', (range) =>
      listDates(range).map((date) => buildJournalEntry(date)),
    );

    expect(measureFalsePositiveRate(() => checkIns)).toBeLessThanOrEqual(0.07);
  });
});
