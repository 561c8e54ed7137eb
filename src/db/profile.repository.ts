import { METHOD_VERSION } from '@/domain/scores/day-scores';
import { NewerDatabaseError } from './database-errors';
import type { Orm } from './database.types';
import { profiles } from './schema/user-data';

export type Profile = typeof profiles.$inferSelect;

/** Creates the profile row of a new database, and rejects one from a newer method version. */
export async function initializeProfile(orm: Orm): Promise<void> {
  const profile = await orm.select().from(profiles).get();
  if (!profile) {
    await orm.insert(profiles).values({ id: 'local', dataVersion: METHOD_VERSION });
  } else if (profile.dataVersion > METHOD_VERSION) {
    throw new NewerDatabaseError(
      `dataVersion ${profile.dataVersion} exceeds METHOD_VERSION ${METHOD_VERSION}`,
    );
  }
}

export async function readProfile(orm: Orm): Promise<Profile> {
  const profile = await orm.select().from(profiles).get();
  if (!profile) throw new Error('The profiles table is empty; initializeProfile has not run');
  return profile;
}

export async function updateProfile(
  orm: Orm,
  changes: Partial<Omit<Profile, 'id'>>,
): Promise<void> {
  await orm.update(profiles).set(changes);
}
