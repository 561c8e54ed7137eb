import { and, desc, eq, gt, gte, inArray, isNotNull, lte, max, min, or } from 'drizzle-orm';
import { listDates, type DateRange, type Instant, type LocalDate } from '@/domain/dates';
import { computeSourceHash } from '@/domain/hashing';
import {
  EMPTY_DAILY_VALUES,
  type DailyField,
  type DailyReading,
  type DailyValues,
} from '@/domain/records';
import { listZoneValues } from '@/domain/zones';
import type { Orm } from './database.types';
import type { StoreOptions } from './dated-records';
import { dailyMetrics } from './schema/history';
import { insertRows, isWithin, upsertRows } from './statements';

export function hashDailyValues(day: DailyValues): string {
  return computeSourceHash([
    [day.steps, day.activeMin, day.restingHr, day.hrvMs, day.weightKg, day.vo2max],
    day.zoneMin && listZoneValues(day.zoneMin),
  ]);
}

/** Returns the stored days of `range`, oldest first. */
export function readDailyMetrics(orm: Orm, range: DateRange) {
  return orm
    .select()
    .from(dailyMetrics)
    .where(isWithin(dailyMetrics.localDate, range))
    .orderBy(dailyMetrics.localDate)
    .all();
}

/** Inserts an empty row for each date of `range` that has none. Returns those dates. */
export async function insertMissingDays(
  orm: Orm,
  range: DateRange,
  now: Instant,
): Promise<LocalDate[]> {
  const storedRows = await orm
    .select({ localDate: dailyMetrics.localDate })
    .from(dailyMetrics)
    .where(isWithin(dailyMetrics.localDate, range));
  const storedDates = new Set(storedRows.map((row) => row.localDate));
  const missingDates = listDates(range).filter((date) => !storedDates.has(date));

  const sourceHash = hashDailyValues(EMPTY_DAILY_VALUES);
  const rows = missingDates.map((localDate) => ({
    localDate,
    nightComplete: false,
    sourceHash,
    updatedAt: now,
  }));
  await insertRows(orm, dailyMetrics, rows);
  return missingDates;
}

/** Sets `field` on the stored days whose `sourceHash` it changes. Returns their dates. */
export async function storeDailyReadings(
  orm: Orm,
  field: DailyField,
  readings: readonly DailyReading[],
  { range, isComplete, now }: StoreOptions,
): Promise<LocalDate[]> {
  const valuesByDate = new Map(readings.map(({ localDate, value }) => [localDate, value]));
  const changedDays = (await readDailyMetrics(orm, range)).flatMap((stored) => {
    const value = valuesByDate.get(stored.localDate) ?? (isComplete ? null : stored[field]);
    const day = { ...stored, [field]: value };
    const sourceHash = hashDailyValues(day);
    return sourceHash === stored.sourceHash ? [] : [{ ...day, sourceHash, updatedAt: now }];
  });
  await upsertRows(orm, dailyMetrics, changedDays);
  return changedDays.map((day) => day.localDate);
}

export async function setNightComplete(
  orm: Orm,
  dates: LocalDate[],
  changes: { nightComplete: boolean; updatedAt: Instant },
): Promise<void> {
  if (dates.length === 0) return;
  await orm.update(dailyMetrics).set(changes).where(inArray(dailyMetrics.localDate, dates));
}

/** Returns the latest weigh-in on or before `date`. */
export async function findLatestWeight(
  orm: Orm,
  date: LocalDate,
): Promise<DailyReading<'weightKg'> | null> {
  const [row] = await orm
    .select({ localDate: dailyMetrics.localDate, value: dailyMetrics.weightKg })
    .from(dailyMetrics)
    .where(and(lte(dailyMetrics.localDate, date), isNotNull(dailyMetrics.weightKg)))
    .orderBy(desc(dailyMetrics.localDate))
    .limit(1);
  return row?.value ? { localDate: row.localDate, value: row.value } : null;
}

/** Returns the oldest date from `since` on with data. Unworn days report zeros, which do not count. */
export async function findFirstDataDate(orm: Orm, since?: LocalDate): Promise<LocalDate | null> {
  const { localDate, steps, activeMin, zoneMin, restingHr, hrvMs, weightKg, vo2max } = dailyMetrics;
  const hasData = or(
    eq(dailyMetrics.nightComplete, true),
    gt(steps, 0),
    gt(activeMin, 0),
    ...[zoneMin, restingHr, hrvMs, weightKg, vo2max].map(isNotNull),
  );
  const [row] = await orm
    .select({ localDate })
    .from(dailyMetrics)
    .where(and(hasData, since ? gte(localDate, since) : undefined))
    .orderBy(localDate)
    .limit(1);
  return row?.localDate ?? null;
}

/** Returns the range from the oldest to the newest synced date. */
export async function readSyncedRange(orm: Orm): Promise<DateRange | null> {
  const [row] = await orm
    .select({ from: min(dailyMetrics.localDate), to: max(dailyMetrics.localDate) })
    .from(dailyMetrics);
  return row?.from && row.to ? { from: row.from, to: row.to } : null;
}
