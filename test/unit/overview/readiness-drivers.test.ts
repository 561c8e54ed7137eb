import { scoreReadiness } from '@/domain/scores/readiness-score';
import { describeReadinessDrivers } from '@/screens/app/overview/lib/readiness-drivers';

/** HRV 50 ± 5 and resting heart rate 55 ± 2. */
const BASELINE_DAYS = [-1, -1, -1, 0, 1, 1, 1].map((sign) => ({
  hrvMs: 50 + 5 * sign,
  restingHr: 55 + 2 * sign,
}));
const SLEEP_BASELINE = { mean: 85, sd: 5, valueCount: 30 };

function describeDay(overrides, sleepBaseline = SLEEP_BASELINE) {
  const inputs = { hrvMs: 50, restingHr: 55, sleep: 85, baselineDays: BASELINE_DAYS };
  return describeReadinessDrivers(scoreReadiness({ ...inputs, ...overrides }), sleepBaseline);
}

describe('describeReadinessDrivers', () => {
  test.each([
    [{ hrvMs: 51, sleep: 88 }, 'HRV and resting heart rate are steady.'],
    [{ restingHr: 58 }, 'Resting heart rate is up.'],
    [{ hrvMs: 56, restingHr: 53 }, 'HRV is up and resting heart rate is down.'],
    [{ hrvMs: 56, restingHr: 57 }, 'HRV is up, but resting heart rate is up too.'],
    [{ hrvMs: 56, sleep: 70 }, 'HRV is up, but sleep score is down.'],
    [{ hrvMs: 47, restingHr: 59, sleep: 40 }, 'Sleep score is down and resting heart rate is up.'],
  ])('describes %j as "%s"', (overrides, expected) => {
    expect(describeDay(overrides)).toBe(expected);
  });

  test('does not name sleep without a sleep baseline', () => {
    expect(describeDay({ hrvMs: 44, sleep: 40 }, null)).toBe('HRV is down.');
  });

  test('does not name a difference that rounds to zero', () => {
    const baselineDays = [55, 55, 55, 55, 56, 56, 56].map((restingHr) => ({
      hrvMs: 50,
      restingHr,
    }));
    expect(describeDay({ baselineDays })).toBe('HRV and resting heart rate are steady.');
  });
});
