import { readDailyMetrics, setNightComplete } from '@/db/daily-metrics.repository';
import type { Orm } from '@/db/database.types';
import { readHeartRateDays } from '@/db/heart-rate.repository';
import { readProfile } from '@/db/profile.repository';
import {
  clearStaleDates,
  listProvisionalDates,
  listStaleDates,
  markScoresStale,
  readScores,
  saveScores,
} from '@/db/scores.repository';
import { readSleepDays } from '@/db/sleep.repository';
import { getDaysBetween, type DateRange, type Instant, type LocalDate } from '@/domain/dates';
import { scoreDay, type DayScores } from '@/domain/scores/day-scores';
import { getDependentRange, getInputRanges } from '@/domain/scores/dependencies';
import { isPresent } from '@/domain/statistics';
import type { LocalDependencies } from './sync.types';

/** Bounds how long one transaction holds the write queue and the JS thread. */
const DAYS_PER_TRANSACTION = 30;

function serializeScores({ isProvisional, methodVersion, inputs }: DayScores): string {
  return JSON.stringify([isProvisional, methodVersion, inputs]);
}

/** Scores `dates`, which lie in `range`, and writes the rows that changed. */
async function rescoreDates(orm: Orm, dates: LocalDate[], range: DateRange, now: Instant) {
  const inputRanges = getInputRanges(range);
  const [days, sleepDays, heartRateDays, demographics, storedScores] = await Promise.all([
    readDailyMetrics(orm, inputRanges.days),
    readSleepDays(orm, range, now),
    readHeartRateDays(orm, inputRanges.heartRate),
    readProfile(orm),
    readScores(orm, range),
  ]);
  const storedJson = new Map(storedScores.map((row) => [row.localDate, serializeScores(row)]));

  const changedScores: DayScores[] = [];
  const completedDates: LocalDate[] = [];
  const reopenedDates: LocalDate[] = [];
  for (const sleepDay of sleepDays) {
    const { localDate, night } = sleepDay;
    const day = days.find((candidate) => candidate.localDate === localDate);
    if (!day || !dates.includes(localDate)) continue;

    const dayScores = scoreDay(day, sleepDay, { days, heartRateDays, demographics });
    if (serializeScores(dayScores) !== storedJson.get(localDate)) changedScores.push(dayScores);
    if (night && !day.nightComplete) completedDates.push(localDate);
    if (!night && day.nightComplete) reopenedDates.push(localDate);
  }

  await saveScores(orm, changedScores);
  await setNightComplete(orm, completedDates, { nightComplete: true, updatedAt: now });
  await setNightComplete(orm, reopenedDates, { nightComplete: false, updatedAt: now });
}

/** Rescores the newest stale dates in one transaction. False if no date was stale. */
export function rescoreNewestStaleDays({ database, clock }: LocalDependencies): Promise<boolean> {
  return database.write(async (transaction) => {
    const staleDates = await listStaleDates(transaction, DAYS_PER_TRANSACTION);
    const [newestDate] = staleDates;
    if (!newestDate) return false;

    const dates = staleDates.filter(
      (date) => getDaysBetween(date, newestDate) < DAYS_PER_TRANSACTION,
    );
    const range = { from: dates.at(-1) ?? newestDate, to: newestDate };
    await rescoreDates(transaction, dates, range, clock.now());
    await clearStaleDates(transaction, range);
    return true;
  });
}

/** Rescores the stale dates, newest first, until none is left or `signal` aborts. */
export async function rescoreStaleDays(
  dependencies: LocalDependencies,
  signal: AbortSignal,
): Promise<void> {
  let hasRescored = true;
  while (hasRescored && !signal.aborted) hasRescored = await rescoreNewestStaleDays(dependencies);
}

/** Queues the dates that time or a band upload can change without any new sleep record. */
export async function markProvisionalDaysStale({ database }: LocalDependencies): Promise<void> {
  const dates = await listProvisionalDates(database.reader);
  if (dates.length === 0) return;
  const ranges = dates.map((date) => getDependentRange('sleep', date)).filter(isPresent);
  await database.write((transaction) => markScoresStale(transaction, ranges));
}

/** Completes the nights that time alone has ended, and finishes any rescoring that is owed. */
export async function refreshScores(
  dependencies: LocalDependencies,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  await markProvisionalDaysStale(dependencies);
  await rescoreStaleDays(dependencies, signal);
}
