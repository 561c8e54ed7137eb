import { saveJournalEntries } from '@/db/journal.repository';
import { savePlans } from '@/db/plans.repository';
import { writeExport } from '@/services/backup/export';
import { applyRestore, prepareRestore } from '@/services/backup/restore';
import { openSyncedApp } from './sync/harness';
import { JOURNAL_ENTRY } from './sync/journal-entry';

const PLAN = {
  id: 'plan-1',
  title: 'Walk',
  metric: 'steps',
  target: 10_000,
  days: [1, 2, 3, 4, 5],
  active: true,
  createdAt: 1,
  updatedAt: 1,
};

/** Saves one journal entry and one plan, with the given fields replaced. */
export function saveUserRecords({ database }, entryFields = {}, planFields = {}) {
  return database.write(async (transaction) => {
    await saveJournalEntries(transaction, [{ ...JOURNAL_ENTRY, ...entryFields }]);
    await savePlans(transaction, [{ ...PLAN, ...planFields }]);
  });
}

/** Opens an app with a synced history, a profile, a journal entry and a plan. */
export async function openFilledApp(options = {}) {
  const app = await openSyncedApp(options);
  await saveUserRecords(app);
  await app.runtime.saveDemographics({ birthYear: 1990, sex: 'female' });
  await app.sync.runLocalWork();
  return app;
}

export async function exportText({ runtime }) {
  const pieces = [];
  await writeExport(runtime, async (text) => void pieces.push(text));
  return pieces.join('');
}

export const exportJson = async (app) => JSON.parse(await exportText(app));

/** Makes the file picker return a file with `content`, a string or bytes. */
export function setPickedContent({ device }, content) {
  const bytes = Buffer.from(content);
  const readText = async () => new TextDecoder().decode(bytes);
  device.files.pickFile = async () => ({ name: 'export.json', sizeBytes: bytes.length, readText });
}

/** Picks `content`, confirms, and waits for the rescoring and the sync that follow. */
export async function restoreContent(app, content) {
  setPickedContent(app, content);
  await applyRestore(app.runtime, await prepareRestore(app.runtime));
  await app.sync.runLocalWork();
  await app.sync.waitUntilIdle();
}
