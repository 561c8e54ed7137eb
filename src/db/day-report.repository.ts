import { BASELINE_DAY_COUNT } from '@/domain/baselines';
import { listPermittedTypes } from '@/domain/connection';
import { DATA_TYPES } from '@/domain/data-types';
import { expandRange, type LocalDate } from '@/domain/dates';
import type { DayReport } from '@/domain/day-report.types';
import { createEmptySummary } from '@/domain/scores/day-scores';
import { readConnection, readDevice } from './connection.repository';
import { findLatestWeight } from './daily-metrics.repository';
import type { Orm } from './database.types';
import { readUnfinishedJobs } from './jobs.repository';
import { listLoadingTypes } from './reads.repository';
import { isScoreStale, readDaySummaries, readScores } from './scores.repository';

async function readPendingWork(orm: Orm, date: LocalDate) {
  const [pendingTypes, { backfill }, isStale] = await Promise.all([
    listLoadingTypes(orm, { from: date, to: date }),
    readUnfinishedJobs(orm),
    isScoreStale(orm, date),
  ]);
  const isInBackfill = backfill !== undefined && date <= backfill.cursorDate;
  return { pendingTypes, isStale, isInBackfill };
}

export async function readDayReport(orm: Orm, date: LocalDate): Promise<DayReport> {
  const dayRange = { from: date, to: date };
  const fullRange = expandRange(dayRange, BASELINE_DAY_COUNT, 0);
  const [days, [dayScores], latestWeight, connection, device, pendingWork, loadingBaselineTypes] =
    await Promise.all([
      readDaySummaries(orm, fullRange),
      readScores(orm, dayRange),
      findLatestWeight(orm, date),
      readConnection(orm),
      readDevice(orm),
      readPendingWork(orm, date),
      listLoadingTypes(orm, fullRange),
    ]);
  const permittedTypes = connection ? listPermittedTypes(connection) : DATA_TYPES;
  // A sync or a restore stores the records of a date before it scores them.
  const isAwaitingScores = pendingWork.isStale && (pendingWork.isInBackfill || !dayScores);
  return {
    day: days.at(-1) ?? createEmptySummary(date),
    baselineDays: days.slice(0, -1),
    scores: dayScores?.inputs ?? null,
    latestWeight,
    mayHaveBand: connection !== null && (device !== null || !connection.scopes.includes('devices')),
    forbiddenTypes: DATA_TYPES.filter((type) => !permittedTypes.includes(type)),
    loadingTypes: isAwaitingScores ? DATA_TYPES : pendingWork.pendingTypes,
    loadingBaselineTypes,
  };
}
