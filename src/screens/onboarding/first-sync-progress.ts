import { DATA_TYPES } from '@/domain/data-types';
import type { ReadProgress, ReadSubject, SyncActivity } from '@/services/sync/sync.types';

export type GroupStatus = ReadProgress | 'waiting' | 'withheld';

export function getGroupStatus(
  { todayProgress, isReadingToday }: SyncActivity,
  subjects: readonly ReadSubject[],
): GroupStatus {
  if (Object.keys(todayProgress).length === 0) return 'waiting';

  const statuses = subjects.flatMap((subject) => todayProgress[subject] ?? []);
  if (statuses.length === 0) return 'withheld';
  if (statuses.includes('pending') && isReadingToday) return 'pending';
  return statuses.every((status) => status === 'stored') ? 'stored' : 'failed';
}

export function getStoredPercent({ todayProgress }: SyncActivity): number {
  const statuses = Object.values(todayProgress);
  const storedCount = statuses.filter((status) => status === 'stored').length;
  return storedCount === 0 ? 0 : Math.round((100 * storedCount) / statuses.length);
}

/** One stored data type is enough for `stored`: Overview explains the missing ones. */
export function getFirstSyncState(activity: SyncActivity): 'loading' | 'stored' | 'stopped' {
  const { isReadingToday, todayProgress, outcome } = activity;
  if (isReadingToday) return 'loading';
  if (DATA_TYPES.some((type) => todayProgress[type] === 'stored')) return 'stored';

  const hasReadDeviceOnly =
    todayProgress.device !== undefined && getGroupStatus(activity, DATA_TYPES) === 'withheld';
  return outcome.problem !== null || hasReadDeviceOnly ? 'stopped' : 'loading';
}
