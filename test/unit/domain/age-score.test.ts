import { addDays } from '@/domain/dates';
import { scoreAge } from '@/domain/scores/age-score';
import { lookUpTableAge } from '@/domain/scores/vo2max-norms';
import { buildDays } from '@test/support/records';

const DATE = '2027-01-03';
const MAN_OF_35 = { birthYear: 1992, sex: 'male' };

describe('lookUpTableAge', () => {
  test.each([
    { vo2max: 47.2, sex: 'male', expected: 45 },
    { vo2max: 36.4, sex: 'female', expected: 50 },
    { vo2max: 38.5, sex: null, expected: 55 },
    { vo2max: 59.7, sex: 'male', expected: 15 },
    { vo2max: 25.5, sex: 'female', expected: 85 },
  ])('maps $vo2max for sex $sex to age $expected', ({ vo2max, sex, expected }) => {
    expect(lookUpTableAge(vo2max, sex).tableAge).toBeCloseTo(expected);
  });
});

describe('scoreAge', () => {
  test('is halfway between the calendar age and the table age', () => {
    expect(scoreAge(DATE, buildDays(DATE, [{ vo2max: 47.2 }]), MAN_OF_35)).toMatchObject({
      value: 40,
      weeklyDelta: null,
    });
  });

  test('is at least 18', () => {
    expect(scoreAge(DATE, buildDays(DATE, [{ vo2max: 80 }]), MAN_OF_35).value).toBe(18);
  });

  test('case 13: keeps the figure, with its date, when today has no VO2 max', () => {
    const score = scoreAge(DATE, buildDays(DATE, [{ vo2max: 50 }, {}]), MAN_OF_35);

    expect(score).toMatchObject({ value: 34.2, vo2maxDate: '2027-01-02' });
  });

  test.each([
    [29, 40],
    [30, null],
  ])('uses a VO2 max from %d days earlier to give %s', (dayCount, expected) => {
    const days = buildDays(addDays(DATE, -dayCount), [{ vo2max: 47.2 }]);

    expect(scoreAge(DATE, days, MAN_OF_35).value).toBe(expected);
  });

  test('subtracts the estimate of 7 days earlier', () => {
    const days = buildDays(DATE, [{ vo2max: 47.2 }, ...Array(7).fill({ vo2max: 49.1 })]);

    expect(scoreAge(DATE, days, MAN_OF_35).weeklyDelta).toBe(-5);
  });

  test('adds nothing to the weekly delta at New Year', () => {
    const days = buildDays(DATE, Array(8).fill({ vo2max: 47.2 }));

    expect(scoreAge(DATE, days, MAN_OF_35).weeklyDelta).toBe(0);
  });

  test.each([
    [null, 'missingBirthYear'],
    [2010, 'underMinimumAge'],
  ])('gives no figure for birth year %s', (birthYear, reason) => {
    const score = scoreAge(DATE, buildDays(DATE, [{ vo2max: 47.2 }]), { birthYear, sex: null });

    expect(score).toEqual({ value: null, absence: { reason } });
  });
});
