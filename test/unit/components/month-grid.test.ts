import { buildMonthGrid, getMonthStart } from '@/components/forms/month-grid';

describe('getMonthStart', () => {
  test.each([
    ['2027-01-07', 0, '2027-01-01'],
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-01-07', -1, '2026-12-01'],
    ['2024-02-29', 12, '2025-02-01'],
  ])('moves %s by %i months to %s', (date, monthOffset, expected) => {
    expect(getMonthStart(date, monthOffset)).toBe(expected);
  });
});

describe('buildMonthGrid', () => {
  test.each([
    [0, 5],
    [1, 4],
    [6, 6],
  ])('with firstWeekday %i, puts a Friday in column %i', (firstWeekday, expectedIndex) => {
    const [firstWeek] = buildMonthGrid('2027-01-01', firstWeekday);
    expect(firstWeek?.indexOf('2027-01-01')).toBe(expectedIndex);
  });

  test.each([
    ['a leap February', '2024-02-01', 29],
    ['a month that touches six weeks', '2027-01-01', 31],
  ])('holds every day of %s', (_, monthStart, expectedDayCount) => {
    expect(buildMonthGrid(monthStart, 0).flat().filter(Boolean)).toHaveLength(expectedDayCount);
  });
});
