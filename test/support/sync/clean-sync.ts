import { readProfile } from '@/db/profile.repository';
import { countDays } from '@/domain/dates';
import { getToday } from '@/services/current-date';
import { openApp } from './harness';

/** Asserts that `app` holds the rows and scores that a fresh install would sync now. */
export async function expectCleanHistory(app) {
  const { coverage } = await app.readStatus();
  const { birthYear, sex } = await readProfile(app.database.reader);
  const cleanApp = await openApp({
    now: app.clock.now(),
    timeZone: app.clock.getTimeZone(),
    historyDayCount: countDays({ from: coverage.historyStartDate, to: getToday(app.clock) }),
  });
  cleanApp.service.history = app.service.history;
  cleanApp.service.uploadAt = app.service.uploadAt;
  await cleanApp.runtime.saveDemographics({ birthYear, sex });
  await cleanApp.connect();

  expect(await app.readHistory()).toEqual(await cleanApp.readHistory());
  await cleanApp.connection.close();
}
