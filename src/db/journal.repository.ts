import { desc, eq, max, sql } from 'drizzle-orm';
import type { CheckInNight } from '@/domain/journal/patterns';
import type { JournalEntry } from '@/domain/records';
import type { Orm } from './database.types';
import { dailyMetrics, scores } from './schema/history';
import { journalEntries } from './schema/user-data';
import { upsertRows } from './statements';

const PAGE_SIZE = 100;

/** The sort key of the last entry of a page. */
export type JournalCursor = Pick<JournalEntry, 'localDate' | 'createdAt' | 'id'>;

export interface JournalPage {
  entries: JournalEntry[];
  nextCursor: JournalCursor | null;
}

/** Returns the entries that follow `cursor`, newest first. A null `cursor` reads the first page. */
export async function readJournalPage(
  orm: Orm,
  cursor: JournalCursor | null,
): Promise<JournalPage> {
  const { localDate, createdAt, id } = journalEntries;
  const followsCursor = cursor
    ? sql`(${localDate}, ${createdAt}, ${id}) < (${cursor.localDate}, ${cursor.createdAt}, ${cursor.id})`
    : undefined;
  const entries = await orm
    .select()
    .from(journalEntries)
    .where(followsCursor)
    .orderBy(desc(localDate), desc(createdAt), desc(id))
    .limit(PAGE_SIZE);
  return { entries, nextCursor: entries[PAGE_SIZE - 1] ?? null };
}

/** Lists every stored spelling of every tag, the most recently saved first. */
export async function listUsedTags(orm: Orm): Promise<string[]> {
  // Many entries have the same tags, so grouping first leaves few lists to parse.
  const tagLists = orm
    .select({ tags: journalEntries.tags, savedAt: max(journalEntries.updatedAt).as('savedAt') })
    .from(journalEntries)
    .groupBy(journalEntries.tags)
    .as('tagLists');
  const tag = sql<string>`tag.value`;
  const rows = await orm
    .select({ tag })
    .from(tagLists)
    .crossJoin(sql`json_each(${tagLists.tags}) as tag`)
    .groupBy(tag)
    .orderBy(desc(max(tagLists.savedAt)), tag);
  return rows.map((row) => row.tag);
}

/** Returns one row per entry, newest first. A night is stored under the date on which it ends. */
export function readCheckInNights(orm: Orm): Promise<CheckInNight[]> {
  const nextDate = sql`date(${journalEntries.localDate}, '+1 day')`;
  return (
    orm
      .select({
        localDate: journalEntries.localDate,
        tags: journalEntries.tags,
        sleepScore: sql<number | null>`${scores.sleepScore}`,
        stress: sql<number | null>`${scores.stress}`,
        hrvMs: dailyMetrics.hrvMs,
        restingHr: dailyMetrics.restingHr,
        readiness: sql<number | null>`${scores.readiness}`,
      })
      .from(journalEntries)
      // Left to itself, SQLite prefers the primary key to the covering index.
      .leftJoin(sql`${scores} indexed by scores_of_nights`, eq(scores.localDate, nextDate))
      .leftJoin(dailyMetrics, eq(dailyMetrics.localDate, nextDate))
      .orderBy(desc(journalEntries.localDate))
      .all()
  );
}

export function saveJournalEntries(orm: Orm, entries: readonly JournalEntry[]): Promise<void> {
  return upsertRows(orm, journalEntries, entries);
}

export async function deleteJournalEntry(orm: Orm, id: string): Promise<void> {
  await orm.delete(journalEntries).where(eq(journalEntries.id, id));
}
