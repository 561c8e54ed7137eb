import path from 'node:path';
import { startHealthService } from '@dev/health-service/server';
import { getWearerEndTime, loadWearerFile } from '@dev/health-service/wearer';
import { runReplay } from '@dev/replay/replay';

const DATA_DIRECTORY = process.env.DAWNLINE_DATA;

export const describeWithData = DATA_DIRECTORY ? describe : describe.skip;

export function getWearerDataPath(...segments) {
  return path.join(DATA_DIRECTORY, 'wearers', ...segments);
}

/** Syncs a real wearer's history over HTTP. `getOptions` returns further `ReplayOptions`. */
export async function replayWearer(name, getOptions) {
  const wearer = loadWearerFile(getWearerDataPath(`wearer-${name}.json.gz`));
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
    const { database } = runtime.userDataset;
    return { wearer, database, summary, requestCount: service.requests.length };
  } finally {
    await service.close();
  }
}
