import type { ScoreKind } from '@/domain/scores/score-kinds';
import type { MetricKey } from '@/lib/metrics/metric-table';

export const METRIC_KEY_BY_SCORE: Record<ScoreKind, MetricKey> = {
  sleep: 'sleepScore',
  readiness: 'readiness',
  strain: 'strain',
  stress: 'stress',
  age: 'ageEstimate',
};
