import { parseArgs } from 'node:util';
import { parseInteger, parseNow, parseSeed } from '@dev/node/cli-arguments';
import { startHealthService } from './server';
import { getWearerEndTime, loadWearerFile } from './wearer';

const USAGE =
  'Usage: npm run stand-in -- [WEARER] [--port N] [--now ISO] [--latency MS] [--seed N]';
const MAX_PORT = 65_535;
const MAX_LATENCY_MS = 600_000;

async function runStandIn(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      port: { type: 'string', default: '0' },
      now: { type: 'string' },
      latency: { type: 'string', default: '0' },
      seed: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length > 1) throw new Error('Expected at most one wearer file.');

  const wearer = positionals[0] === undefined ? undefined : loadWearerFile(positionals[0]);
  const fixedNow =
    values.now === undefined
      ? wearer && getWearerEndTime(wearer)
      : parseNow(values.now, wearer?.timeZone);
  const service = await startHealthService({
    wearer,
    port: parseInteger('--port', values.port, MAX_PORT),
    latencyMs: parseInteger('--latency', values.latency, MAX_LATENCY_MS),
    seed: values.seed === undefined ? undefined : parseSeed(values.seed),
    now: () => fixedNow ?? Date.now(),
  });
  console.log(`Health service stand-in: ${service.url}`);
  console.log(`Fault switches: ${service.url}/faults`);
}

runStandIn().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
