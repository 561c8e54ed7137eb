import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PlanMetric, Sex } from '@/domain/records';
import { defineFlag, defineJson } from './columns';

const editColumns = {
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
};

/** Exactly one row. Units, clock and sample mode are in the settings store. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  birthYear: integer(),
  sex: text().$type<Sex>(),
  /** The `METHOD_VERSION` that all stored history conforms to. */
  dataVersion: integer().notNull(),
  /** SHA-256 of the id of the account that the stored history belongs to. */
  accountHash: text(),
});

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    id: text().primaryKey(),
    localDate: text().notNull(),
    mood: integer().notNull(),
    energy: integer().notNull(),
    tags: defineJson<string[]>().notNull(),
    note: text().notNull(),
    ...editColumns,
  },
  (table) => [
    index('journal_entries_by_date').on(table.localDate, table.createdAt, table.id),
    index('journal_entries_by_tags').on(table.tags, table.updatedAt),
  ],
);

export const plans = sqliteTable('plans', {
  id: text().primaryKey(),
  title: text().notNull(),
  metric: text().$type<PlanMetric>().notNull(),
  target: real().notNull(),
  days: defineJson<number[]>().notNull(),
  active: defineFlag(),
  ...editColumns,
});
