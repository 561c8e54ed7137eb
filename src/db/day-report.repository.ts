import { BASELINE_DAY_COUNT } from '@/domain/baselines';
import { listPermittedTypes } from '@/domain/connection';
import { DATA_TYPES } from '@/domain/data-types';
import { expandRange, type LocalDate } from '@/domain/dates';
import type { DayReport } from '@/domain/day-report.types';
import { createEmptySummary } from '@/domain/scores/day-scores';
import { readConnection } from './connection.repository';
import { findLatestWeight } from './daily-metrics.repository';
import type { Orm } from './database.types';
import { listLoadingTypes } from './reads.repository';
import { readDaySummaries, readScores } from './scores.repository';

export async function readDayReport(orm: Orm, date: LocalDate): Promise<DayReport> {
  const dayRange = { from: date, to: date };
  const fullRange = expandRange(dayRange, BASELINE_DAY_COUNT, 0);
  const [days, [dayScores], latestWeight, connection, loadingTypes, loadingBaselineTypes] =
    await Promise.all([
      readDaySummaries(orm, fullRange),
      readScores(orm, dayRange),
      findLatestWeight(orm, date),
      readConnection(orm),
      listLoadingTypes(orm, dayRange),
      listLoadingTypes(orm, fullRange),
    ]);
  const permittedTypes = connection ? listPermittedTypes(connection) : DATA_TYPES;
  return {
    day: days.at(-1) ?? createEmptySummary(date),
    baselineDays: days.slice(0, -1),
    scores: dayScores?.inputs ?? null,
    latestWeight,
    forbiddenTypes: DATA_TYPES.filter((type) => !permittedTypes.includes(type)),
    loadingTypes,
    loadingBaselineTypes,
  };
}
