import { getBarScale } from '@/screens/app/trends/bar-scale';

test('bars of clearly different values start at zero', () => {
  expect(getBarScale([6000, 9000])).toEqual({ min: 0, max: 9000 });
});

test('bars of close values start at a whole number below the lowest', () => {
  expect(getBarScale([72, 72.6])).toEqual({ min: 71, max: 73 });
});

test('bars of close totals start at zero', () => {
  expect(getBarScale([9208, 9815], { isRunningTotal: true })).toEqual({ min: 0, max: 9815 });
});
