import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { getDateInZone } from '@/domain/time-zones';
import { startHealthService } from '@dev/health-service/server';
import { loadWearerFile, shiftWearer, type Wearer } from '@dev/health-service/wearer';
import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT, PROJECT_ROOT } from '@dev/node/expo-cli';

const USAGE = 'Usage: npm run dev -- [--wearer FILE] [--port N]';

/** A typical mobile round trip, so that sync progress looks as it does on a phone. */
const LATENCY_MS = 80;

function loadWearerEndingToday(filePath: string): Wearer {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return shiftWearer(loadWearerFile(filePath), getDateInZone(Date.now(), timeZone));
}

async function runPreview(): Promise<void> {
  const { values } = parseArgs({
    options: { wearer: { type: 'string' }, port: { type: 'string', default: '8081' } },
  });
  const wearer = values.wearer === undefined ? undefined : loadWearerEndingToday(values.wearer);
  const service = await startHealthService({ wearer, latencyMs: LATENCY_MS });
  console.log(`App: http://localhost:${values.port}`);
  console.log(`Health service stand-in: ${service.url}`);
  console.log(`Fault switches: ${service.url}/faults`);

  const expoArgs = ['start', 'dev', '--localhost', '--port', values.port];
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArgs], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_STAND_IN_URL: service.url },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  await once(expo, 'exit');
  await service.close();
  process.exitCode = expo.exitCode ?? 0;
}

runPreview().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
