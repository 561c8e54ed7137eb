import type { Device } from '@/domain/records';
import type { Backoff, Connection } from '@/domain/sync.types';
import type { Orm } from './database.types';
import { backoffs, connections, devices } from './schema/sync';
import { replaceSingleRow } from './statements';

export async function readConnection(orm: Orm): Promise<Connection | null> {
  return (await orm.select().from(connections).get()) ?? null;
}

export function saveConnection(orm: Orm, connection: Connection | null): Promise<void> {
  return replaceSingleRow(orm, connections, connection);
}

export async function updateConnection(orm: Orm, changes: Partial<Connection>): Promise<void> {
  await orm.update(connections).set(changes);
}

export async function readDevice(orm: Orm): Promise<Device | null> {
  return (await orm.select().from(devices).get()) ?? null;
}

export function saveDevice(orm: Orm, device: Device | null): Promise<void> {
  return replaceSingleRow(orm, devices, device);
}

export async function readBackoff(orm: Orm): Promise<Backoff | null> {
  return (await orm.select().from(backoffs).get()) ?? null;
}

export function saveBackoff(orm: Orm, backoff: Backoff | null): Promise<void> {
  return replaceSingleRow(orm, backoffs, backoff);
}
