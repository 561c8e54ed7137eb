import { scoreSleep } from '@/domain/scores/sleep-score';
import { buildSession, buildSleepDay } from '@test/support/records';

function scoreSession(end, overrides, evidence) {
  const session = buildSession('2027-01-06T23:00Z', `2027-01-07T${end}Z`, overrides);
  return scoreSleep(buildSleepDay('2027-01-07', [session], evidence));
}

describe('scoreSleep', () => {
  test('weights duration 50%, stage balance 25% and efficiency 25%', () => {
    const score = scoreSession('07:18', {
      durationMin: 435,
      deepMin: 61,
      lightMin: 330,
      remMin: 44,
    });

    expect(score).toMatchObject({
      value: 85,
      duration: { part: expect.closeTo(90.6, 1), weight: 0.5 },
      stages: { part: expect.closeTo(70.3, 1), weight: 0.25 },
      efficiency: { part: 87, weight: 0.25 },
    });
  });

  test('floors the stage part at 0', () => {
    expect(scoreSession('07:00', { deepMin: 480, lightMin: 0, remMin: 0 }).stages.part).toBe(0);
  });

  test('gives no credit for sleep beyond 480 minutes', () => {
    expect(scoreSession('10:00').duration.part).toBe(100);
  });

  test('limits efficiency to 100', () => {
    expect(scoreSession('07:00', { durationMin: 490 }).efficiency.part).toBe(100);
  });

  test('case 8: scores 97 without stages for 480 minutes at efficiency 90', () => {
    expect(scoreSession('07:53', { durationMin: 480 })).toMatchObject({ value: 97, stages: null });
  });

  test('acceptance 6: computes nothing while the night is in progress', () => {
    const score = scoreSession(
      '05:55',
      { durationMin: null, isProcessed: false },
      { now: '2027-01-07T06:00Z' },
    );

    expect(score).toEqual({ value: null, absence: { reason: 'nightInProgress' } });
  });
});
