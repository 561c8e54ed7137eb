import { getUtcMidnight, listDates, MINUTE_MS } from '@/domain/dates';
import { computeMean, isPresent } from '@/domain/statistics';
import { sumLevelMinutes } from '@dev/sample/band-records';
import { STAGED_NIGHT } from '@dev/sample/day-scenario';
import { createGeneratedHistory } from '@dev/sample/generated-history';
import { readUploadedHeartRate } from '@dev/sample/uploads';

const OPTIONS = { seed: 7, firstDate: '2025-01-01', getOffsetMin: () => 0 };
const history = createGeneratedHistory(OPTIONS);
const days = listDates({ from: '2025-01-01', to: '2025-12-31' })
  .map(history.getDay)
  .filter(isPresent);

const readMinutes = (start, minuteCount) => [
  ...readUploadedHeartRate(history, start, minuteCount, Infinity),
];

test('a date does not depend on the dates read before it, or on the first date', () => {
  const other = createGeneratedHistory({ ...OPTIONS, firstDate: '2015-01-01' });
  const { date } = days[100];
  expect(other.getDay(date)).toEqual(days[100]);
  expect(other.getHeartRate(date)).toEqual(history.getHeartRate(date));
});

test('a year has gaps, naps, split nights and nights without stages', () => {
  const sessions = days.flatMap((day) => day.sleep);
  expect(days.length).toBeLessThan(365);
  expect(sessions).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ isNap: true }),
      expect.objectContaining({ isNap: false, isMain: false }),
      expect.objectContaining({ isMain: true, deepMin: null }),
    ]),
  );
});

test('deep sleep comes early in the night and REM late', () => {
  const nights = days.flatMap((day) => day.sleep.filter((session) => session.isMain));
  const allSegments = nights.flatMap((night) => night.stages);
  const earlySegments = nights.flatMap(({ stages, startUtc, endUtc }) =>
    stages.filter(({ start }) => start < (startUtc + endUtc) / 2),
  );
  const getEarlyShare = (level) =>
    sumLevelMinutes(earlySegments, level) / sumLevelMinutes(allSegments, level);
  expect(getEarlyShare('deep')).toBeGreaterThan(0.7);
  expect(getEarlyShare('rem')).toBeLessThan(0.4);
});

test('sessions and workouts never overlap', () => {
  const events = days
    .flatMap((day) => [...day.sleep, ...day.workouts])
    .sort((first, second) => first.startUtc - second.startUtc);
  expect(events.slice(1).filter((event, index) => event.startUtc < events[index].endUtc)).toEqual(
    [],
  );
});

test("a workout's average is that of its minutes of heart rate", () => {
  const workouts = days.flatMap((day) => day.workouts);
  const means = workouts.map(({ startUtc, durationMin }) =>
    Math.round(computeMean(readMinutes(startUtc, durationMin))),
  );
  expect(means).toEqual(workouts.map(({ avgHr }) => avgHr));
});

test('heart rate stays within plausible bounds', () => {
  const distinctReadings = new Set(readMinutes(getUtcMidnight('2025-01-01'), 90 * 1440));
  expect([...distinctReadings].filter((bpm) => bpm !== 0 && (bpm < 40 || bpm > 190))).toEqual([]);
});

test('heart-rate blocks stay contiguous when the offset changes', () => {
  const trip = createGeneratedHistory({
    ...OPTIONS,
    getOffsetMin: (date) => (date === '2025-06-02' ? 330 : 0),
    getOverrides: () => STAGED_NIGHT,
  });
  const blocks = listDates({ from: '2025-06-01', to: '2025-06-04' }).map(trip.getHeartRate);
  const ends = blocks.map(({ start, bpm }) => start + bpm.length * MINUTE_MS);
  expect(blocks.slice(1).map(({ start }) => start)).toEqual(ends.slice(0, -1));
});
