import { buildStressCurve } from '@/domain/sleep/stress-curve';

const SCORE = { restingHr: 55 };

describe('buildStressCurve', () => {
  test('floors readings below resting at zero and keeps gaps', () => {
    expect(buildStressCurve(SCORE, [70, null, 50]).excessByMinute).toEqual([15, null, 0]);
  });

  test('averages the 120 minutes before onset apart from the rest', () => {
    const curve = buildStressCurve(SCORE, [...Array(120).fill(70), 59, null, 50]);
    expect(curve).toMatchObject({ meanBeforeOnset: 15, meanAfterOnset: 2 });
  });

  test('has no mean before onset when the band went on at bedtime', () => {
    expect(buildStressCurve(SCORE, [...Array(120).fill(null), 60]).meanBeforeOnset).toBeNull();
  });
});
