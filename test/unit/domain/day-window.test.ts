import { HOUR_MS } from '@/domain/dates';
import { getDayWindow } from '@/domain/day-window';
import { buildSession } from '@test/support/records';

const getWindow = (date, timeZone, sessions = []) =>
  getDayWindow(date, { sessions, workouts: [], timeZone });
const countHours = ({ start, end }) => (end - start) / HOUR_MS;

describe('getDayWindow', () => {
  test('case 3: makes a westward flight one 25-hour day between intact neighbors', () => {
    const sessions = [
      buildSession('2027-01-03T23:00+01:00', '2027-01-04T07:00+01:00'),
      buildSession('2027-01-04T23:00+01:00', '2027-01-05T07:00+01:00'),
      buildSession('2027-01-05T23:00+00:00', '2027-01-06T07:00+00:00'),
    ];
    const [before, flight, after] = ['2027-01-04', '2027-01-05', '2027-01-06'].map((date) =>
      getWindow(date, 'Europe/London', sessions),
    );

    expect([before, flight, after].map(countHours)).toEqual([24, 25, 24]);
    expect(flight).toMatchObject({ start: before.end, end: after.start });
  });

  test('keeps the recorded offset after the phone moves', () => {
    const sessions = [buildSession('2027-01-04T23:00+01:00', '2027-01-05T07:00+01:00')];

    expect(getWindow('2027-01-05', 'Asia/Dhaka', sessions).start).toBe(
      Date.parse('2027-01-05T00:00+01:00'),
    );
  });

  test.each([
    ['2026-03-29', 23],
    ['2026-10-25', 25],
  ])('follows the phone’s zone without records: %s has %d hours', (date, expectedHours) => {
    expect(countHours(getWindow(date, 'Europe/London'))).toBe(expectedHours);
  });

  test('finds a DST transition between midnight and the nearest record', () => {
    const sessions = [buildSession('2021-03-28T03:33+02:00', '2021-03-28T10:00+02:00')];

    expect(getWindow('2021-03-28', 'Europe/Amsterdam', sessions)).toMatchObject({
      startOffsetMin: 60,
      offsetChangeAt: Date.parse('2021-03-28T01:00Z'),
    });
  });
});
