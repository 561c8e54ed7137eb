import fc from 'fast-check';
import { DATA_TYPES } from '@/domain/data-types';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { getToday } from '@/services/current-date';
import { getInstant } from '@test/support/dates';
import { expectCleanHistory } from '@test/support/sync/clean-sync';
import { createSleep, createWorkout } from '@test/support/sync/fixed-history';
import { openApp } from '@test/support/sync/harness';

const SEED_COUNT = Number(process.env.DAWNLINE_SYNC_SEEDS ?? 10);

// At most 15 days pass, so the last daily re-read (30 days) covers every edit, and the history
// still includes the 37 days that the first read of today stores.
const MAX_ROUND_COUNT = 7;
const MAX_ELAPSED_MS = 2 * DAY_MS;
const MAX_EDIT_AGE_DAYS = 14;
const HISTORY_DAY_COUNT = 52;

const EDITS = {
  changeHrv: () => ({ hrvMs: 99 }),
  changeRestingHr: () => ({ restingHr: 48 }),
  changeVo2max: () => ({ vo2max: 55 }),
  changeActivity: () => ({ steps: 1, activeMin: 2, zoneMin: { fatBurn: 1, cardio: 2, peak: 3 } }),
  deleteReadings: () => ({ hrvMs: null, vo2max: null, weightKg: null, zoneMin: null }),
  deleteSessions: () => ({ sleep: null, workouts: null }),
  shortenSleep: (date) => ({ sleep: [createSleep(date, { durationMin: 300 })] }),
  unprocessSleep: (date) => ({ sleep: [createSleep(date, { isProcessed: false })] }),
  replaceWorkout: (date) => ({ workouts: [createWorkout(date, { id: `replacement-${date}` })] }),
  // This session joins the night of the following date.
  addEveningSleep: (date) => ({
    sleep: [
      createSleep(date),
      createSleep(date, {
        id: `evening-${date}`,
        startUtc: getInstant(date, 21),
        endUtc: getInstant(date, 22),
        durationMin: 50,
        isMain: false,
      }),
    ],
  }),
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  ageDays: fc.nat(MAX_EDIT_AGE_DAYS),
});

/** The client reports both a timeout and a cut-off body as `offline`. */
const faultArbitrary = fc.record({
  kind: fc.constantFrom('rateLimited', 'unavailable', 'offline', 'malformed', 'partial'),
  subject: fc.oneof(
    fc.constantFrom(undefined, 'device', 'refresh'),
    fc.constantFrom(...DATA_TYPES),
  ),
  afterRequests: fc.oneof(fc.nat(1), fc.nat(25)),
  times: fc.constantFrom(1, 3, Infinity),
});

/** Time passes, the service changes, and the app syncs. Access tokens expire after an hour. */
const roundArbitrary = fc.record({
  elapsedMs: fc.constantFrom(0, MINUTE_MS, 5 * HOUR_MS, 22 * HOUR_MS, MAX_ELAPSED_MS),
  hasUpload: fc.constantFrom(false, false, true),
  edits: fc.array(editArbitrary, { maxLength: 3 }),
  faults: fc.array(faultArbitrary, { maxLength: 2 }),
  triggers: fc.shuffledSubarray(['syncToday', 'runBackgroundCheck', 'resumeJobs', 'runLocalWork']),
  killAfterStatements: fc.option(fc.nat(400), { freq: 2, nil: Infinity }),
});

async function playRound(app, round, isFirstRound) {
  app.clock.advanceBy(round.elapsedMs);
  if (round.hasUpload) app.service.uploadAt = app.clock.now();
  for (const { name, ageDays } of round.edits) {
    const date = addDays(getToday(app.clock), -ageDays);
    app.service.history.editDay(date, EDITS[name](date));
  }
  app.service.setFaults(round.faults);

  if (isFirstRound) await app.runtime.account.connect();
  const { sync } = app;
  await Promise.race([
    app.killAfter(round.killAfterStatements),
    Promise.all(round.triggers.map((trigger) => sync[trigger]())).then(sync.waitUntilIdle),
  ]);
  expect(app.getOutcome().cause).toBeUndefined();
  if (round.killAfterStatements < Infinity) await app.restart();
}

async function expectConvergence(rounds) {
  const app = await openApp({ historyDayCount: HISTORY_DAY_COUNT });
  await app.runtime.saveDemographics({ birthYear: 1990, sex: 'female' });
  for (const [index, round] of rounds.entries()) await playRound(app, round, index === 0);

  app.service.setFaults([]);
  app.advanceAndUpload(DAY_MS);
  await app.sync.runBackgroundCheck();

  expect((await app.readStatus()).jobs).toEqual({});
  await expectCleanHistory(app);
  await app.connection.close();
}

const roundsArbitrary = fc.array(roundArbitrary, { minLength: 1, maxLength: MAX_ROUND_COUNT });

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'equals one clean sync after the edits, faults and kills of seed %i',
  (seed) =>
    fc.assert(fc.asyncProperty(roundsArbitrary, expectConvergence), {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    }),
);
