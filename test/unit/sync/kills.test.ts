import { DAY_MS } from '@/domain/dates';
import { getPastDate, TODAY } from '@test/support/dates';
import { createSleep } from '@test/support/sync/fixed-history';
import { openApp } from '@test/support/sync/harness';

/** One data type and six days keep the sync short enough to kill it at every statement. */
async function openAppWithServiceChanges() {
  const app = await openApp({ historyDayCount: 6 });
  app.service.grantedScopes = ['sleep', 'devices'];
  await app.connect();
  app.service.history.editDay(TODAY, { sleep: [createSleep(TODAY, { durationMin: 300 })] });
  app.service.history.editDay(getPastDate(4), { sleep: null });
  app.advanceAndUpload(DAY_MS);
  return app;
}

test('reaches the same rows after a kill between any two statements of a sync', async () => {
  const referenceApp = await openAppWithServiceChanges();
  const spies = ['query', 'execute'].map((method) => jest.spyOn(referenceApp.connection, method));
  await referenceApp.refresh();
  const statementCount = spies.flatMap((spy) => spy.mock.calls).length;
  const expectedHistory = await referenceApp.readHistory();
  expect(statementCount).toBeGreaterThan(50);

  for (let statementIndex = 0; statementIndex < statementCount; statementIndex++) {
    const app = await openAppWithServiceChanges();
    const killed = app.killAfter(statementIndex);
    void app.refresh();
    await killed;

    await app.restart();
    await app.sync.runBackgroundCheck();

    expect([statementIndex, await app.readHistory()]).toEqual([statementIndex, expectedHistory]);
  }
});
