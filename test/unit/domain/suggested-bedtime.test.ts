import { computeSleepBalance } from '@/domain/sleep/sleep-balance';
import { suggestBedtime } from '@/domain/sleep/suggested-bedtime';
import { buildSleepHistory, repeatNight } from '@test/support/sleep-history';

function suggestForNights(nights, goalMin = 480) {
  const sleepDays = buildSleepHistory(nights);
  return suggestBedtime(sleepDays, computeSleepBalance(sleepDays, goalMin));
}

function parseTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

describe('suggestBedtime', () => {
  test('counts the goal back from the usual wake time, across midnight', () => {
    expect(suggestForNights(repeatNight(7)).minuteOfDay).toBe(parseTime('23:00'));
  });

  test('adds a seventh of the shortfall, divides by efficiency and rounds to 5 minutes', () => {
    const nights = repeatNight(7, { bedtime: '22:30', asleepMin: 459 });
    expect(suggestForNights(nights)).toMatchObject({
      catchUpMin: 21,
      usualEfficiency: 90,
      targetInBedMin: 557,
      unroundedBedtime: parseTime('21:43'),
      minuteOfDay: parseTime('21:45'),
    });
  });

  test('limits the catch-up to 30 minutes', () => {
    const nights = [
      ...repeatNight(7, { bedtime: '22:00' }),
      ...repeatNight(7, { bedtime: '00:00' }),
    ];
    expect(suggestForNights(nights)).toMatchObject({
      uncappedCatchUpMin: 60,
      isLimited: false,
      minuteOfDay: parseTime('22:30'),
    });
  });

  test('does not shorten the night after a surplus', () => {
    expect(suggestForNights(repeatNight(7, { bedtime: '22:00' })).minuteOfDay).toBe(
      parseTime('23:00'),
    );
  });

  test.each([
    ['23:30', '22:30'],
    ['00:30', '23:30'],
    ['00:57', '00:00'],
    ['01:31', '00:35'],
  ])('is at most an hour before a usual bedtime of %s', (bedtime, expected) => {
    expect(suggestForNights(repeatNight(7, { bedtime, wake: '05:00' }))).toMatchObject({
      isLimited: true,
      minuteOfDay: parseTime(expected),
    });
  });

  test.each([200, 0])(
    'keeps that limit when %i minutes asleep imply over a day in bed',
    (asleepMin) => {
      expect(suggestForNights(repeatNight(7, { asleepMin }), 660).minuteOfDay).toBe(
        parseTime('22:00'),
      );
    },
  );

  test('suggests a morning bedtime to a day sleeper', () => {
    const nights = repeatNight(7, { bedtime: '08:30', wake: '16:20' });
    expect(suggestForNights(nights).minuteOfDay).toBe(parseTime('08:10'));
  });

  test('averages wake times on both sides of midnight to midnight', () => {
    const nights = [
      ...repeatNight(2, { bedtime: '16:10', wake: '00:10' }),
      ...repeatNight(2, { bedtime: '15:50', wake: '23:50' }),
    ];
    expect(suggestForNights(nights)).toMatchObject({
      usualWake: 0,
      minuteOfDay: parseTime('16:00'),
    });
  });

  test('takes the usual wake time from the last 14 nights', () => {
    const nights = [{ wake: '12:00' }, ...repeatNight(7, { wake: '08:00' }), ...repeatNight(7)];
    expect(suggestForNights(nights).usualWake).toBe(parseTime('07:30'));
  });

  test('returns null below 3 nights', () => {
    expect(suggestForNights(repeatNight(2))).toBeNull();
  });
});
