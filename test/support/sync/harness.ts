import { getTableName } from 'drizzle-orm';
import { readDayReport } from '@/db/day-report.repository';
import * as historyTables from '@/db/schema/history';
import { readSyncStatus } from '@/db/sync-status.repository';
import { openAppRuntime } from '@/services/runtime/app-runtime';
import { openLibsqlDriver } from '@dev/node/libsql-driver';
import { createSimulatedClock } from '@dev/node/simulated-clock';
import { createTestDeviceServices } from '@dev/node/test-device-services';
import { TEST_NOW, TEST_TIME_ZONE } from '@dev/node/test-time';
import { createSampleData } from '@dev/sample/sample-data';
import { waitUntil } from '../async';
import { createFixedService } from './fixed-service';
import { createKillableDriver } from './killable-driver';

/** The ten data types and the device. */
export const TODAY_REQUEST_COUNT = 11;

/** Opens the app without its UI, on a simulated clock and the fixed health service. */
export async function openApp(options = {}) {
  const { now = TEST_NOW, timeZone = TEST_TIME_ZONE, historyDayCount = 40, firstDate } = options;
  const clock = createSimulatedClock({ start: new Date(now).getTime(), timeZone });
  const service = createFixedService(clock, firstDate);
  const connection = openLibsqlDriver();
  let driver;
  const device = createTestDeviceServices({
    clock,
    databases: {
      openPersistent: async () => (driver = createKillableDriver(connection)),
      openInMemory: async () => openLibsqlDriver(),
    },
  });
  const services = options.createServices?.(device) ?? {
    device,
    healthProvider: service.provider,
    createSampleData,
  };

  const app = {
    clock,
    service,
    services,
    device,
    /** The SQLite connection, which outlives each process. */
    connection,
    runtime: await openAppRuntime(services, { historyDayCount }),
    get sync() {
      return app.runtime.userDataset.sync;
    },
    get database() {
      return app.runtime.userDataset.database;
    },
    getOutcome: () => app.sync.activity.get().outcome,

    /** Signs in, and waits for the whole sync. */
    async connect(confirmReplace = async () => false) {
      const isConnected = await app.runtime.account.connect(confirmReplace);
      await app.sync.waitUntilIdle();
      return isConnected;
    },
    /** Pulls to refresh, and waits for the whole sync. Resolves to the problem that today had. */
    async refresh() {
      const problem = await app.sync.syncToday();
      await app.sync.waitUntilIdle();
      return problem;
    },
    /** Moves the clock, and has the band upload what it recorded until then. */
    advanceAndUpload(durationMs) {
      clock.advanceBy(durationMs);
      service.uploadAt = clock.now();
    },
    /** Skips to the end of the backoff, and continues the jobs. */
    async retryAfterBackoff() {
      clock.advanceTo(app.getOutcome().retryAt);
      await app.sync.resumeJobs();
    },
    /** Resolves to the requests that `action` caused. */
    async recordRequests(action) {
      const startIndex = service.requests.length;
      await action();
      return service.requests.slice(startIndex);
    },

    killAfter: (statementCount) => driver.killAfter(statementCount),
    /** Kills the process, and starts another on the same database, tokens and settings. */
    async restart() {
      await driver.kill();
      app.runtime = await openAppRuntime(services, { historyDayCount });
    },

    readStatus: () => readSyncStatus(app.database.reader),
    readReport: (date) => readDayReport(app.database.reader, date),
    readDay: async (date) => (await app.readReport(date)).day,
    /** Returns the rows of every history table by table name, without their write times. */
    async readHistory() {
      const entries = Object.values(historyTables).map(async (table) => {
        const key = table.id ?? table.localDate ?? table.utcDate;
        const rows = await app.database.reader.select().from(table).orderBy(key);
        // Text compares much faster than 1,440 array elements.
        const comparableRows = rows.map(({ updatedAt, bpm, ...row }) =>
          bpm ? { ...row, bpm: Buffer.from(bpm).toString('base64') } : row,
        );
        return [getTableName(table), comparableRows];
      });
      return Object.fromEntries(await Promise.all(entries));
    },
  };
  return app;
}

/** Opens the app with its first sync finished. */
export async function openSyncedApp(options) {
  const app = await openApp(options);
  await app.connect();
  return app;
}

/** Opens the app with today stored, and the first batch of the backfill unanswered. */
export async function openBackfillingApp(options) {
  const app = await openApp(options);
  app.service.holdResponses();
  await app.runtime.account.connect();
  await waitUntil(() => app.service.countHeldResponses() === TODAY_REQUEST_COUNT);
  app.service.releaseHeldResponses();
  await waitUntil(() => app.service.countHeldResponses() > 0);
  return app;
}
