import { isNotNull } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ZoneMinutes } from '@/domain/records';
import type { ScoreResults } from '@/domain/scores/day-scores';
import { defineBytes, defineFlag, defineJson, defineSegments } from './columns';

const changeColumns = {
  sourceHash: text().notNull(),
  updatedAt: integer().notNull(),
};

export const sleepSessions = sqliteTable(
  'sleep_sessions',
  {
    id: text().primaryKey(),
    localDate: text().notNull(),
    startUtc: integer().notNull(),
    endUtc: integer().notNull(),
    startOffsetMin: integer().notNull(),
    endOffsetMin: integer().notNull(),
    durationMin: integer(),
    deepMin: integer(),
    lightMin: integer(),
    remMin: integer(),
    wakeMin: integer(),
    isMain: defineFlag(),
    isNap: defineFlag(),
    isProcessed: defineFlag(),
    stages: defineSegments().notNull(),
    ...changeColumns,
  },
  (table) => [index('sleep_sessions_by_date').on(table.localDate)],
);

export const workouts = sqliteTable(
  'workouts',
  {
    id: text().primaryKey(),
    localDate: text().notNull(),
    type: text().notNull(),
    name: text(),
    startUtc: integer().notNull(),
    endUtc: integer().notNull(),
    offsetMin: integer().notNull(),
    durationMin: integer().notNull(),
    avgHr: integer(),
    calories: integer(),
    zoneMin: defineJson<ZoneMinutes>(),
    ...changeColumns,
  },
  (table) => [index('workouts_by_date').on(table.localDate)],
);

/** One row for every synced date, also when the service has no record for it. */
export const dailyMetrics = sqliteTable(
  'daily_metrics',
  {
    localDate: text().primaryKey(),
    steps: integer(),
    activeMin: integer(),
    zoneMin: defineJson<ZoneMinutes>(),
    restingHr: integer(),
    hrvMs: real(),
    weightKg: real(),
    vo2max: real(),
    nightComplete: defineFlag(),
    ...changeColumns,
  },
  (table) => [
    index('daily_metrics_with_weight').on(table.localDate).where(isNotNull(table.weightKg)),
  ],
);

export const heartRateDays = sqliteTable('heart_rate_days', {
  utcDate: text().primaryKey(),
  bpm: defineBytes().notNull(),
});

export const scores = sqliteTable(
  'scores',
  {
    localDate: text().primaryKey(),
    sleepScore: integer(),
    sleepMin: integer(),
    readiness: integer(),
    strain: real(),
    stress: integer(),
    ageEstimate: real(),
    ageDeltaWeek: real(),
    isProvisional: defineFlag(),
    methodVersion: integer().notNull(),
    inputs: defineJson<ScoreResults>().notNull(),
  },
  (table) => [
    index('scores_by_provisional').on(table.isProvisional),
    // Covers a read of all dates, which would otherwise load the `inputs` of each row.
    index('scores_of_nights').on(table.localDate, table.sleepScore, table.stress, table.readiness),
  ],
);

/** Dates whose inputs changed. Written with the change, so that rescoring survives a kill. */
export const staleScores = sqliteTable('stale_scores', {
  localDate: text().primaryKey(),
});
