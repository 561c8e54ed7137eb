import { readConnection, saveConnection } from '@/db/connection.repository';
import { findFirstDataDate } from '@/db/daily-metrics.repository';
import type { Orm } from '@/db/database.types';
import { deleteAllRows, deleteSyncedData } from '@/db/deletion.repository';
import { readCoverage } from '@/db/jobs.repository';
import { readProfile, updateProfile } from '@/db/profile.repository';
import { createConnection } from '@/domain/connection';
import { SCOPES } from '@/domain/data-types';
import { computeSha256 } from '@/domain/hashing';
import type { AppServices } from '@/services/app-services.types';
import type { Authorization, HealthSource } from '@/services/health/health-source';
import { TOKEN_KEY, type Tokens, type TokenStore } from '@/services/health/token-store';
import { createObservable, type Observable } from '@/services/observable';
import type { Dataset } from './dataset.types';
import type { SettingsStore } from './settings-store';

interface DisconnectResult {
  /** Resolves to false if the service did not confirm the revocation. The tokens are gone either way. */
  revocation: Promise<boolean>;
}

/** The link to the health service. It always acts on the user's dataset, also in sample mode. */
export interface Account {
  /** True from a connect that starts an empty history until `endFirstSync`. */
  readonly isFirstSync: Observable<boolean>;
  endFirstSync(): void;
  /**
   * Signs in, or joins the sign-in under way, and starts a sync. Resolves to false on cancel.
   * `confirmReplace` is asked before another account's stored history is deleted.
   */
  connect(confirmReplace: () => Promise<boolean>): Promise<boolean>;
  /** The journal and plans are always kept. */
  disconnect(options: { deletesHistory: boolean }): Promise<DisconnectResult>;
  deleteAllData(): Promise<DisconnectResult>;
}

interface AccountDependencies {
  services: AppServices;
  settings: SettingsStore;
  userDataset: Dataset;
  source: HealthSource;
  tokenStore: TokenStore;
  setSampleMode(isEnabled: boolean): Promise<void>;
}

export function createAccount(dependencies: AccountDependencies): Account {
  const { settings, source, tokenStore, setSampleMode } = dependencies;
  const { device, healthProvider } = dependencies.services;
  const { database, sync } = dependencies.userDataset;
  const isFirstSync = createObservable(false);
  let activeSignIn: Promise<boolean> | null = null;

  async function tryRevoke(tokens: Tokens | null): Promise<boolean> {
    try {
      if (tokens) await source.revoke(tokens);
      return true;
    } catch {
      return false;
    }
  }

  /** Drops the tokens first, so that a kill at any later point cannot sync with them. */
  async function removeConnection(
    deleteRows: (orm: Orm) => Promise<void>,
  ): Promise<DisconnectResult> {
    // The Android keystore can fail to decrypt for good, which must not block the deletion.
    const tokens = await tokenStore.load().catch(() => 'unreadable' as const);
    await tokenStore.clear();
    const revocation = tokens === 'unreadable' ? Promise.resolve(false) : tryRevoke(tokens);
    await database.write(deleteRows);
    return { revocation };
  }

  async function removeConnectionAndHistory(): Promise<DisconnectResult> {
    const result = await removeConnection(deleteSyncedData);
    await database.vacuum();
    return result;
  }

  async function storeConnection({ tokens, grantedScopes }: Authorization, accountHash: string) {
    await database.write(async (transaction) => {
      const lastSyncAt = (await readConnection(transaction))?.lastSyncAt ?? null;
      const grant = { provider: healthProvider.id, tokenKey: TOKEN_KEY, scopes: grantedScopes };
      await saveConnection(transaction, { ...createConnection(grant), lastSyncAt });
      await updateProfile(transaction, { accountHash });
    });
    await tokenStore.save(tokens);
  }

  async function signIn(confirmReplace: () => Promise<boolean>): Promise<boolean> {
    const authorization = await source.authorize(SCOPES);
    if (!authorization) return false;

    const accountHash = computeSha256(authorization.accountId);
    const storedHash = (await readProfile(database.reader)).accountHash;
    const isOtherAccount = storedHash !== null && storedHash !== accountHash;
    const needsConfirmation = isOtherAccount && (await findFirstDataDate(database.reader)) !== null;
    if (needsConfirmation && !(await confirmReplace())) {
      void tryRevoke(authorization.tokens);
      return false;
    }

    await sync.runExclusive(async () => {
      if (isOtherAccount) await removeConnectionAndHistory();
      await storeConnection(authorization, accountHash);
    });
    isFirstSync.set((await readCoverage(database.reader)).lastReadDate === null);
    settings.update({ hasOwnData: true });
    await setSampleMode(false);
    void sync.syncToday();
    return true;
  }

  return {
    isFirstSync,
    endFirstSync: () => isFirstSync.set(false),

    connect(confirmReplace) {
      activeSignIn ??= signIn(confirmReplace).finally(() => (activeSignIn = null));
      return activeSignIn;
    },

    disconnect: ({ deletesHistory }) =>
      sync.runExclusive(() =>
        deletesHistory
          ? removeConnectionAndHistory()
          : removeConnection((orm) => saveConnection(orm, null)),
      ),

    async deleteAllData() {
      const result = await sync.runExclusive(() => removeConnection(deleteAllRows));
      isFirstSync.set(false);
      settings.clear();
      await setSampleMode(false);
      await Promise.all([device.files.deleteTemporaryFiles(), database.vacuum()]);
      return result;
    },
  };
}
