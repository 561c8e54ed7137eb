import { addDays, countDays, type DateRange, type LocalDate } from './dates';
import type { JobKind, SyncJob } from './sync.types';

export function createJob(kind: JobKind, range: DateRange): SyncJob {
  return {
    kind,
    fromDate: range.from,
    toDate: range.to,
    cursorDate: range.to,
    isOpenEnded: false,
    state: 'queued',
    progress: 0,
    error: null,
  };
}

export function countJobDays(job: SyncJob) {
  const totalDays = countDays({ from: job.fromDate, to: job.toDate });
  const finishedDays = countDays({ from: addDays(job.cursorDate, 1), to: job.toDate });
  return { finishedDays: Math.min(finishedDays, totalDays), totalDays };
}

/** Moves the cursor of `job`. A null `cursorDate` means that no date remains. */
export function advanceJob(job: SyncJob, cursorDate: LocalDate | null): SyncJob {
  const moved = { ...job, cursorDate: cursorDate ?? addDays(job.fromDate, -1) };
  const { finishedDays, totalDays } = countJobDays(moved);
  return {
    ...moved,
    state: cursorDate === null && !job.isOpenEnded ? 'done' : 'running',
    progress: Math.floor((100 * finishedDays) / Math.max(1, totalDays)),
    error: null,
  };
}
