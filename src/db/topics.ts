/** A group of tables whose changes invalidate the same queries. */
export type Topic = 'history' | 'sync' | 'profile' | 'journal' | 'plans';

const TOPIC_BY_TABLE: Record<string, Topic | undefined> = {
  sleep_sessions: 'history',
  workouts: 'history',
  daily_metrics: 'history',
  heart_rate_days: 'history',
  scores: 'history',
  connections: 'sync',
  devices: 'sync',
  history_coverage: 'sync',
  backoffs: 'sync',
  sync_jobs: 'sync',
  pending_reads: 'sync',
  partial_reads: 'sync',
  profiles: 'profile',
  journal_entries: 'journal',
  plans: 'plans',
};

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

/** Returns the topic that a Drizzle-generated statement writes to, if any. */
export function getWrittenTopic(sql: string): Topic | undefined {
  return TOPIC_BY_TABLE[WRITTEN_TABLE_PATTERN.exec(sql)?.[1] ?? ''];
}
