import { computeSleepTiming, getClockSpan, listNights } from '@/domain/sleep/sleep-timing';
import { buildSession, buildSleepDay } from '@test/support/records';
import { buildSleepHistory, repeatNight } from '@test/support/sleep-history';

const buildNights = (descriptions) => listNights(buildSleepHistory(descriptions));
const computeTiming = (descriptions) => computeSleepTiming(buildNights(descriptions));

const AROUND_MIDNIGHT = [
  ...repeatNight(3, { bedtime: '23:50' }),
  ...repeatNight(3, { bedtime: '00:10' }),
];

describe('computeSleepTiming', () => {
  test('averages 23:50 and 00:10 to midnight', () => {
    expect(computeTiming(AROUND_MIDNIGHT).meanBedtime).toBe(0);
  });

  test('measures consistency as the circular SD', () => {
    expect(computeTiming(AROUND_MIDNIGHT).consistencyMin).toBeCloseTo(10, 1);
  });

  test('has a consistency from 5 nights', () => {
    expect(computeTiming(repeatNight(4)).consistencyMin).toBeNull();
    expect(computeTiming(repeatNight(5)).consistencyMin).toBeCloseTo(0);
  });

  test('skips missing nights', () => {
    const timing = computeTiming([{ asleepMin: 400 }, null, { asleepMin: 440 }]);
    expect(timing).toMatchObject({ nightCount: 2, meanAsleepMin: 420 });
  });

  test('returns null without nights', () => {
    expect(computeTiming([null])).toBeNull();
  });

  test('case 2: keeps 07:00 and the consistency after a move from +01:00 to +06:00', () => {
    const timing = computeTiming([
      ...repeatNight(5, { offset: '+01:00' }),
      ...repeatNight(2, { offset: '+06:00' }),
    ]);
    expect(timing).toMatchObject({ meanWake: 420, consistencyMin: expect.closeTo(0) });
  });
});

describe('getClockSpan', () => {
  test('keeps bedtimes on both sides of midnight adjacent', () => {
    const nights = buildNights([{ bedtime: '23:50' }, { bedtime: '00:10' }]);
    expect(nights.map((night) => getClockSpan(night, 0))).toEqual([
      { start: -10, end: 420 },
      { start: 10, end: 420 },
    ]);
  });

  test('keeps the bedtimes of a day sleeper on both sides of noon adjacent', () => {
    const nights = buildNights([
      { bedtime: '11:50', wake: '19:00' },
      { bedtime: '12:10', wake: '19:00' },
    ]);
    expect(nights.map((night) => getClockSpan(night, 720).start)).toEqual([710, 730]);
  });

  test('ends at the wall-clock wake time after an offset change', () => {
    const session = buildSession('2026-03-28T23:00Z', '2026-03-29T07:00+01:00');
    const { night } = buildSleepDay('2026-03-29', [session]);
    expect(getClockSpan(night, 0)).toEqual({ start: -60, end: 420 });
  });
});
