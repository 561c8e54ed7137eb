import { DAY_MS, listDates } from '@/domain/dates';
import { exportJson, exportText, restoreContent } from '@test/support/backup';
import { getPastDate, TODAY } from '@test/support/dates';
import {
  openApp,
  openBackfillingApp,
  openSyncedApp,
  TODAY_REQUEST_COUNT,
} from '@test/support/sync/harness';

/** An app synced at this time holds the 40 days from 139 to 100 days ago. */
const OLD_SYNC_TIME = `${getPastDate(100)}T09:30:00Z`;

async function expectCompleteHistory(app, from) {
  const { dailyMetrics, sleepSessions, heartRateDays } = await exportJson(app);
  const expectedDates = expect.arrayContaining(listDates({ from, to: TODAY }));
  expect(dailyMetrics.filter((day) => day.steps).map((day) => day.localDate)).toEqual(
    expectedDates,
  );
  expect(sleepSessions.map((session) => session.localDate)).toEqual(expectedDates);
  expect(heartRateDays.map((day) => day.utcDate)).toEqual(expectedDates);
}

test('connecting after a restore fills the gap since the export', async () => {
  const app = await openApp();
  await restoreContent(app, await exportText(await openSyncedApp({ now: OLD_SYNC_TIME })));

  await app.connect();

  await expectCompleteHistory(app, getPastDate(139));
});

test('restoring on a connected phone fills the gap between the two histories', async () => {
  const app = await openSyncedApp();

  await restoreContent(app, await exportText(await openSyncedApp({ now: OLD_SYNC_TIME })));

  await expectCompleteHistory(app, getPastDate(139));
});

test('a file that overlaps the stored history causes no read of old days', async () => {
  const text = await exportText(await openSyncedApp({ now: `${getPastDate(20)}T09:30:00Z` }));
  const app = await openSyncedApp();

  const requests = await app.recordRequests(() => restoreContent(app, text));

  expect(requests).toHaveLength(TODAY_REQUEST_COUNT);
  expect((await app.readStatus()).coverage.historyStartDate).toBe(getPastDate(59));
});

test('a backfill that was unfinished at the export is made on the new phone', async () => {
  const app = await openApp();
  await restoreContent(app, await exportText(await openBackfillingApp()));

  await app.connect();

  await expectCompleteHistory(app, getPastDate(39));
});

test('a catch-up that was unfinished at the export is made on the new phone', async () => {
  const oldPhone = await openSyncedApp({ now: OLD_SYNC_TIME });
  oldPhone.advanceAndUpload(100 * DAY_MS);
  oldPhone.service.setFaults([{ kind: 'offline', afterRequests: TODAY_REQUEST_COUNT }]);
  await oldPhone.refresh();
  const app = await openApp();
  await restoreContent(app, await exportText(oldPhone));

  await app.connect();

  await expectCompleteHistory(app, getPastDate(139));
});
