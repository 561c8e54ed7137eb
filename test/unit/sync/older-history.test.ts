import { countJobDays } from '@/domain/jobs';
import { waitUntil } from '@test/support/async';
import { getPastDate } from '@test/support/dates';
import { expectCleanHistory } from '@test/support/sync/clean-sync';
import { createSleep } from '@test/support/sync/fixed-history';
import { openApp, openBackfillingApp, openSyncedApp } from '@test/support/sync/harness';

async function loadOlderHistory(app, extent) {
  await app.sync.loadOlderHistory(extent);
  await app.sync.waitUntilIdle();
}

/** Opens the app with a year requested, three batches stored and the fourth unanswered. */
async function openLoadingApp() {
  const app = await openSyncedApp({ firstDate: getPastDate(150) });
  app.service.holdResponses();
  await app.sync.loadOlderHistory('year');
  for (let batchCount = 0; batchCount < 4; batchCount++) {
    app.service.releaseHeldResponses();
    await waitUntil(() => app.service.countHeldResponses() > 0);
  }
  return app;
}

test('loads a year', async () => {
  const app = await openSyncedApp();

  await loadOlderHistory(app, 'year');

  const { scores } = await app.readHistory();
  expect(scores.filter((day) => day.stress !== null)).toHaveLength(365);
  expect((await app.readStatus()).jobs).toEqual({});
});

test('loads all history across a gap, and stops after a year without data', async () => {
  const app = await openSyncedApp({ firstDate: getPastDate(50) });
  app.service.history.editDay(getPastDate(400), { steps: 5000 });

  await loadOlderHistory(app, 'all');

  expect((await app.readDay(getPastDate(400))).steps).toBe(5000);
  const { coverage, jobs } = await app.readStatus();
  expect(coverage).toMatchObject({ hasWholeHistory: true, historyStartDate: getPastDate(765) });
  expect(jobs).toEqual({});
});

test('counts a night in the last batch as data', async () => {
  const app = await openApp({ firstDate: getPastDate(30) });
  app.service.grantedScopes = ['sleep'];
  for (const date of [getPastDate(300), getPastDate(600)]) {
    app.service.history.editDay(date, { sleep: [createSleep(date)] });
  }
  await app.connect();

  await loadOlderHistory(app, 'all');

  expect((await app.readDay(getPastDate(600))).sleepScore).toBe(93);
});

test('counts as progress only the days whose heart rate is stored', async () => {
  const app = await openLoadingApp();

  const { finishedDays, totalDays } = countJobDays((await app.readStatus()).jobs.backfill);

  const [oldestDay] = (await app.readHistory()).heart_rate_days;
  expect(oldestDay.utcDate).toBe(getPastDate(finishedDays));
  expect(finishedDays).toBeGreaterThan(40);
  expect(totalDays).toBe(365);
});

test('makes no further request once it is stopped', async () => {
  const app = await openLoadingApp();

  const requests = await app.recordRequests(async () => {
    await app.sync.stopOlderHistory();
    app.service.resumeResponses();
    await app.sync.waitUntilIdle();
  });

  expect(requests).toEqual([]);
  expect((await app.readStatus()).jobs).toEqual({});
});

test('leaves no gap when it is stopped and started again', async () => {
  const app = await openLoadingApp();
  await app.sync.stopOlderHistory();
  app.service.resumeResponses();

  await loadOlderHistory(app, 'year');

  await expectCleanHistory(app);
});

test('resumes after a kill', async () => {
  const app = await openLoadingApp();

  await app.restart();
  app.service.resumeResponses();
  await app.refresh();

  expect((await app.readHistory()).scores).toHaveLength(365);
  expect((await app.readDay(getPastDate(149))).stress).toEqual(expect.any(Number));
});

test('finishes the first backfill when older history is stopped during it', async () => {
  const app = await openBackfillingApp();
  await app.sync.loadOlderHistory('all');

  await app.sync.stopOlderHistory();
  app.service.resumeResponses();
  await app.sync.waitUntilIdle();

  expect((await app.readHistory()).scores).toHaveLength(40);
  await expectCleanHistory(app);
});
