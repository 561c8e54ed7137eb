import type { Orm } from '@/db/database.types';
import { listExportPages, type PageReader } from '@/db/export.repository';
import { readCoverage, readUnfinishedJobs } from '@/db/jobs.repository';
import { readProfile } from '@/db/profile.repository';
import { getCompletedCoverage } from '@/domain/backup/coverage';
import { preferencesSchema } from '@/domain/settings';
import { getToday } from '@/services/current-date';
import type { AppRuntime } from '@/services/runtime/app-runtime';
import { assertNotSampleMode } from './backup-error';
import { FORMAT_NAME, FORMAT_VERSION } from './file-schema';
import { createProgressCounter, type ProgressListener } from './progress';
import {
  serializeCoverage,
  serializeEditTime,
  serializeHeartRateDay,
  serializeInstant,
  serializeSession,
  serializeSleepSession,
  serializeUserRecord,
} from './serializers';

/** Escapes U+FFFD, so that a literal one in a file always means that it was not decoded correctly. */
function toJson(value: unknown): string {
  return JSON.stringify(value).replaceAll('\uFFFD', '\\ufffd');
}

async function readHeader(orm: Orm, { device, settings }: AppRuntime) {
  const { birthYear, sex, accountHash } = await readProfile(orm);
  const coverage = getCompletedCoverage(await readCoverage(orm), await readUnfinishedJobs(orm));
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    appVersion: device.appVersion,
    exportedAt: serializeInstant(device.clock.now()),
    profile: { birthYear, sex, accountHash },
    preferences: preferencesSchema.parse(settings.get()),
    coverage: coverage && serializeCoverage(coverage),
  };
}

function toJsonPages<Row>(
  pages: PageReader<Row>[],
  serialize: (row: Row) => unknown,
): PageReader<string>[] {
  return pages.map((readPage) => async () => (await readPage()).map(serialize).map(toJson));
}

async function listJsonPages(orm: Orm): Promise<Record<string, PageReader<string>[]>> {
  const pages = await listExportPages(orm);
  return {
    journalEntries: toJsonPages(pages.journalEntries, serializeUserRecord),
    plans: toJsonPages(pages.plans, serializeUserRecord),
    dailyMetrics: toJsonPages(pages.dailyMetrics, serializeEditTime),
    sleepSessions: toJsonPages(pages.sleepSessions, serializeSleepSession),
    workouts: toJsonPages(pages.workouts, serializeSession),
    scores: toJsonPages(pages.scores, (dayScores) => dayScores),
    heartRateDays: toJsonPages(pages.heartRateDays, serializeHeartRateDay),
  };
}

/** Passes the export to `appendText` one page at a time, with one record on each line. */
export function writeExport(
  runtime: AppRuntime,
  appendText: (text: string) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  // Holding the write queue makes the pages one snapshot. A running sync waits, then continues.
  return runtime.userDataset.database.write(async (transaction) => {
    const headerFields = Object.entries(await readHeader(transaction, runtime));
    const pagesByKey = await listJsonPages(transaction);
    const addProgress = createProgressCounter(Object.values(pagesByKey).flat().length, onProgress);

    const headerLines = headerFields.map(([key, value]) => `\n"${key}":${toJson(value)}`);
    await appendText(`{${headerLines.join(',')}`);
    for (const [key, pages] of Object.entries(pagesByKey)) {
      await appendText(`,\n"${key}":[`);
      for (const [index, readPage] of pages.entries()) {
        const lines = (await readPage()).map((json) => `\n${json}`);
        await appendText(`${index === 0 ? '' : ','}${lines.join(',')}`);
        addProgress(1);
      }
      await appendText('\n]');
    }
    await appendText('\n}\n');
  });
}

/** Writes the export to a temporary file, in place of the previous one, and opens the share sheet. */
export async function shareExport(
  runtime: AppRuntime,
  onProgress?: ProgressListener,
): Promise<void> {
  assertNotSampleMode(runtime.settings.get());
  const { clock, files, shareSheet } = runtime.device;
  const fileName = `dawnline-export-${getToday(clock)}.json`;

  await files.deleteTemporaryFiles();
  const file = await files.createTemporaryFile(fileName);
  try {
    await writeExport(runtime, file.appendText, onProgress);
  } catch (error) {
    await files.deleteTemporaryFiles();
    throw error;
  }
  await shareSheet.shareFile({ uri: file.uri, fileName, mimeType: 'application/json' });
}
