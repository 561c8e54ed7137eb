import { readProfile } from '@/db/profile.repository';
import { SCOPES } from '@/domain/data-types';
import { METHOD_VERSION } from '@/domain/scores/day-scores';
import { startAutoSync } from '@/services/sync/auto-sync';
import { waitUntil } from '@test/support/async';
import { TODAY } from '@test/support/dates';
import { openApp } from '@test/support/sync/harness';

const OLD_VERSION = METHOD_VERSION - 1;
const OLD_SCORE = 1;

const readDataVersion = async (app) => (await readProfile(app.database.reader)).dataVersion;

/** Opens the app on history that an older version scored differently and dated a day early. */
async function openOutdatedApp(historyDayCount, grantedScopes = SCOPES) {
  const app = await openApp({ historyDayCount, firstDate: '2020-01-01' });
  app.service.grantedScopes = grantedScopes;
  await app.connect();
  const expectedHistory = await app.readHistory();
  await app.connection.execute(`
    update profiles set dataVersion = ${OLD_VERSION};
    update scores set methodVersion = ${OLD_VERSION}, sleepScore = ${OLD_SCORE};
    update sleep_sessions set localDate = date(localDate, '-1 day'), sourceHash = 'outdated';
    update workouts set localDate = date(localDate, '-1 day'), sourceHash = 'outdated'`);
  await app.restart();
  return { app, expectedHistory };
}

test('case 25: opens on five stored years, and rebuilds them while the network never answers', async () => {
  const { app, expectedHistory } = await openOutdatedApp(5 * 365, ['sleep']);
  app.service.holdResponses();
  expect((await app.readDay(TODAY)).sleepScore).toBe(OLD_SCORE);

  startAutoSync(app.sync, app.device);
  await waitUntil(async () => (await readDataVersion(app)) === METHOD_VERSION);

  expect(app.sync.activity.get().isReadingToday).toBe(true);
  expect(await app.readHistory()).toEqual(expectedHistory);
});

describe('after a kill during the rebuild', () => {
  async function openInterruptedApp() {
    const { app, expectedHistory } = await openOutdatedApp(120);
    await Promise.race([app.killAfter(70), app.sync.runLocalWork()]);
    await app.restart();
    return { app, expectedHistory };
  }

  test('has the newest days rebuilt, and still the old version', async () => {
    const { app } = await openInterruptedApp();

    const { scores } = await app.readHistory();
    expect([scores[0].sleepScore, scores.at(-1).sleepScore]).toEqual([OLD_SCORE, 93]);
    expect((await app.readStatus()).jobs.rebuild.progress).toBeGreaterThan(0);
    expect(await readDataVersion(app)).toBe(OLD_VERSION);
  });

  test('repeats the days that an earlier version rebuilt', async () => {
    const { app, expectedHistory } = await openInterruptedApp();
    await app.connection.execute(`update scores set methodVersion = ${OLD_VERSION}`);

    await app.sync.runLocalWork();

    expect(await app.readHistory()).toEqual(expectedHistory);
  });

  test('resumes and raises the version', async () => {
    const { app, expectedHistory } = await openInterruptedApp();

    await app.sync.runLocalWork();

    expect(await app.readHistory()).toEqual(expectedHistory);
    expect((await app.readStatus()).jobs).toEqual({});
    expect(await readDataVersion(app)).toBe(METHOD_VERSION);
  });
});
