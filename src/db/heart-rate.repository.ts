import { inArray } from 'drizzle-orm';
import { toUtcDate, type DateRange, type LocalDate } from '@/domain/dates';
import { mergeHeartRateDays, sliceHeartRate, type TimeWindow } from '@/domain/heart-rate';
import type { HeartRateDay } from '@/domain/records';
import type { Orm } from './database.types';
import type { StoreOptions } from './dated-records';
import { heartRateDays } from './schema/history';
import { isWithin, upsertRows } from './statements';

export function readHeartRateDays(orm: Orm, utcRange: DateRange): Promise<HeartRateDay[]> {
  return orm
    .select()
    .from(heartRateDays)
    .where(isWithin(heartRateDays.utcDate, utcRange))
    .orderBy(heartRateDays.utcDate)
    .all();
}

/** Returns one element per minute of `timeWindow`, null where there is no reading. */
export async function readHeartRate(orm: Orm, timeWindow: TimeWindow): Promise<(number | null)[]> {
  const utcRange = { from: toUtcDate(timeWindow.start), to: toUtcDate(timeWindow.end) };
  return sliceHeartRate(await readHeartRateDays(orm, utcRange), timeWindow);
}

/** Writes the days whose readings changed. Returns the changed UTC dates. */
export async function storeHeartRateDays(
  orm: Orm,
  days: readonly HeartRateDay[],
  { range, isComplete }: StoreOptions,
): Promise<LocalDate[]> {
  const storedDays = await readHeartRateDays(orm, range);
  const storedByDate = new Map(storedDays.map((day) => [day.utcDate, day.bpm]));
  const newDates = new Set(days.map((day) => day.utcDate));

  const newDays = days.map((day) => {
    const storedDay = storedDays.find(({ utcDate }) => utcDate === day.utcDate);
    return storedDay && !isComplete ? mergeHeartRateDays(day, storedDay) : day;
  });
  const changedDays = newDays.filter(({ utcDate, bpm }) => {
    const storedBpm = storedByDate.get(utcDate);
    return !storedBpm || bpm.some((value, index) => value !== storedBpm[index]);
  });
  const deletedDates = [...storedByDate.keys()].filter((date) => isComplete && !newDates.has(date));

  await upsertRows(orm, heartRateDays, changedDays);
  if (deletedDates.length > 0) {
    await orm.delete(heartRateDays).where(inArray(heartRateDays.utcDate, deletedDates));
  }
  return [...changedDays.map((day) => day.utcDate), ...deletedDates];
}
