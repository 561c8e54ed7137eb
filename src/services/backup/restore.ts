import type { Orm } from '@/db/database.types';
import { deleteSyncedData } from '@/db/deletion.repository';
import { readCoverage, updateCoverage } from '@/db/jobs.repository';
import { readProfile, updateProfile } from '@/db/profile.repository';
import { restoreRecords } from '@/db/restore.repository';
import { markAllScoresStale } from '@/db/scores.repository';
import { mergeCoverage } from '@/domain/backup/coverage';
import type { AppRuntime } from '@/services/runtime/app-runtime';
import { assertNotSampleMode, BackupError } from './backup-error';
import { createProgressCounter, type ProgressListener } from './progress';
import { readBackup, type Backup } from './read-backup';

/** What the user confirms before a restore. */
export interface RestoreRequest {
  backup: Backup;
  /** True when the stored history and connection belong to another account, and are deleted. */
  replacesHistory: boolean;
}

async function isOtherAccount(orm: Orm, { history }: Backup): Promise<boolean> {
  const { accountHash } = await readProfile(orm);
  return history !== null && accountHash !== null && accountHash !== history.accountHash;
}

/** Opens the file picker and validates the file, without any write. Resolves to null on cancel. */
export async function prepareRestore(
  { settings, device, userDataset }: AppRuntime,
  onProgress?: ProgressListener,
): Promise<RestoreRequest | null> {
  assertNotSampleMode(settings.get());
  const file = await device.files.pickFile();
  if (!file) return null;

  onProgress?.(0);
  const backup = await readBackup(file, onProgress);
  return { backup, replacesHistory: await isOtherAccount(userDataset.database.reader, backup) };
}

async function storeBackup(
  orm: Orm,
  { backup, replacesHistory }: RestoreRequest,
  onProgress?: ProgressListener,
): Promise<void> {
  if (await isOtherAccount(orm, backup)) {
    if (!replacesHistory) throw new BackupError('otherAccount', 'The stored accountHash changed');
    await deleteSyncedData(orm);
  }

  const { records, demographics, history } = backup;
  const recordCount = Object.values(records).flat().length;
  await restoreRecords(orm, records, createProgressCounter(recordCount, onProgress));

  const profile = await readProfile(orm);
  await updateProfile(orm, {
    birthYear: profile.birthYear ?? demographics.birthYear,
    sex: profile.sex ?? demographics.sex,
    accountHash: history?.accountHash ?? profile.accountHash,
  });
  if (history?.coverage) {
    await updateCoverage(orm, mergeCoverage(await readCoverage(orm), history.coverage));
  }
  await markAllScoresStale(orm);
}

/** Merges the backup in one transaction, then starts rescoring and, if connected, a sync. */
export async function applyRestore(
  { settings, account, userDataset: { database, sync } }: AppRuntime,
  request: RestoreRequest,
  onProgress?: ProgressListener,
): Promise<void> {
  assertNotSampleMode(settings.get());
  try {
    await sync.runExclusive(() =>
      database.write((transaction) => storeBackup(transaction, request, onProgress)),
    );
    settings.fillUnset(request.backup.preferences);
    settings.update({ hasOwnData: true });
    // After the commit, so that a failed restore keeps the connection. Nothing syncs without the
    // connection row, and a launch that finds none also drops the tokens.
    if (request.replacesHistory) await account.disconnect({ deletesHistory: false });
  } finally {
    // Also after a failure, because `runExclusive` aborted the running sync.
    void sync.runLocalWork();
    void sync.syncToday();
  }
}
