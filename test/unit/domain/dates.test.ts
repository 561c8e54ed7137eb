import fc from 'fast-check';
import {
  addDays,
  countDays,
  getWeekRange,
  listDates,
  mergeRanges,
  splitRange,
} from '@/domain/dates';
import { getDateInZone, getZoneOffsetMin } from '@/domain/time-zones';

const rangeArbitrary = fc
  .tuple(fc.nat(200), fc.integer({ min: -2, max: 100 }))
  .map(([start, length]) => ({
    from: addDays('2024-01-01', start),
    to: addDays('2024-01-01', start + length),
  }));

describe('date arithmetic', () => {
  test('adds days across a leap day', () => {
    expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
  });

  test.each([
    { firstWeekday: 1, expected: { from: '2027-01-04', to: '2027-01-10' } },
    { firstWeekday: 0, expected: { from: '2027-01-10', to: '2027-01-16' } },
  ])(
    'finds the week of a Sunday when weeks start on day $firstWeekday',
    ({ firstWeekday, expected }) => {
      expect(getWeekRange('2027-01-10', firstWeekday)).toEqual(expected);
    },
  );

  test('splits a range into bounded chunks that cover each date once, newest first', () => {
    const property = fc.property(
      rangeArbitrary,
      fc.integer({ min: 1, max: 30 }),
      (range, maxDayCount) => {
        const chunks = splitRange(range, maxDayCount);

        expect(chunks.every((chunk) => countDays(chunk) <= maxDayCount)).toBe(true);
        expect(chunks.reverse().flatMap(listDates)).toEqual(listDates(range));
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test('merges ranges into ones that cover the same dates once', () => {
    const property = fc.property(fc.array(rangeArbitrary), (ranges) => {
      const expectedDates = [...new Set(ranges.flatMap(listDates))].sort();

      expect(mergeRanges(ranges).flatMap(listDates)).toEqual(expectedDates);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('time zones', () => {
  test.each([
    ['2027-01-06T20:30Z', 'Australia/Sydney'],
    ['2027-01-08T01:30Z', 'America/New_York'],
  ])('case 1: %s is 7 January in %s', (now, timeZone) => {
    expect(getDateInZone(Date.parse(now), timeZone)).toBe('2027-01-07');
  });

  test.each([
    ['2026-03-29T00:59Z', 'Europe/London', 0],
    ['2026-03-29T01:00Z', 'Europe/London', 60],
    ['2026-11-01T08:59Z', 'America/Los_Angeles', -420],
    ['2026-11-01T09:00Z', 'America/Los_Angeles', -480],
    ['2027-01-07T12:00Z', 'America/St_Johns', -210],
    ['2027-01-07T12:00Z', 'Asia/Kathmandu', 345],
  ])('finds the offset at %s in %s', (instant, timeZone, expectedOffsetMin) => {
    expect(getZoneOffsetMin(Date.parse(instant), timeZone)).toBe(expectedOffsetMin);
  });
});
