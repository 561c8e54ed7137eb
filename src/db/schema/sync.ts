import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DataType, Scope } from '@/domain/data-types';
import type { Backoff, ConnectionStatus, JobKind, ReadJobKind, SyncJob } from '@/domain/sync.types';
import { defineFlag, defineJson } from './columns';

/** One row while the app is connected. */
export const connections = sqliteTable('connections', {
  provider: text().primaryKey(),
  tokenKey: text().notNull(),
  scopes: defineJson<Scope[]>().notNull(),
  deniedTypes: defineJson<DataType[]>().notNull(),
  lastSyncAt: integer(),
  status: text().$type<ConnectionStatus>().notNull(),
});

/** At most one row: the band that uploaded last. */
export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  model: text().notNull(),
  batteryPct: integer(),
  lastSyncTime: integer(),
});

/** At most one row. */
export const historyCoverage = sqliteTable('history_coverage', {
  historyStartDate: text(),
  backfilledTypes: defineJson<DataType[]>().notNull(),
  hasWholeHistory: defineFlag(),
  lastReadDate: text(),
  lastSeenUploadAt: integer(),
});

/** At most one row: the wait that applies to every job. */
export const backoffs = sqliteTable('backoffs', {
  retryAt: integer().notNull(),
  failureCount: integer().notNull(),
  reason: text().$type<Backoff['reason']>().notNull(),
});

export const syncJobs = sqliteTable('sync_jobs', {
  kind: text().$type<JobKind>().primaryKey(),
  fromDate: text().notNull(),
  toDate: text().notNull(),
  cursorDate: text().notNull(),
  isOpenEnded: defineFlag(),
  state: text().$type<SyncJob['state']>().notNull(),
  progress: integer().notNull(),
  error: text(),
});

const readColumns = {
  type: text().$type<DataType>().notNull(),
  fromDate: text().notNull(),
  toDate: text().notNull(),
};

/** A job's remaining work. The transaction that stores a read deletes its row. */
export const pendingReads = sqliteTable(
  'pending_reads',
  { jobKind: text().$type<ReadJobKind>().notNull(), ...readColumns },
  (table) => [index('pending_reads_by_date').on(table.toDate)],
);

/** Reads in which some records failed validation. */
export const partialReads = sqliteTable('partial_reads', {
  ...readColumns,
  rejectedCount: integer().notNull(),
  attemptCount: integer().notNull(),
});
