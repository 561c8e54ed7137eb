import { readPoints } from './support/harness';
import { createHeartRatePoint } from './support/points';

const createBpm = (bpmByMinute) => Object.assign(new Uint8Array(1440), bpmByMinute);

test('stores rounded means by UTC date and minute', async () => {
  const { records } = await readPoints('heartRate', [
    createHeartRatePoint(70.5, '2027-01-06T00:00:00Z'),
    createHeartRatePoint(61.4, '2027-01-05T23:59:00.000Z'),
  ]);
  expect(records).toEqual([
    { utcDate: '2027-01-05', bpm: createBpm({ 1439: 61 }) },
    { utcDate: '2027-01-06', bpm: createBpm({ 0: 71 }) },
  ]);
});

test('zero is missing, not rejected', async () => {
  expect(await readPoints('heartRate', [createHeartRatePoint(0)])).toMatchObject({
    records: [],
    rejectedCount: 0,
  });
});

test.each([
  ['"NaN"', createHeartRatePoint('NaN')],
  ['a rate that overflows a byte', createHeartRatePoint(320)],
  ['an implausibly low rate', createHeartRatePoint(4)],
  ['a minute before the range', createHeartRatePoint(60, '2027-01-04T23:59:00Z')],
  ['a minute after the range', createHeartRatePoint(60, '2027-01-08T00:00:00Z')],
  ['a timestamp without a zone', createHeartRatePoint(60, '2027-01-06T08:00:00')],
  ['a null point', null],
])('%s is rejected and the rest is kept', async (_, point) => {
  const validPoint = createHeartRatePoint(58, '2027-01-05T00:10:00Z');
  expect(await readPoints('heartRate', [point, validPoint])).toMatchObject({
    records: [{ utcDate: '2027-01-05', bpm: createBpm({ 10: 58 }) }],
    rejectedCount: 1,
  });
});
