export type ScoreInputName = 'hrvMs' | 'restingHr' | 'sleep' | 'vo2max';

/** Why a date has no score. */
export type ScoreAbsence =
  | { reason: 'noData' }
  | { reason: 'nightInProgress' }
  | { reason: 'missingInputs'; inputs: ScoreInputName[] }
  | { reason: 'buildingBaseline'; valueCount: number }
  | { reason: 'insufficientHeartRate'; readingCount: number; windowMin: number }
  | { reason: 'missingBirthYear' }
  | { reason: 'underMinimumAge' };

/** A score with every intermediate figure of its calculation, or the reason that there is none. */
export type ScoreResult<Explanation> =
  ({ value: number } & Explanation) | { value: null; absence: ScoreAbsence };
