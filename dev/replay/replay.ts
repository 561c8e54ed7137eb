import { readConnection } from '@/db/connection.repository';
import { readProfile } from '@/db/profile.repository';
import { countRejectedRecords } from '@/db/reads.repository';
import { needsReconnect } from '@/domain/connection';
import type { Instant } from '@/domain/dates';
import type { Sex } from '@/domain/records';
import { TOKEN_KEY } from '@/services/health/token-store';
import { openAppRuntime, type AppRuntime } from '@/services/runtime/app-runtime';
import { createMemorySecretStore } from '@dev/node/memory-stores';
import { createSimulatedClock, type SimulatedClock } from '@dev/node/simulated-clock';
import { createStandInServices } from '@dev/node/stand-in-services';
import { createTestDeviceServices } from '@dev/node/test-device-services';
import { installWriteCounter } from '@dev/node/write-counter';
import { createFileSecretStore } from './file-secret-store';

const MAX_FAILED_RETRY_COUNT = 10;

export interface ReplayOptions {
  serviceUrl: string;
  now: Instant;
  timeZone: string;
  historyDayCount?: number;
  databasePath?: string;
  isBackground?: boolean;
  birthYear?: number;
  sex?: Sex;
}

async function applyDemographics(runtime: AppRuntime, options: ReplayOptions): Promise<void> {
  const profile = await readProfile(runtime.userDataset.database.reader);
  const { birthYear = profile.birthYear, sex = profile.sex } = options;
  if (birthYear !== profile.birthYear || sex !== profile.sex) {
    await runtime.saveDemographics({ birthYear, sex });
  }
}

async function signInIfNeeded({ account, device, userDataset }: AppRuntime): Promise<void> {
  const connection = await readConnection(userDataset.database.reader);
  const hasTokens = (await device.secrets.getItem(TOKEN_KEY)) !== null;
  if (connection && !needsReconnect(connection) && hasTokens) return;

  if (!(await account.connect(async () => false))) {
    throw new Error('The --db file holds the history of another account. Nothing was changed.');
  }
}

/** Skips each backoff. An offline attempt has none, so it is retried only while rows arrive. */
async function retryUntilSettled(
  { userDataset: { sync } }: AppRuntime,
  clock: SimulatedClock,
  countWrittenRows: () => Promise<number>,
): Promise<void> {
  let previousRowCount = 0;
  for (let retryCount = 0; retryCount < MAX_FAILED_RETRY_COUNT; retryCount++) {
    await sync.waitUntilIdle();
    const { problem, retryAt } = sync.activity.get().outcome;
    const rowCount = await countWrittenRows();
    const hasProgressed = rowCount > previousRowCount;
    if (retryAt === null && !(problem === 'offline' && hasProgressed)) return;

    if (hasProgressed) retryCount = 0;
    previousRowCount = rowCount;
    clock.advanceTo(retryAt ?? clock.now());
    await sync.resumeJobs();
  }
}

/** Runs one sync through the real client, SQLite and scoring. The caller closes the database. */
export async function runReplay(options: ReplayOptions) {
  const { serviceUrl, databasePath, historyDayCount } = options;
  const clock = createSimulatedClock({
    start: options.now,
    timeZone: options.timeZone,
    skipsDelays: true,
  });
  const secrets = databasePath ? createFileSecretStore(databasePath) : createMemorySecretStore();
  let requestCount = 0;
  const services = createStandInServices({
    serviceUrl,
    device: createTestDeviceServices({ clock, secrets, databasePath }),
    fetch(url, init) {
      if (String(url).includes('/v4/')) requestCount++;
      return fetch(url, init);
    },
  });
  const runtime = await openAppRuntime(services, { historyDayCount });
  const { database, sync } = runtime.userDataset;
  const countWrittenRows = await installWriteCounter(database);
  await applyDemographics(runtime, options);

  const startTime = performance.now();
  await signInIfNeeded(runtime);
  await (options.isBackground ? sync.runBackgroundCheck() : sync.syncToday());
  const todayMs = Math.round(performance.now() - startTime);
  await retryUntilSettled(runtime, clock, countWrittenRows);
  await sync.runLocalWork();
  const totalMs = Math.round(performance.now() - startTime);

  const { problem, cause } = sync.activity.get().outcome;
  if (cause) throw cause;
  const summary = {
    status: (await readConnection(database.reader))?.status,
    problem,
    requests: requestCount,
    rowsWritten: await countWrittenRows(),
    rejectedRecords: await countRejectedRecords(database.reader),
    todayMs,
    totalMs,
    skippedWaitMs: clock.now() - options.now,
  };
  return { runtime, summary };
}
