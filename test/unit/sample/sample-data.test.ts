import fc from 'fast-check';
import { addDays, DAY_MS } from '@/domain/dates';
import { computeCriticalValue } from '@/domain/journal/welch-interval';
import { computeMean, computeSampleSd, isPresent } from '@/domain/statistics';
import { getDateInZone } from '@/domain/time-zones';
import { createSampleAt, readRecords, scoreSample } from './score-sample';

const NOW = Date.parse('2027-01-07T09:30:00Z');

const CARD_FIELDS = [
  'sleepScore',
  'readiness',
  'strain',
  'steps',
  'restingHr',
  'hrvMs',
  'zoneMin',
  'stress',
  'weightKg',
  'ageEstimate',
];

const instantArbitrary = fc.integer({ min: NOW, max: NOW + 3650 * DAY_MS });
const timeZoneArbitrary = fc.constantFrom(
  'Pacific/Kiritimati',
  'America/Los_Angeles',
  'Asia/Kathmandu',
);

async function expectCompleteToday(sample) {
  const today = (await scoreSample(sample, 8)).at(-1);
  const { deviceClock } = sample;
  const range = { from: today.localDate, to: today.localDate };
  expect(today.localDate).toBe(getDateInZone(deviceClock.now(), deviceClock.getTimeZone()));
  expect(CARD_FIELDS.filter((field) => !today[field])).toEqual([]);
  expect(await readRecords(sample, 'sleep', range)).toMatchObject([
    { deepMin: expect.any(Number) },
  ]);
  expect(await readRecords(sample, 'workouts', range)).toHaveLength(1);
}

/** Returns the values of `field` on the nights after check-ins with and without alcohol. */
function splitByAlcohol({ journalEntries }, days, field) {
  return [true, false].map((hasTag) =>
    journalEntries
      .filter(({ tags }) => tags.includes('alcohol') === hasTag)
      .map(({ localDate }) => addDays(localDate, 1))
      .map((nextDate) => days.find((day) => day.localDate === nextDate)?.[field])
      .filter(isPresent),
  );
}

test('at any instant, today has a staged night, a workout and all ten cards', async () => {
  const property = fc.asyncProperty(instantArbitrary, timeZoneArbitrary, (instant, timeZone) =>
    expectCompleteToday(createSampleAt(instant, timeZone)),
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test.each(['2027-03-28T00:10Z', '2027-10-30T23:10Z', '2027-01-07T23:59Z'])(
  'today is complete at %s in London',
  async (time) => {
    await expectCompleteToday(createSampleAt(Date.parse(time)));
  },
);

test('today is complete again after midnight passes', async () => {
  const sample = createSampleAt(NOW);
  sample.deviceClock.advanceTo(Date.parse('2027-01-08T00:01Z'));
  await expectCompleteToday(sample);
});

test('the history covers 400 days', async () => {
  const readings = await readRecords(createSampleAt(NOW), 'steps', {
    from: '2025-01-01',
    to: '2027-12-31',
  });
  expect([readings[0].localDate, readings.at(-1).localDate]).toEqual(['2025-12-04', '2027-01-07']);
});

describe('over 90 days', () => {
  const sample = createSampleAt(NOW);
  let days;
  beforeAll(async () => {
    days = await scoreSample(sample, 90);
  });

  test.each([
    ['stress', 15, 35],
    ['sleepScore', 80, 95],
    ['steps', 7000, 11_000],
    ['ageEstimate', 30, 36],
  ])('mean %s is from %i to %i', (field, min, max) => {
    const mean = computeMean(days.map((day) => day[field]).filter(isPresent));
    expect(mean).toBeGreaterThan(min);
    expect(mean).toBeLessThan(max);
  });

  test('alcohol goes with a lower sleep score and higher stress', () => {
    const [scoreWith, scoreWithout] = splitByAlcohol(sample, days, 'sleepScore').map(computeMean);
    const [stressWith, stressWithout] = splitByAlcohol(sample, days, 'stress').map(computeMean);
    expect(scoreWith).toBeLessThan(scoreWithout - 3);
    expect(stressWith).toBeGreaterThan(stressWithout + 10);
  });
});

test('on any date, HRV after alcohol is lower by more than a 99% interval', async () => {
  const property = fc.asyncProperty(instantArbitrary, async (instant) => {
    const sample = createSampleAt(instant);
    const from = sample.journalEntries[0].localDate;
    const readings = await readRecords(sample, 'hrvMs', { from, to: addDays(from, 90) });
    const sides = splitByAlcohol(sample, readings, 'value');
    const minCount = Math.min(...sides.map((values) => values.length));
    const standardError = Math.hypot(
      ...sides.map((values) => computeSampleSd(values) / Math.sqrt(values.length)),
    );
    // Welch's degrees of freedom are at least those of the smaller side.
    const margin = computeCriticalValue(minCount - 1) * standardError;
    expect(minCount).toBeGreaterThanOrEqual(8);
    expect(computeMean(sides[1]) - computeMean(sides[0])).toBeGreaterThan(margin);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
