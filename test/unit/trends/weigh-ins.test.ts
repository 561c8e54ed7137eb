import { WEIGHTS } from '@/lib/metrics/quantities';
import { listWeighIns } from '@/screens/app/weight/weigh-ins';
import { buildDays } from '@test/support/records';

const METRIC = { ...WEIGHTS.kg, readValue: (day) => day.weightKg };

test('the delta of a weigh-in is the difference of the printed figures, across gaps', () => {
  const days = buildDays('2027-01-07', [{ weightKg: 72.64 }, {}, { weightKg: 72.66 }]);

  expect(listWeighIns(days, METRIC)).toMatchObject([
    { date: '2027-01-07', value: 72.7, delta: { direction: 'up', text: '0.1 vs the one before' } },
    { date: '2027-01-05', value: 72.6, delta: null },
  ]);
});
