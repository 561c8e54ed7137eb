import type * as z from 'zod/mini';
import type { BoundedCoverage } from '@/domain/backup/coverage';
import type { BackupRecords } from '@/domain/backup/merge';
import type { Instant } from '@/domain/dates';
import type { Demographics } from '@/domain/records';
import type { Preferences } from '@/domain/settings';
import type { PickedFile } from '@/services/device/device.types';
import { BackupError } from './backup-error';
import {
  dailyMetricsSchema,
  envelopeSchema,
  FORMAT_VERSION,
  heartRateDaySchema,
  journalEntrySchema,
  planSchema,
  signatureSchema,
  sleepSessionSchema,
  workoutSchema,
} from './file-schema';
import { createProgressCounter, type ProgressListener } from './progress';

export const MAX_FILE_MEGABYTES = 100;

/** Bounds how long validation blocks the JS thread. */
const RECORDS_PER_BATCH = 100;

/** The validated content of an export. */
export interface Backup {
  exportedAt: Instant;
  demographics: Demographics;
  preferences: Preferences;
  /** Null for a file that holds only journal entries and plans. */
  history: { accountHash: string; coverage: BoundedCoverage | null } | null;
  records: BackupRecords;
}

function parseJson(text: string): unknown {
  if (!/\S/.test(text)) throw new BackupError('empty', 'The file has no content');
  if (!/^\s*\{/.test(text)) throw new BackupError('foreign', 'The file is not a JSON object');
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError('truncated', 'The file is not well-formed JSON');
  }
}

async function readDocument(file: PickedFile): Promise<unknown> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new BackupError(
      'tooLarge',
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_MEGABYTES} MB`,
    );
  }
  const text = await file.readText();
  const json = parseJson(text);

  const formatVersion = signatureSchema.safeParse(json).data?.formatVersion;
  if (!formatVersion) throw new BackupError('foreign', 'format or formatVersion is missing');
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`,
    );
  }
  if (text.includes('\uFFFD')) throw new BackupError('notUtf8', 'The file is not valid UTF-8');
  return json;
}

function parseValue<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
  parentPath: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const path = [...parentPath, ...(result.error.issues[0]?.path ?? [])];
  throw new BackupError('invalid', `Invalid value at ${path.join('.')}`, path);
}

/** Reads and validates a whole export. Rejects with a `BackupError` that names the first fault. */
export async function readBackup(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  const envelope = parseValue(envelopeSchema, await readDocument(file));
  const { exportedAt, profile, preferences, coverage, ...lists } = envelope;
  const addProgress = createProgressCounter(Object.values(lists).flat().length, onProgress);

  async function parseList<Value>(
    key: keyof BackupRecords,
    schema: z.ZodMiniType<Value>,
    idField: keyof Value,
  ) {
    const valuesById = new Map<unknown, Value>();
    for (const [index, input] of lists[key].entries()) {
      if (index % RECORDS_PER_BATCH === 0) await new Promise((resolve) => setTimeout(resolve, 0));
      const value = parseValue(schema, input, [key, index]);
      if (valuesById.has(value[idField])) {
        throw new BackupError('invalid', `Duplicate record at ${key}.${index}`, [key, index]);
      }
      valuesById.set(value[idField], value);
      addProgress(1);
    }
    return [...valuesById.values()];
  }

  const historyRecords = {
    sleepSessions: await parseList('sleepSessions', sleepSessionSchema, 'id'),
    dailyMetrics: await parseList('dailyMetrics', dailyMetricsSchema, 'localDate'),
    workouts: await parseList('workouts', workoutSchema, 'id'),
    heartRateDays: await parseList('heartRateDays', heartRateDaySchema, 'utcDate'),
  };
  const records = {
    ...historyRecords,
    journalEntries: await parseList('journalEntries', journalEntrySchema, 'id'),
    plans: await parseList('plans', planSchema, 'id'),
  };

  const { accountHash, ...demographics } = profile;
  const hasHistory = Object.values(historyRecords).some((list) => list.length > 0);
  if (hasHistory && accountHash === null) {
    throw new BackupError('invalid', 'History requires profile.accountHash', ['profile']);
  }
  const history = hasHistory && accountHash !== null ? { accountHash, coverage } : null;
  return { exportedAt, demographics, preferences, history, records };
}
