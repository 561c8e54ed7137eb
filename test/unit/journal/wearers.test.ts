import { readCheckInNights, saveJournalEntries } from '@/db/journal.repository';
import { countDays, listDates } from '@/domain/dates';
import { computeTagPattern } from '@/domain/journal/patterns';
import { buildJournalEntry } from '@test/support/records';
import { describeWithData, replayWearer } from '@test/support/replay';
import { measureFalsePositiveRate } from './false-positive-rate';

jest.setTimeout(60_000);

function buildAlcoholEntries(wearer) {
  return wearer.days
    .filter(({ selfReport }) => selfReport?.alcohol !== undefined)
    .map(({ date, selfReport }) =>
      buildJournalEntry(date, { tags: selfReport.alcohol ? ['alcohol'] : [] }),
    );
}

async function syncCheckInNights(name, buildEntries) {
  const { wearer, database } = await replayWearer(name, (range) => ({
    historyDayCount: countDays(range),
  }));
  await database.write((transaction) => saveJournalEntries(transaction, buildEntries(wearer)));
  return readCheckInNights(database.reader);
}

describeWithData('patterns of real wearers', () => {
  it.each([
    { name: 'D', means: [75.6, 82.9], nightCounts: { tagged: 18, untagged: 37 } },
    { name: 'B', means: [82.9, 80.3], nightCounts: { tagged: 18, untagged: 76 } },
  ])(
    'compares the sleep scores after alcohol of wearer $name',
    async ({ name, means, nightCounts }) => {
      const checkIns = await syncCheckInNights(name, buildAlcoholEntries);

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

  it('finds a difference for a random tag on wearer A in at most 7% of runs', async () => {
    const checkIns = await syncCheckInNights('A', (range) =>
      listDates(range).map((date) => buildJournalEntry(date)),
    );

    expect(measureFalsePositiveRate(() => checkIns)).toBeLessThanOrEqual(0.07);
  });
});
