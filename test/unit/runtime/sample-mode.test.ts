import { readDayReport } from '@/db/day-report.repository';
import { HOUR_MS } from '@/domain/dates';
import { TODAY } from '@test/support/dates';
import { expectCleanHistory } from '@test/support/sync/clean-sync';
import { openApp, openBackfillingApp, openSyncedApp } from '@test/support/sync/harness';
import { saveJournalEntry } from '@test/support/sync/journal-entry';

test('neither reads nor writes the stored database', async () => {
  const app = await openSyncedApp();
  const querySpy = jest.spyOn(app.connection, 'query');

  await app.runtime.setSampleMode(true);
  const sample = app.runtime.activeDataset.get();
  const report = await readDayReport(sample.database.reader, TODAY);
  await saveJournalEntry(sample);
  await Promise.all([app.refresh(), app.sync.runLocalWork(), sample.sync.waitUntilIdle()]);

  expect(report.day.readiness).toEqual(expect.any(Number));
  expect(querySpy).not.toHaveBeenCalled();
});

test('pauses a running sync, which continues after sample mode', async () => {
  const app = await openBackfillingApp();

  const requests = await app.recordRequests(async () => {
    await app.runtime.setSampleMode(true);
    app.service.resumeResponses();
    app.advanceAndUpload(HOUR_MS);
    await app.sync.runBackgroundCheck();
  });
  expect(requests).toEqual([]);

  await app.runtime.setSampleMode(false);
  await app.refresh();
  await expectCleanHistory(app);
});

test('ends when the user connects', async () => {
  const app = await openApp();
  await app.runtime.setSampleMode(true);

  await app.connect();

  expect(app.runtime.activeDataset.get()).toBe(app.runtime.userDataset);
  expect(app.runtime.settings.get().sampleMode).toBe(false);
  await expectCleanHistory(app);
});
