import { isDiskFullError } from '@/db/database-errors';
import { BackupError, type BackupRefusal } from '@/services/backup/backup-error';
import { MAX_FILE_MEGABYTES } from '@/services/backup/read-backup';
import { formatNumber } from './format-number';

const REFUSAL_MESSAGES: Record<Exclude<BackupRefusal, 'invalid'>, string> = {
  sampleMode: 'Turn off sample data to export or restore your own.',
  tooLarge: `This file is over the ${MAX_FILE_MEGABYTES} MB limit, which is far more than ten years of data. Check that it’s the right file.`,
  empty: 'This file is empty. Copy it to this phone again, or make a new export.',
  foreign:
    'This file isn’t a Dawnline export, or it was saved in another format. Look for a name that starts with “dawnline-export”.',
  notUtf8:
    'This file was saved with another text encoding, which would garble your notes. Use the original, or save it as UTF-8.',
  truncated:
    'This file is incomplete or damaged. Copy it to this phone again, or make a new export.',
  newerFormat: 'This file is from a newer version of Dawnline. Update the app, then try again.',
  otherAccount:
    'This phone was connected to another account in the meantime. Choose the file again.',
};

const PART_NAMES: Record<PropertyKey, string | undefined> = {
  sleepSessions: 'sleep records',
  dailyMetrics: 'daily figures',
  workouts: 'workouts',
  heartRateDays: 'heart-rate records',
  journalEntries: 'check-ins',
  plans: 'plans',
  profile: 'profile',
  preferences: 'preferences',
  exportedAt: 'export date',
  coverage: 'sync dates',
};

function describeInvalidPart([key = '', index]: readonly PropertyKey[]): string {
  const position = typeof index === 'number' ? `number ${formatNumber(index + 1)} of ` : '';
  return `This file is damaged: Dawnline can’t read ${position}its ${PART_NAMES[key] ?? 'details'}. Use the original, or make a new export.`;
}

function describeRefusal({ kind, path }: BackupError): string {
  return kind === 'invalid' ? describeInvalidPart(path) : REFUSAL_MESSAGES[kind];
}

export function describeRestoreError(error: unknown): string {
  if (error instanceof BackupError) return `${describeRefusal(error)} Nothing was changed.`;
  return isDiskFullError(error)
    ? 'This phone’s storage is full. Free some space and try again. Nothing was changed.'
    : 'The restore didn’t finish. Check that the file is saved on this phone, then try again.';
}

export function describeExportError(error: unknown): string {
  return error instanceof BackupError
    ? describeRefusal(error)
    : 'Couldn’t export. Check this phone’s free storage and try again.';
}
