import { readScores } from '@/db/scores.repository';
import { SCORE_KINDS } from '@/domain/scores/score-kinds';
import { describeWithData, replayWearer } from '@test/support/replay';
import { agreesWithCalculator, isArithmetic } from './calculator';
import { printScore } from './score-builders';

describeWithData('real wearers', () => {
  test.each(['A', 'B', 'C', 'D'])(
    'a calculator agrees with every line of wearer %s',
    async (name) => {
      const { wearer, database } = await replayWearer(name, () => ({
        historyDayCount: 90,
        birthYear: 1990,
      }));
      const days = await readScores(database.reader, wearer);
      const lines = days.flatMap(({ inputs }) =>
        SCORE_KINDS.flatMap((kind) => printScore(kind, inputs[kind]).lines),
      );
      const formulas = lines.filter(isArithmetic);

      expect(formulas.length).toBeGreaterThan(100);
      expect(lines.join()).not.toMatch(/NaN|undefined/);
      expect(formulas.filter((line) => !agreesWithCalculator(line))).toEqual([]);
    },
  );
});
