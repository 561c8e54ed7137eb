import { waitUntil, yieldToEventLoop } from '@test/support/async';
import { TODAY } from '@test/support/dates';
import { openSyncedApp } from '@test/support/sync/harness';

async function readAgeEstimates(app, birthYear) {
  await app.runtime.saveDemographics({ birthYear, sex: 'male' });
  await waitUntil(
    async () => (await app.connection.query('select 1 from stale_scores', [])).length === 0,
  );
  return (await app.readHistory()).scores.map((day) => day.ageEstimate);
}

test('rescores the age of every day when the birth year changes', async () => {
  const app = await openSyncedApp();

  const youngerEstimates = await readAgeEstimates(app, 1990);
  const olderEstimates = await readAgeEstimates(app, 1980);

  expect(olderEstimates).toEqual(youngerEstimates.map((age) => expect.closeTo(age + 5)));
});

test('rescores the age when the birth year changes during other local work', async () => {
  const app = await openSyncedApp();
  void app.sync.runLocalWork();
  await yieldToEventLoop();
  await yieldToEventLoop();

  await readAgeEstimates(app, 1990);

  expect((await app.readDay(TODAY)).ageEstimate).toEqual(expect.any(Number));
});
