import type { Instant } from '../dates';
import type {
  DailyMetrics,
  HeartRateDay,
  JournalEntry,
  Plan,
  SleepSession,
  Workout,
} from '../records';

type WithEditTime<Fields> = Fields & { updatedAt: Instant };

type StoredDay = WithEditTime<DailyMetrics & { nightComplete: boolean }>;

/** The records that a restore takes from an export. Scores and hashes are computed again. */
export type BackupRecords = {
  sleepSessions: WithEditTime<SleepSession>[];
  dailyMetrics: StoredDay[];
  workouts: WithEditTime<Workout>[];
  heartRateDays: HeartRateDay[];
  journalEntries: JournalEntry[];
  plans: Plan[];
};

/** The later edit wins. Its null fields may only be unread, so the earlier edit fills them. */
export function mergeDailyMetrics(stored: StoredDay, restored: StoredDay): StoredDay {
  const [earlier, later] =
    restored.updatedAt > stored.updatedAt ? [stored, restored] : [restored, stored];
  const laterValues = Object.entries(later).filter(([, value]) => value !== null);
  return { ...earlier, ...Object.fromEntries(laterValues) };
}
