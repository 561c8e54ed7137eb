import { arrangeReadings } from '@/screens/app/share-card/card-content';

const createReadings = (count) =>
  Array.from({ length: count }, (_, value) => ({ value, metric: {} }));

test('the first score leads, also behind a metric that is no score', () => {
  const [hrv, steps] = createReadings(2);
  const strain = { value: 9.5, metric: { upperLimit: 21 } };

  expect(arrangeReadings([hrv, strain, steps])).toEqual({ lead: strain, rows: [[hrv, steps]] });
});

test.each([
  [1, []],
  [4, [3]],
  [5, [2, 2]],
  [8, [2, 2, 3]],
  [13, [3, 3, 3, 3]],
])('%i readings fill the lead and rows of %j', (count, rowLengths) => {
  const readings = createReadings(count);

  const { lead, rows } = arrangeReadings(readings);

  expect(rows.map((row) => row.length)).toEqual(rowLengths);
  expect([lead, ...rows.flat()]).toEqual(readings);
});

test('there is no card without a reading', () => {
  expect(arrangeReadings([])).toBeNull();
});
