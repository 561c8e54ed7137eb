import { and, inArray, ne } from 'drizzle-orm';
import type { HistoryCoverage, JobKind, SyncJob } from '@/domain/sync.types';
import type { Orm } from './database.types';
import { historyCoverage, syncJobs } from './schema/sync';
import { replaceSingleRow, upsertRows } from './statements';

const EMPTY_COVERAGE: HistoryCoverage = {
  historyStartDate: null,
  backfilledTypes: [],
  hasWholeHistory: false,
  lastReadDate: null,
  lastSeenUploadAt: null,
};

const isUnfinished = ne(syncJobs.state, 'done');

export async function readUnfinishedJobs(orm: Orm): Promise<Partial<Record<JobKind, SyncJob>>> {
  const jobs = await orm.select().from(syncJobs).where(isUnfinished);
  return Object.fromEntries(jobs.map((job) => [job.kind, job]));
}

export function saveJob(orm: Orm, job: SyncJob): Promise<void> {
  return upsertRows(orm, syncJobs, [job]);
}

/** Marks the unfinished jobs of `kinds` as failed. They keep their position and run again. */
export async function markJobsFailed(orm: Orm, kinds: JobKind[], error: string): Promise<void> {
  await orm
    .update(syncJobs)
    .set({ state: 'failed', error })
    .where(and(isUnfinished, inArray(syncJobs.kind, kinds)));
}

export async function readCoverage(orm: Orm): Promise<HistoryCoverage> {
  return (await orm.select().from(historyCoverage).get()) ?? EMPTY_COVERAGE;
}

export async function updateCoverage(orm: Orm, changes: Partial<HistoryCoverage>): Promise<void> {
  await replaceSingleRow(orm, historyCoverage, { ...(await readCoverage(orm)), ...changes });
}
