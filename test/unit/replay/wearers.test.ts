import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readScores } from '@/db/scores.repository';
import { countDays } from '@/domain/dates';
import { startHealthService } from '@dev/health-service/server';
import { getWearerEndTime, loadWearerFile } from '@dev/health-service/wearer';
import { runReplay } from '@dev/replay/replay';

const DATA_DIRECTORY = process.env.DAWNLINE_DATA;
const describeWithData = DATA_DIRECTORY ? describe : describe.skip;

jest.setTimeout(60_000);

async function replayWearer(name, getOptions) {
  const wearer = loadWearerFile(path.join(DATA_DIRECTORY, 'wearers', `wearer-${name}.json.gz`));
  const now = getWearerEndTime(wearer);
  const service = await startHealthService({ wearer, now: () => now });
  try {
    const options = {
      serviceUrl: service.url,
      now,
      timeZone: wearer.timeZone,
      ...getOptions(wearer),
    };
    const { runtime, summary } = await runReplay(options);
    const scores = await readScores(runtime.userDataset.database.reader, wearer);
    return { summary, scores, requestCount: service.requests.length };
  } finally {
    await service.close();
  }
}

function readExpectedScores(name) {
  const filePath = path.join(DATA_DIRECTORY, 'wearers', 'expected', `wearer-${name}.csv`);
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
      const { scores } = await replayWearer(name, (wearer) => ({
        birthYear,
        sex,
        historyDayCount: countDays(wearer),
      }));

      expect(scores).toMatchObject(readExpectedScores(name));
    },
  );

  it('connects and reads 90 days of wearer A in at most 60 requests', async () => {
    const { summary, requestCount } = await replayWearer('A', () => ({}));

    expect(summary).toMatchObject({ status: 'ok', problem: null, requests: requestCount });
    expect(requestCount).toBeLessThanOrEqual(60);
  });
});
