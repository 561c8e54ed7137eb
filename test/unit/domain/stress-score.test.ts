import { MINUTE_MS } from '@/domain/dates';
import { scoreStress } from '@/domain/scores/stress-score';
import { buildHeartRateDays, buildSession, buildSleepDay } from '@test/support/records';

const RESTING_HR = 55;
const ONSET = Date.parse('2027-01-07T00:30Z');
const session = buildSession('2027-01-07T00:10Z', '2027-01-07T08:30:45Z', {
  stages: [
    { start: Date.parse('2027-01-07T00:10Z'), level: 'wake', seconds: 1230 },
    { start: ONSET + 30_000, level: 'light', seconds: 28_815 },
  ],
});
const AT_REST = ['2027-01-06T12:00Z', 1440, RESTING_HR];

function scoreNight(nightSession, spans, restingHr = RESTING_HR) {
  const sleepDay = buildSleepDay(nightSession.localDate, [nightSession]);
  return scoreStress(sleepDay, restingHr, buildHeartRateDays(...spans));
}

describe('the stress window', () => {
  test.each([
    { minutesFromOnset: -121, isCounted: false },
    { minutesFromOnset: -120, isCounted: true },
    { minutesFromOnset: -119, isCounted: true },
    { minutesFromOnset: 479, isCounted: true },
    { minutesFromOnset: 480, isCounted: false },
  ])(
    'counts a spike $minutesFromOnset minutes from onset: $isCounted',
    ({ minutesFromOnset, isCounted }) => {
      const spike = [ONSET + minutesFromOnset * MINUTE_MS, 1, RESTING_HR + 100];

      expect(scoreNight(session, [AT_REST, spike]).totalExcess).toBe(isCounted ? 100 : 0);
    },
  );

  test('starts on the date before when onset is just after midnight', () => {
    expect(scoreNight(session, [AT_REST])).toMatchObject({
      timeWindow: { start: Date.parse('2027-01-06T22:30Z'), end: Date.parse('2027-01-07T08:30Z') },
      readingCount: 600,
    });
  });

  test('spans 120 elapsed minutes across a clock change', () => {
    const afterChange = buildSession('2026-03-29T03:30+02:00', '2026-03-29T09:30+02:00');
    const spans = [
      ['2026-03-28T12:00Z', 1440, RESTING_HR],
      ['2026-03-29T00:29+01:00', 1, RESTING_HR + 100],
      ['2026-03-29T00:31+01:00', 1, RESTING_HR + 40],
    ];

    expect(scoreNight(afterChange, spans)).toMatchObject({ windowMin: 480, totalExcess: 40 });
  });
});

describe('scoreStress', () => {
  test('scores a mean of 10 beats above resting as 63', () => {
    expect(scoreNight(session, [AT_REST], RESTING_HR - 10)).toMatchObject({
      meanExcess: 10,
      value: 63,
    });
  });

  test('counts minutes below resting as zero', () => {
    expect(scoreNight(session, [AT_REST], RESTING_HR + 5).value).toBe(0);
  });

  test('case 12: gives no score for 20 minutes of a 600-minute window', () => {
    expect(scoreNight(session, [[ONSET, 20, 60]])).toEqual({
      value: null,
      absence: { reason: 'insufficientHeartRate', readingCount: 20, windowMin: 600 },
    });
  });

  test.each([
    [419, null],
    [420, 39],
  ])('needs 70%% coverage: %d of 600 minutes gives %s', (readingCount, expected) => {
    expect(scoreNight(session, [[ONSET, readingCount, 60]]).value).toBe(expected);
  });

  test('names a missing resting heart rate', () => {
    expect(scoreNight(session, [AT_REST], null).absence).toEqual({
      reason: 'missingInputs',
      inputs: ['restingHr'],
    });
  });
});
