export const SCORE_KINDS = ['sleep', 'readiness', 'strain', 'stress', 'age'] as const;

export type ScoreKind = (typeof SCORE_KINDS)[number];
