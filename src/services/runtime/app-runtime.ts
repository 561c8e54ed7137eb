import { readConnection } from '@/db/connection.repository';
import { openDatabase } from '@/db/database';
import { readProfile, updateProfile } from '@/db/profile.repository';
import { markAllScoresStale } from '@/db/scores.repository';
import type { Demographics } from '@/domain/records';
import type { AppServices } from '@/services/app-services.types';
import { createTokenStore } from '@/services/health/token-store';
import { DEFAULT_HISTORY_DAY_COUNT } from '@/services/sync/backfill';
import { createSyncRunner } from '@/services/sync/sync-runner';
import { createAccount, type Account } from './account';
import type { Dataset } from './dataset.types';
import { createSampleModeSwitch, type SampleModeSwitch } from './sample-mode';
import { createSettingsStore, type SettingsStore } from './settings-store';

/** The app without its UI. The screens, the background task and Node tools all drive this. */
export interface AppRuntime extends AppServices, SampleModeSwitch {
  settings: SettingsStore;
  userDataset: Dataset;
  account: Account;
  /** Stores the user's birth year and sex, and starts rescoring the age figures. */
  saveDemographics(demographics: Demographics): Promise<void>;
}

interface RuntimeOptions {
  settings?: SettingsStore;
  historyDayCount?: number;
}

/** Opens and migrates the user's database. Makes no network request. */
export async function openAppRuntime(
  services: AppServices,
  options: RuntimeOptions = {},
): Promise<AppRuntime> {
  const { clock, databases, secrets, keyValues, locale, network } = services.device;
  const {
    settings = createSettingsStore(keyValues, locale),
    historyDayCount = DEFAULT_HISTORY_DAY_COUNT,
  } = options;

  const database = await openDatabase(await databases.openPersistent());
  const tokenStore = createTokenStore(secrets);
  // The iOS keychain outlives an uninstall, so a fresh install can find leftover tokens.
  if (!(await readConnection(database.reader))) await tokenStore.clear();
  // A connect or restore that is killed after its commit has not stored `hasOwnData`.
  if (!settings.get().hasOwnData && (await readProfile(database.reader)).accountHash !== null) {
    settings.update({ hasOwnData: true });
  }

  const source = services.healthProvider.createSource(tokenStore);
  const isPaused = () => settings.get().sampleMode;
  const sync = createSyncRunner({ database, clock, source, network, historyDayCount }, isPaused);
  const userDataset = { id: 'user', isSample: false, database, clock, sync };
  const { activeDataset, setSampleMode } = createSampleModeSwitch(services, settings, userDataset);

  return {
    ...services,
    settings,
    userDataset,
    activeDataset,
    setSampleMode,
    account: createAccount({ services, settings, userDataset, source, tokenStore, setSampleMode }),
    async saveDemographics(demographics) {
      await database.write(async (transaction) => {
        await updateProfile(transaction, demographics);
        await markAllScoresStale(transaction);
      });
      void sync.runLocalWork();
    },
  };
}
