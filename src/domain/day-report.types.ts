import type { DataType } from './data-types';
import type { DailyReading } from './records';
import type { DaySummary, ScoreResults } from './scores/day-scores';

/** Everything that a screen needs to show one date's metrics, or the reason that one is missing. */
export interface DayReport {
  day: DaySummary;
  /** The 30 dates before `day`, oldest first. */
  baselineDays: DaySummary[];
  /** Null for a date that has not been synced. */
  scores: ScoreResults | null;
  /** The last weigh-in on or before `day`. */
  latestWeight: DailyReading<'weightKg'> | null;
  /** False without a connection, and for an account that is known to have no band. */
  mayHaveBand: boolean;
  /** Types that the connection has no permission for. */
  forbiddenTypes: DataType[];
  /** Types that have yet to be read or scored for `day`. */
  loadingTypes: DataType[];
  /** Types that the backfill has yet to read for `day` or `baselineDays`. */
  loadingBaselineTypes: DataType[];
}
