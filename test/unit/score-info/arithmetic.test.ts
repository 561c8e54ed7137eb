import fc from 'fast-check';
import { scoreStrain } from '@/domain/scores/strain-score';
import { clamp } from '@/domain/statistics';
import {
  agreesWithCalculator,
  evaluateFormula,
  isArithmetic,
  roundAsCalculator,
} from '@test/support/calculator';
import { printScore } from '@test/support/print-score';
import { buildAgeScore, buildReadinessScore, buildSleepScore, buildStressScore } from './builders';

const PARAMETERS = { seed: 1, numRuns: 300 };

const integerIn = (min, max) => fc.integer({ min, max });
const decimalIn = (min, max) => integerIn(min * 1000, max * 1000).map((value) => value / 1000);
const vitals = fc.record({ hrvMs: decimalIn(10, 150), restingHr: integerIn(52, 58) });

const SCORES = [
  {
    kind: 'sleep',
    minFormulaCount: 5,
    arbitrary: fc
      .record({
        deepMin: integerIn(0, 200),
        lightMin: integerIn(1, 400),
        remMin: integerIn(0, 200),
        awakeSeconds: integerIn(0, 9000),
        hasStages: fc.boolean(),
      })
      .map(buildSleepScore),
  },
  {
    kind: 'readiness',
    minFormulaCount: 8,
    arbitrary: fc
      .record({
        vitals: fc.record({ hrvMs: decimalIn(5, 250), restingHr: integerIn(45, 65) }),
        sleep: integerIn(0, 100),
        baselineDays: fc.oneof(
          fc.array(vitals, { minLength: 7, maxLength: 30 }),
          vitals.map((day) => Array(30).fill(day)),
        ),
      })
      .map(buildReadinessScore),
  },
  {
    kind: 'strain',
    decimals: 1,
    minFormulaCount: 5,
    arbitrary: fc
      .record({ fatBurn: integerIn(0, 600), cardio: integerIn(0, 200), peak: integerIn(0, 90) })
      .map(scoreStrain),
  },
  {
    kind: 'stress',
    minFormulaCount: 2,
    arbitrary: fc
      .record({
        restingHr: integerIn(45, 75),
        eveningBpm: integerIn(50, 120),
        nightBpm: integerIn(45, 90),
        nightReadingCount: integerIn(300, 480),
      })
      .map(buildStressScore),
  },
  {
    kind: 'age',
    decimals: 1,
    minValue: 18,
    minFormulaCount: 2,
    arbitrary: fc
      .record({
        vo2maxValues: fc.array(decimalIn(12, 85), { minLength: 1, maxLength: 10 }),
        birthYear: integerIn(1925, 2009),
        sex: fc.constantFrom('female', 'male', null),
      })
      .map(buildAgeScore),
  },
];

describe.each(SCORES)(
  '$kind',
  ({ kind, arbitrary, minFormulaCount, decimals = 0, minValue = 0 }) => {
    test('a calculator agrees with every printed line', () => {
      const property = fc.property(arbitrary, (score) => {
        const formulas = printScore(kind, score).lines.filter(isArithmetic);

        expect(formulas.length).toBeGreaterThanOrEqual(minFormulaCount);
        expect(formulas.filter((line) => !agreesWithCalculator(line))).toEqual([]);
      });
      fc.assert(property, PARAMETERS);
    });

    test('the printed total rounds to the score', () => {
      const property = fc.property(arbitrary, (score) => {
        const total = evaluateFormula(printScore(kind, score).total.formula.split(' = ').at(-1));

        expect(roundAsCalculator(clamp(total, minValue, 100), decimals)).toBe(score.value);
      });
      fc.assert(property, PARAMETERS);
    });
  },
);
