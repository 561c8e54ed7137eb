import { expandRange, listDates } from '@/domain/dates';
import { evaluatePlanWeek } from '@/domain/plans/plan-week';
import { createEmptySummary } from '@/domain/scores/day-scores';
import { buildSleepDays } from '@/domain/sleep/sleep-days';
import { buildSession } from '@test/support/records';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const THURSDAY = '2027-01-07';
const MIDNIGHT_TARGET = 720;

function evaluateWeek(plan, { values = [], sessions = [], workouts = [], today = THURSDAY }) {
  const evidence = { now: Date.parse(`${today}T06:00Z`), lastUploadAt: null };
  const records = {
    days: listDates(WEEK).map((date, index) => ({ ...createEmptySummary(date), ...values[index] })),
    sleepDays: buildSleepDays(expandRange(WEEK, 0, 1), sessions, evidence),
    workouts,
  };
  const week = evaluatePlanWeek({ days: [1, 2, 3, 4, 5], ...plan }, records, today);
  return { ...week, statuses: week.days.map((day) => day.status) };
}

describe('evaluatePlanWeek', () => {
  const stepsPlan = { metric: 'steps', target: 10_000 };

  test('counts only the chosen days that met the target', () => {
    const values = Array(7).fill({ steps: 12_000 });

    expect(evaluateWeek(stepsPlan, { values, today: WEEK.to })).toMatchObject({
      metCount: 5,
      chosenCount: 5,
    });
  });

  test('distinguishes met, missed, no data and still to come', () => {
    const values = [{ steps: 10_000 }, { steps: 9999 }, {}, { steps: 200 }];

    expect(evaluateWeek(stepsPlan, { values }).statuses).toEqual([
      'met',
      'missed',
      'noData',
      'upcoming',
      'upcoming',
      'notChosen',
      'notChosen',
    ]);
  });

  test('decides today’s sleep target once the night is scored', () => {
    const values = [{}, {}, {}, { sleepMin: 400 }];

    expect(evaluateWeek({ metric: 'sleepMin', target: 450 }, { values }).statuses[3]).toBe(
      'missed',
    );
  });

  test('misses a workout target only on a day that the band was worn', () => {
    const records = {
      values: [{}, { steps: 5000 }, { steps: 0 }],
      workouts: [{ localDate: WEEK.from }],
    };

    expect(evaluateWeek({ metric: 'workouts', target: 1 }, records).statuses.slice(0, 3)).toEqual([
      'met',
      'missed',
      'noData',
    ]);
  });

  test.each([
    ['2027-01-04T23:00Z', 'met'],
    ['2027-01-05T00:00Z', 'met'],
    ['2027-01-05T00:30Z', 'missed'],
  ])('assigns a bedtime of %s to Monday, as %s', (start, expected) => {
    const sessions = [buildSession(start, '2027-01-05T07:00Z')];
    const { statuses } = evaluateWeek({ metric: 'bedtime', target: MIDNIGHT_TARGET }, { sessions });

    expect(statuses.slice(0, 2)).toEqual([expected, 'noData']);
  });

  test('keeps yesterday’s bedtime open while its night is in progress', () => {
    const sessions = [
      buildSession('2027-01-06T23:00Z', '2027-01-07T05:50Z', { durationMin: null }),
    ];

    expect(
      evaluateWeek({ metric: 'bedtime', target: MIDNIGHT_TARGET }, { sessions }).statuses[2],
    ).toBe('upcoming');
  });
});
