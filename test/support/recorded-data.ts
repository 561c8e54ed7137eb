import { readFileSync } from 'node:fs';
import path from 'node:path';
import { loadWearerFile } from '@dev/health-service/wearer';

/** Holds real wearers' histories and published responses, which are not part of the project. */
const DATA_DIRECTORY = process.env.DAWNLINE_DATA;

export const describeWithData = DATA_DIRECTORY ? describe : describe.skip;

export function readDataFile(relativePath) {
  return readFileSync(path.join(DATA_DIRECTORY, relativePath), 'utf8');
}

export function loadRealWearer(name) {
  return loadWearerFile(path.join(DATA_DIRECTORY, `wearers/wearer-${name}.json.gz`));
}
