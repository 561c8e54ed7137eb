import { readSleepSessions } from '@/db/sleep.repository';
import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { installWriteCounter } from '@dev/node/write-counter';
import { getInstant, getPastDate, TODAY } from '@test/support/dates';
import { createSleep } from '@test/support/sync/fixed-history';
import { openApp, openSyncedApp } from '@test/support/sync/harness';

test('acceptance 5: stores a night across a zone change on its local end date', async () => {
  const app = await openApp();
  const flightSleep = createSleep(TODAY, {
    startUtc: Date.parse('2027-01-06T15:00:00Z'),
    endUtc: Date.parse('2027-01-07T08:00:00+09:00'),
    endOffsetMin: 540,
  });
  app.service.history.editDay(TODAY, { sleep: [flightSleep] });

  await app.connect();

  const sessions = await readSleepSessions(app.database.reader, { from: TODAY, to: TODAY });
  expect(sessions).toMatchObject([flightSleep]);
  expect(await app.readDay(TODAY)).toMatchObject({ sleepMin: 440, sleepScore: 93 });
});

test.each([
  { timeZone: 'Australia/Sydney', now: '2027-01-06T20:30:00Z', offsetHours: 11 },
  { timeZone: 'America/New_York', now: '2027-01-08T01:30:00Z', offsetHours: -5 },
])('case 1: reads 7 January as today in $timeZone', async ({ timeZone, now, offsetHours }) => {
  const app = await openApp({ timeZone, now });
  const sleep = createSleep('2027-01-07', {
    startUtc: getInstant('2027-01-07', -1 - offsetHours),
    endUtc: getInstant('2027-01-07', 7 - offsetHours),
    startOffsetMin: offsetHours * 60,
    endOffsetMin: offsetHours * 60,
  });
  app.service.history.editDay('2027-01-07', { sleep: [sleep], steps: 1234 });
  app.service.uploadAt += DAY_MS;

  await app.connect();

  expect((await app.readHistory()).daily_metrics.at(-1).localDate).toBe('2027-01-07');
  expect(await app.readDay('2027-01-07')).toMatchObject({ sleepScore: 93, steps: 1234 });
});

test('case 2: rewrites no row after the phone moves from +01:00 to +06:00', async () => {
  const app = await openSyncedApp({ timeZone: 'Europe/Paris' });
  const countWrittenRows = await installWriteCounter(app.database);

  app.clock.setTimeZone('Asia/Dhaka');
  await app.refresh();

  expect(await countWrittenRows()).toBe(0);
});

test('keeps the stored today when a flight west moves the date back', async () => {
  const app = await openSyncedApp();
  const dayBeforeFlight = await app.readDay(TODAY);

  app.clock.setTimeZone('Pacific/Honolulu');
  await app.refresh();

  expect(await app.readDay(TODAY)).toEqual(dayBeforeFlight);
});

test('case 3: keeps one day with the steps from both sides of a flight', async () => {
  const app = await openApp({ timeZone: 'Europe/Paris' });
  app.service.history.editDay(getPastDate(1), { steps: 1000 });
  app.service.history.editDay(TODAY, { steps: 4000 });
  await app.connect();

  app.clock.setTimeZone('Europe/London');
  app.service.history.editDay(TODAY, { steps: 9000 });
  app.service.history.editDay('2027-01-08', { steps: 2000 });
  app.advanceAndUpload(DAY_MS);
  await app.refresh();

  const days = (await app.readHistory()).daily_metrics.slice(-3);
  expect(days.map((day) => day.steps)).toEqual([1000, 9000, 2000]);
});

test('case 6: scores the only sleep of a date, from 08:30 to 15:30, after it ends', async () => {
  const app = await openApp({ now: getInstant(TODAY, 15.5) });
  const daySleep = createSleep(TODAY, {
    startUtc: getInstant(TODAY, 8.5),
    endUtc: getInstant(TODAY, 15.5),
    durationMin: 400,
    lightMin: 220,
    wakeMin: 20,
    isMain: false,
  });
  app.service.history.editDay(TODAY, { sleep: [daySleep], workouts: null });
  await app.connect();
  expect((await app.readDay(TODAY)).sleepScore).toBeNull();

  app.advanceAndUpload(HOUR_MS);
  await app.refresh();

  expect(await app.readDay(TODAY)).toMatchObject({ sleepMin: 400, sleepScore: 87 });
});

test('case 7: scores one night from three ids that arrive one after another', async () => {
  const app = await openSyncedApp({ now: getInstant(TODAY, 0) });
  const sleep = [
    createSleep(TODAY, { id: 'first', endUtc: getInstant(TODAY, 1.3), durationMin: 120 }),
    createSleep(TODAY, { id: 'second', endUtc: getInstant(TODAY, 3 + 40 / 60), durationMin: 250 }),
    createSleep(TODAY, { id: 'third', endUtc: getInstant(TODAY, 6 + 5 / 60), durationMin: 390 }),
  ];
  app.service.history.editDay(TODAY, { sleep });

  for (const hourCount of [2, 2, 3]) {
    app.advanceAndUpload(hourCount * HOUR_MS);
    await app.refresh();
  }

  expect((await app.readDay(TODAY)).sleepMin).toBe(390);
});

test('case 8: replaces a staged night with its edit that has no stages', async () => {
  const app = await openSyncedApp();
  const editedSleep = createSleep(TODAY, {
    startUtc: getInstant(TODAY, 7 - 533 / 60),
    durationMin: 480,
    deepMin: null,
    lightMin: null,
    remMin: null,
  });
  app.service.history.editDay(TODAY, { sleep: [editedSleep] });

  await app.refresh();

  const sessions = await readSleepSessions(app.database.reader, { from: TODAY, to: TODAY });
  expect(sessions).toMatchObject([editedSleep]);
  expect((await app.readDay(TODAY)).sleepScore).toBe(97);
});

test('case 14: keeps the morning scores when noon adds steps', async () => {
  const app = await openSyncedApp({ now: getInstant(TODAY, 7.5) });
  const morningReport = await app.readReport(TODAY);

  app.service.history.editDay(TODAY, { steps: 12_000 });
  app.advanceAndUpload(4.5 * HOUR_MS);
  await app.refresh();

  const noonReport = await app.readReport(TODAY);
  expect(noonReport.day).toMatchObject({ steps: 12_000, stress: expect.any(Number) });
  expect(noonReport.scores).toEqual(morningReport.scores);
});

test('reopens a night when more sleep joins it', async () => {
  const app = await openSyncedApp();
  const furtherSleep = createSleep(TODAY, {
    id: 'further',
    startUtc: getInstant(TODAY, 8),
    endUtc: getInstant(TODAY, 9.25),
    isMain: false,
    isProcessed: false,
  });
  app.service.history.editDay(TODAY, { sleep: [createSleep(TODAY), furtherSleep] });

  await app.refresh();

  expect((await app.readHistory()).daily_metrics.at(-1).nightComplete).toBe(false);
  expect(await app.readDay(TODAY)).toMatchObject({ sleepScore: null, readiness: null });
});
