import { computeSleepBalance } from '@/domain/sleep/sleep-balance';
import { suggestBedtime } from '@/domain/sleep/suggested-bedtime';
import { explainBalance } from '@/screens/app/sleep/lib/balance-explanation';
import { explainBedtime } from '@/screens/app/sleep/lib/bedtime-explanation';
import { describeMissingStages } from '@/screens/app/sleep/lib/stage-text';
import { buildSession, buildSleepDay } from '@test/support/records';
import { buildSleepHistory, repeatNight } from '@test/support/sleep-history';

const listRowValues = ({ steps }) => steps.flatMap(({ rows = [] }) => rows.map((row) => row.value));

describe('explainBalance', () => {
  const nights = [{ asleepMin: 392, napMin: 48 }, { wake: '07:30' }, { asleepMin: 400 }];
  const calculation = explainBalance(computeSleepBalance(buildSleepHistory(nights), 480));

  test('prints each night against the goal', () => {
    expect(listRowValues(calculation)).toEqual([
      '480 − (392 + 48) = 40',
      '480 − 510 = −30',
      '480 − 400 = 80',
    ]);
  });

  test('subtracts a surplus in the total', () => {
    expect(calculation.total).toMatchObject({ formula: '40 − 30 + 80 = 90', value: '1h 30m' });
  });

  test('has no total below 3 nights', () => {
    const balance = computeSleepBalance(buildSleepHistory(repeatNight(2)), 480);
    expect(explainBalance(balance).total).toBeNull();
  });
});

describe('explainBedtime', () => {
  test('prints operands that reproduce each result', () => {
    const sleepDays = buildSleepHistory([{ asleepMin: 440 }, { asleepMin: 450 }, {}]);
    const bedtime = suggestBedtime(sleepDays, computeSleepBalance(sleepDays, 480));
    expect(listRowValues(explainBedtime(bedtime, '24'))).toEqual(
      expect.arrayContaining([
        '70 ÷ 7 = 10',
        '480 + 10 = 490',
        '490 ÷ 95.33% = 514',
        '07:00 − 8h 34m = 22:26',
      ]),
    );
  });
});

describe('describeMissingStages', () => {
  const staged = buildSession('2027-01-06T23:00Z', '2027-01-07T05:00Z', {
    deepMin: 60,
    lightMin: 220,
    remMin: 80,
  });

  test('names a night with stage minutes but no segments', () => {
    const { night } = buildSleepDay('2027-01-07', [staged]);
    expect(describeMissingStages(night).title).toBe('Totals only');
  });

  test('gives the unstaged minutes of a split night', () => {
    const unstaged = buildSession('2027-01-07T05:30Z', '2027-01-07T06:45Z', { isMain: false });
    const { night } = buildSleepDay('2027-01-07', [staged, unstaged]);
    expect(describeMissingStages(night).message).toContain('1 hour 15 minutes');
  });
});
