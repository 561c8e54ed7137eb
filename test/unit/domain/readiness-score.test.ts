import { scoreReadiness } from '@/domain/scores/readiness-score';

const USUAL_DAY = { hrvMs: 50, restingHr: 55 };
const repeatDay = (dayCount, day = USUAL_DAY) => Array(dayCount).fill(day);

function scoreWith(overrides) {
  return scoreReadiness({
    ...USUAL_DAY,
    sleep: 85,
    isNightInProgress: false,
    baselineDays: repeatDay(30),
    ...overrides,
  });
}

describe('scoreReadiness', () => {
  test('case 10: gives 61 with both vitals at their means and a sleep score of 85', () => {
    expect(scoreWith({}).value).toBe(61);
  });

  test('maps an HRV one SD above its mean to 65', () => {
    const baselineDays = [44, 44, 44, 50, 56, 56, 56].map((hrvMs) => ({ ...USUAL_DAY, hrvMs }));

    expect(scoreWith({ hrvMs: 56, baselineDays }).hrvMs).toMatchObject({
      zScore: 1,
      part: 65,
      points: 26,
    });
  });

  test('case 11: floors the SD at 0.5 when every baseline value is equal', () => {
    expect(scoreWith({ restingHr: 56 })).toMatchObject({
      value: 52,
      restingHr: { divisor: 0.5, zScore: -2, part: 20 },
    });
  });

  test('clamps each part to 0–100', () => {
    expect(scoreWith({ hrvMs: 90, restingHr: 90 })).toMatchObject({
      hrvMs: { part: 100 },
      restingHr: { part: 0 },
    });
  });

  test('acceptance 3: reports the smaller baseline count below 7', () => {
    const baselineDays = [...repeatDay(5), ...repeatDay(20, { hrvMs: null, restingHr: 55 })];

    expect(scoreWith({ baselineDays }).absence).toEqual({
      reason: 'buildingBaseline',
      valueCount: 5,
    });
  });

  test('case 9: names a missing input and gives no score', () => {
    expect(scoreWith({ hrvMs: null })).toEqual({
      value: null,
      absence: { reason: 'missingInputs', inputs: ['hrvMs'] },
    });
  });

  test('names HRV as missing for a band that never reports it', () => {
    const dayWithoutHrv = { hrvMs: null, restingHr: 55 };
    const score = scoreWith({ ...dayWithoutHrv, baselineDays: repeatDay(30, dayWithoutHrv) });

    expect(score.absence).toEqual({ reason: 'missingInputs', inputs: ['hrvMs'] });
  });
});
