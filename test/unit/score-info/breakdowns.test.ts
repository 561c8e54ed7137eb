import { SCORE_KINDS } from '@/domain/scores/score-kinds';
import { scoreStrain } from '@/domain/scores/strain-score';
import { roundTotal } from '@/screens/app/score-info/breakdowns/precision';
import { printScore } from '@test/support/print-score';
import { buildAgeScore, buildReadinessScore, buildSleepScore, buildStressScore } from './builders';

const CONSTANT_DAYS = Array(30).fill({ hrvMs: 48, restingHr: 55 });

function printReadiness(vitals) {
  return printScore(
    'readiness',
    buildReadinessScore({ vitals, sleep: 85, baselineDays: CONSTANT_DAYS }),
  );
}

test('a total just below a half keeps the digits that show it', () => {
  expect(roundTotal(42.4962, 0).text).toBe('42.496');
});

test('case 8: a night without stages is weighted two to one, and says so', () => {
  const night = { deepMin: 0, lightMin: 480, remMin: 0, awakeSeconds: 53 * 60, hasStages: false };

  const { steps, remark, total } = printScore('sleep', buildSleepScore(night));

  expect(steps.map((step) => step.result.value)).toEqual(['100 × 2/3 = 66.7', '90 × 1/3 = 30']);
  expect(total.formula).toBe('66.7 + 30 = 96.7');
  expect(remark).toMatch(/^Stages unavailable/);
});

test('sleep shows the cap on duration and the floor on stage balance', () => {
  const score = buildSleepScore({ deepMin: 400, lightMin: 100, remMin: 0, awakeSeconds: 0 });

  expect(printScore('sleep', score).lines).toEqual(
    expect.arrayContaining(['500 ÷ 480 × 100, capped at 100', '100 − 126 − 44, raised to 0']),
  );
});

test('case 11: readiness shows the SD floor', () => {
  expect(printReadiness({ hrvMs: 48, restingHr: 56 }).steps[1].rows).toEqual([
    { label: 'This day', value: '56 bpm' },
    { label: 'Your usual (30 days)', value: '55 ± 0 bpm' },
    { label: 'Spread used', value: '0.5, the minimum' },
    { label: 'z, inverted', value: '(55 − 56) ÷ 0.5 = −2' },
    { label: 'As 0–100', value: '50 − 15 × 2 = 20' },
  ]);
});

test('readiness shows both clamps', () => {
  expect(printReadiness({ hrvMs: 50, restingHr: 58 }).lines).toEqual(
    expect.arrayContaining(['50 + 15 × 4, capped at 100', '50 − 15 × 6, raised to 0']),
  );
});

test('strain goes from the minutes in each zone to the scale', () => {
  expect(printScore('strain', scoreStrain({ fatBurn: 24, cardio: 13, peak: 4 })).lines).toEqual([
    '24 min × 1 = 24',
    '13 min × 2 = 26',
    '4 min × 3 = 12',
    '24 + 26 + 12 = 62',
    '21 × (1 − e^(−62 ÷ 150)) = 7.11',
    '7.11',
  ]);
});

test('the stress window starts 2 hours before onset, on the chosen clock', () => {
  const score = buildStressScore({
    restingHr: 55,
    eveningBpm: 75,
    nightBpm: 55,
    nightReadingCount: 470,
  });

  expect(printScore('stress', score, '12').lines.slice(0, 4)).toEqual([
    '9:00 PM',
    '11:00 PM',
    '7:00 AM',
    '590 of 600 min',
  ]);
});

test('age names the source of its norms and ends with its weekly change', () => {
  const vo2maxValues = [47.2, ...Array(6).fill(null), 49.1];

  const { steps, followUpStep } = printScore(
    'age',
    buildAgeScore({ vo2maxValues, birthYear: 1990, sex: 'male' }),
  );

  expect(steps[0].note).toContain('HUNT3');
  expect(followUpStep.result.value).toBe('36.0 − 41.0 = −5.0');
});

test('age says when it was raised to its lower limit', () => {
  const score = buildAgeScore({ vo2maxValues: [70], birthYear: 2007, sex: 'male' });

  expect(printScore('age', score).total.note).toBe('Raised to 18, the lowest age shown');
});

test.each(SCORE_KINDS)(
  'without a %s score, the steps describe the method and print no figure',
  (kind) => {
    const { steps, lines } = printScore(kind, { value: null, absence: { reason: 'noData' } });

    expect(steps.length).toBeGreaterThanOrEqual(2);
    expect(lines).toEqual([]);
  },
);
