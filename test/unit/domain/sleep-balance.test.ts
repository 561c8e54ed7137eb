import { scoreSleep } from '@/domain/scores/sleep-score';
import { computeSleepBalance } from '@/domain/sleep/sleep-balance';
import { buildSleepHistory, repeatNight } from '@test/support/sleep-history';

const GOAL_MIN = 480;

const computeBalance = (nights, goalMin = GOAL_MIN) =>
  computeSleepBalance(buildSleepHistory(nights), goalMin);

describe('computeSleepBalance', () => {
  test('case 29: counts a nap toward the goal', () => {
    const balance = computeBalance([{}, {}, { asleepMin: 392, napMin: 48 }]);
    expect(balance).toMatchObject({ status: 'behind', shortfallMin: 40 });
  });

  test('case 29: a nap leaves the score of the night unchanged', () => {
    const [withNap, withoutNap] = buildSleepHistory([
      { asleepMin: 392, napMin: 48 },
      { asleepMin: 392 },
    ]);
    expect([scoreSleep(withNap).value, scoreSleep(withoutNap).value]).toEqual([82, 82]);
  });

  test('offsets a short night with a long one', () => {
    const balance = computeBalance([{}, { asleepMin: 420 }, { wake: '08:00' }]);
    expect(balance).toMatchObject({ status: 'onTrack', shortfallMin: 0 });
  });

  test('measures against the given goal', () => {
    expect(computeBalance(repeatNight(3), 420)).toMatchObject({
      status: 'onTrack',
      shortfallMin: -180,
    });
  });

  test('uses the last 7 nights only', () => {
    expect(computeBalance([{ asleepMin: 100 }, ...repeatNight(7)]).shortfallMin).toBe(0);
  });

  test('skips unworn nights and reaches further back', () => {
    const balance = computeBalance([
      ...repeatNight(7, { asleepMin: 470 }),
      ...repeatNight(7, null),
    ]);
    expect(balance.shortfallMin).toBe(70);
  });

  test('ignores nights before the last 14 dates', () => {
    expect(computeBalance([...repeatNight(4), ...repeatNight(11, null)]).nights).toHaveLength(3);
  });

  test('skips a date that has only a nap', () => {
    expect(computeBalance([...repeatNight(3), { hasNight: false, napMin: 30 }]).shortfallMin).toBe(
      0,
    );
  });

  test('has no result below 3 nights', () => {
    expect(computeBalance(repeatNight(2, { asleepMin: 300 })).status).toBe('insufficientNights');
  });
});
