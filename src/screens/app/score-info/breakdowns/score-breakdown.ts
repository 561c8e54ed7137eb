import type { LocalDate } from '@/domain/dates';
import type { ScoreResults } from '@/domain/scores/day-scores';
import type { ScoreKind } from '@/domain/scores/score-kinds';
import type { ScoreResult } from '@/domain/scores/score.types';
import type { ClockFormat } from '@/lib/format-time';
import { describeAge } from './age-breakdown';
import type { ScoreBreakdown } from './breakdown.types';
import { describeReadiness } from './readiness-breakdown';
import { describeSleep } from './sleep-breakdown';
import { describeStrain } from './strain-breakdown';
import { describeStress } from './stress-breakdown';

function getExplanation<Explanation>(result?: ScoreResult<Explanation>): Explanation | null {
  return result && result.value !== null ? result : null;
}

/** Puts the stored explanation of one score into words. `scores` is null for an unsynced date. */
export function describeScore(
  kind: ScoreKind,
  scores: ScoreResults | null,
  { clock, today }: { clock: ClockFormat; today: LocalDate },
): ScoreBreakdown {
  switch (kind) {
    case 'sleep':
      return describeSleep(getExplanation(scores?.sleep));
    case 'readiness':
      return describeReadiness(getExplanation(scores?.readiness));
    case 'strain':
      return describeStrain(getExplanation(scores?.strain));
    case 'stress':
      return describeStress(getExplanation(scores?.stress), clock);
    case 'age':
      return describeAge(getExplanation(scores?.age), today);
  }
}
