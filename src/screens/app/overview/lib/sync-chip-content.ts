import type { Instant } from '@/domain/dates';
import type { JobKind, SyncJob } from '@/domain/sync.types';
import { formatTimeAgo } from '@/lib/format-time';
import { formatJobProgress } from '@/lib/older-history';
import type { SyncProblem } from '@/services/sync/sync.types';

export interface SyncChipContent {
  state: 'working' | 'paused' | 'offline' | 'idle';
  text: string;
}

interface SyncSnapshot {
  jobs: Partial<Record<JobKind, SyncJob>>;
  problem: SyncProblem | null;
  isReadingToday: boolean;
  lastSyncAt: Instant | null;
  now: Instant;
}

export function getSyncChipContent(snapshot: SyncSnapshot): SyncChipContent {
  const { problem, isReadingToday, lastSyncAt, now } = snapshot;
  const { rebuild, backfill } = snapshot.jobs;
  const lastSync = lastSyncAt === null ? null : formatTimeAgo(lastSyncAt, now);
  // The rebuild needs no network, so only an exception on the phone stops it.
  const canRebuild = problem !== 'diskFull' && problem !== 'unexpected';

  if (rebuild && canRebuild) {
    return { state: 'working', text: `Updating history · ${formatJobProgress(rebuild)}` };
  }
  if (backfill && problem === null) {
    return { state: 'working', text: `Syncing history · ${formatJobProgress(backfill)}` };
  }
  if (isReadingToday) return { state: 'working', text: 'Syncing…' };
  if (problem === 'offline') {
    return { state: 'offline', text: lastSync ? `Offline · synced ${lastSync}` : 'Offline' };
  }

  const pausedJob = rebuild ?? backfill;
  if (pausedJob) {
    return { state: 'paused', text: `History paused · ${formatJobProgress(pausedJob)}` };
  }
  return { state: 'idle', text: lastSync ? `Synced ${lastSync}` : 'Not synced yet' };
}
