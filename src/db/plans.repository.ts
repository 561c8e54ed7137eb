import { eq } from 'drizzle-orm';
import type { Plan } from '@/domain/records';
import type { Orm } from './database.types';
import { plans } from './schema/user-data';
import { upsertRows } from './statements';

export function readPlans(orm: Orm): Promise<Plan[]> {
  return orm.select().from(plans).orderBy(plans.createdAt, plans.id).all();
}

export function savePlans(orm: Orm, records: readonly Plan[]): Promise<void> {
  return upsertRows(orm, plans, records);
}

export async function deletePlan(orm: Orm, id: string): Promise<void> {
  await orm.delete(plans).where(eq(plans.id, id));
}
