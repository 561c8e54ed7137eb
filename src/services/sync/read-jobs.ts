import type { Orm } from '@/db/database.types';
import { readCoverage, readUnfinishedJobs, saveJob, updateCoverage } from '@/db/jobs.repository';
import { addPendingReads, deletePendingReads, listPendingReads } from '@/db/reads.repository';
import { DATA_TYPES, type DataType, type ReadRequest } from '@/domain/data-types';
import {
  getEarlierDate,
  getLaterDate,
  mergeRanges,
  splitRange,
  type LocalDate,
} from '@/domain/dates';
import { advanceJob, createJob } from '@/domain/jobs';
import type { ReadJobKind, SyncJob } from '@/domain/sync.types';
import type { HealthSource } from '@/services/health/health-source';
import { getLocalRange } from './history-ranges';

const READ_JOB_KINDS: ReadJobKind[] = ['background', 'backfill'];

async function moveCursor(orm: Orm, jobKind: ReadJobKind, job: SyncJob): Promise<SyncJob> {
  const [newestRead] = await listPendingReads(orm, { jobKind }, 1);
  return advanceJob(job, newestRead ? getLocalRange(newestRead).to : null);
}

/** Moves each unfinished read job's cursor to its newest pending read. */
export async function updateReadJobs(orm: Orm): Promise<void> {
  const jobs = await readUnfinishedJobs(orm);
  for (const jobKind of READ_JOB_KINDS) {
    const job = jobs[jobKind];
    if (job) await saveJob(orm, await moveCursor(orm, jobKind, job));
  }
}

interface ReadJobPlan {
  jobKind: ReadJobKind;
  reads: readonly ReadRequest[];
  today: LocalDate;
  maxRangeDays: HealthSource['maxRangeDays'];
}

/** Adds `reads` to a job, merged with its pending reads and split into ranges that one request allows. */
export async function queueReads(orm: Orm, plan: ReadJobPlan): Promise<void> {
  const { jobKind, today, maxRangeDays } = plan;
  const newReads = plan.reads.filter(({ range }) => range.from <= range.to);
  if (newReads.length === 0) return;

  const reads = [...newReads, ...(await listPendingReads(orm, { jobKind }))];
  const requests = DATA_TYPES.flatMap((type) =>
    mergeRanges(reads.filter((read) => read.type === type).map((read) => read.range))
      .flatMap((range) => splitRange(range, maxRangeDays[type]))
      .map((range) => ({ type, range })),
  );
  await deletePendingReads(orm, { jobKind });
  await addPendingReads(orm, jobKind, requests);

  const from = reads.map((read) => getLocalRange(read).from).reduce(getEarlierDate);
  const isOpenEnded = (await readUnfinishedJobs(orm))[jobKind]?.isOpenEnded ?? false;
  const job = { ...createJob(jobKind, { from, to: getLaterDate(from, today) }), isOpenEnded };
  await saveJob(orm, await moveCursor(orm, jobKind, job));
}

/** Cancels the reads of every type outside `permittedTypes`. It is backfilled anew once permitted. */
export async function restrictReads(orm: Orm, permittedTypes: readonly DataType[]): Promise<void> {
  const types = DATA_TYPES.filter((type) => !permittedTypes.includes(type));
  if (types.length === 0) return;

  const { backfilledTypes } = await readCoverage(orm);
  await updateCoverage(orm, {
    backfilledTypes: backfilledTypes.filter((type) => permittedTypes.includes(type)),
  });
  await deletePendingReads(orm, { types });
  await updateReadJobs(orm);
}
