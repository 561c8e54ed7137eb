import { METHOD_VERSION } from '@/domain/scores/day-scores';
import type { Orm } from './database.types';
import { updateProfile } from './profile.repository';
import * as historyTables from './schema/history';
import * as syncTables from './schema/sync';
import { journalEntries, plans } from './schema/user-data';

/** Deletes everything that came from the health service, and the connection to it. */
export async function deleteSyncedData(orm: Orm): Promise<void> {
  for (const table of [...Object.values(historyTables), ...Object.values(syncTables)]) {
    await orm.delete(table);
  }
  await updateProfile(orm, { accountHash: null, dataVersion: METHOD_VERSION });
}

/** Returns the database to the state of a fresh install. */
export async function deleteAllRows(orm: Orm): Promise<void> {
  await deleteSyncedData(orm);
  await orm.delete(journalEntries);
  await orm.delete(plans);
  await updateProfile(orm, { birthYear: null, sex: null });
}
