import { readFileSync } from 'node:fs';
import { readScores } from '@/db/scores.repository';
import { countDays } from '@/domain/dates';
import { describeWithData, getWearerDataPath, replayWearer } from '@test/support/replay';

jest.setTimeout(60_000);

function readExpectedScores(name) {
  const filePath = getWearerDataPath('expected', `wearer-${name}.csv`);
  const [header, ...rows] = readFileSync(filePath, 'utf8')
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

describeWithData('replay of real wearers over HTTP', () => {
  it.each([
    { name: 'A', birthYear: 1993, sex: 'male' },
    { name: 'B', birthYear: 1984, sex: 'male' },
    { name: 'C', birthYear: 1990, sex: undefined },
    { name: 'D', birthYear: 1994, sex: 'male' },
  ])(
    'gives the expected scores for every day of wearer $name',
    async ({ name, birthYear, sex }) => {
      const { wearer, database } = await replayWearer(name, (range) => ({
        birthYear,
        sex,
        historyDayCount: countDays(range),
      }));

      expect(await readScores(database.reader, wearer)).toMatchObject(readExpectedScores(name));
    },
  );

  it('connects and reads 90 days of wearer A in at most 60 requests', async () => {
    const { summary, requestCount } = await replayWearer('A', () => ({}));

    expect(summary).toMatchObject({ status: 'ok', problem: null, requests: requestCount });
    expect(requestCount).toBeLessThanOrEqual(60);
  });
});
