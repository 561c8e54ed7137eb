import { saveConnection } from '@/db/connection.repository';
import { openDatabase } from '@/db/database';
import { saveJournalEntries } from '@/db/journal.repository';
import { savePlans } from '@/db/plans.repository';
import { updateProfile } from '@/db/profile.repository';
import { createTaskQueue } from '@/db/task-queue';
import { createConnection } from '@/domain/connection';
import { SCOPES } from '@/domain/data-types';
import type { AppServices } from '@/services/app-services.types';
import { createObservable, type Observable } from '@/services/observable';
import { DEFAULT_HISTORY_DAY_COUNT } from '@/services/sync/backfill';
import { createSyncRunner } from '@/services/sync/sync-runner';
import type { Dataset } from './dataset.types';
import type { SettingsStore } from './settings-store';

export interface SampleModeSwitch {
  /** The dataset that screens show. */
  readonly activeDataset: Observable<Dataset>;
  /** Opens or discards the sample, and stores the `sampleMode` setting. */
  setSampleMode(isEnabled: boolean): Promise<void>;
}

/** Runs the app's own sync on the generator and an in-memory database. Resolves once today is stored. */
async function openSampleDataset({ device, createSampleData }: AppServices): Promise<Dataset> {
  const { source, clock, demographics, journalEntries, plans } = createSampleData(device.clock);
  const database = await openDatabase(await device.databases.openInMemory());
  await database.write(async (transaction) => {
    await updateProfile(transaction, demographics);
    await saveConnection(
      transaction,
      createConnection({ provider: 'sample', tokenKey: '', scopes: [...SCOPES] }),
    );
    await saveJournalEntries(transaction, journalEntries);
    await savePlans(transaction, plans);
  });

  const sync = createSyncRunner({
    database,
    clock,
    source,
    network: { isOnline: async () => true },
    historyDayCount: DEFAULT_HISTORY_DAY_COUNT,
  });
  await sync.syncToday();
  return { id: device.createUuid(), isSample: true, database, clock, sync };
}

export function createSampleModeSwitch(
  services: AppServices,
  settings: SettingsStore,
  userDataset: Dataset,
): SampleModeSwitch {
  const activeDataset = createObservable(userDataset);
  const { enqueue } = createTaskQueue();

  async function enterSampleMode(): Promise<void> {
    if (activeDataset.get().isSample) return;
    const sampleDataset = await openSampleDataset(services);
    await userDataset.sync.runExclusive(async () => {
      settings.update({ sampleMode: true });
      activeDataset.set(sampleDataset);
    });
  }

  async function leaveSampleMode(): Promise<void> {
    const { isSample, sync, database } = activeDataset.get();
    if (settings.get().sampleMode) settings.update({ sampleMode: false });
    if (!isSample) return;
    activeDataset.set(userDataset);
    await sync.runExclusive(database.close);
  }

  return {
    activeDataset,
    setSampleMode: (isEnabled) => enqueue(isEnabled ? enterSampleMode : leaveSampleMode),
  };
}
