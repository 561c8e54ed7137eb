import { MIN_BASELINE_VALUE_COUNT } from '@/domain/baselines';
import type { DataType } from '@/domain/data-types';
import type { DayReport } from '@/domain/day-report.types';
import type { ScoreAbsence, ScoreInputName } from '@/domain/scores/score.types';
import { capitalizeFirstLetter } from '../capitalize';
import type { Metric } from './metric-table';

/** Why a metric has no value, in the user's words. `kind` tells a screen which action to offer. */
export interface Absence {
  kind: ScoreAbsence['reason'] | 'loading' | 'needsAccess';
  message: string;
}

export interface DayTiming {
  isToday: boolean;
  isBeforeNoon: boolean;
}

export const NO_DATA: Absence = { kind: 'noData', message: 'No data for this day' };
const NIGHT_IN_PROGRESS: Absence = { kind: 'nightInProgress', message: 'Night in progress' };
export const LOADING: Absence = { kind: 'loading', message: 'Loading history' };
const NEEDS_ACCESS: Absence = { kind: 'needsAccess', message: 'Needs your permission' };

/** A band reports these only once the night has ended. */
const OVERNIGHT_TYPES: DataType[] = ['sleep', 'hrvMs', 'restingHr'];

const INPUT_LABELS: Record<ScoreInputName, string> = {
  hrvMs: 'HRV',
  restingHr: 'resting heart rate',
  sleep: 'sleep',
  vo2max: 'VO₂ max',
};

function describeMissingInputs(inputs: readonly ScoreInputName[]): string {
  const names = inputs.map((input) => INPUT_LABELS[input]).join(' and ');
  return `${capitalizeFirstLetter(names)} ${inputs.length > 1 ? 'are' : 'is'} missing`;
}

function describeScoreAbsence(absence: ScoreAbsence): Absence {
  const kind = absence.reason;
  switch (absence.reason) {
    case 'noData':
    case 'nightInProgress':
      return NO_DATA;
    case 'missingInputs':
      return { kind, message: describeMissingInputs(absence.inputs) };
    case 'buildingBaseline':
      return {
        kind,
        message: `Building baseline (${absence.valueCount}/${MIN_BASELINE_VALUE_COUNT})`,
      };
    case 'insufficientHeartRate':
      return { kind, message: 'Not enough heart-rate data' };
    case 'missingBirthYear':
      return { kind, message: 'Needs your birth year' };
    case 'underMinimumAge':
      return { kind, message: 'Shown from age 18' };
  }
}

/** Only today waits for a night. With no sleep recorded at all, it waits until noon. */
function isAwaitingNight(report: DayReport, { isToday, isBeforeNoon }: DayTiming): boolean {
  const sleep = report.scores?.sleep;
  if (!isToday || (sleep && sleep.value !== null)) return false;
  return sleep?.absence.reason === 'nightInProgress' || (isBeforeNoon && report.mayHaveBand);
}

export function describeAbsence(metric: Metric, report: DayReport, timing: DayTiming): Absence {
  const usesAny = (types: readonly DataType[]) =>
    metric.dataTypes.some((type) => types.includes(type));
  const score = metric.scoreKind && report.scores?.[metric.scoreKind];
  const absence = score?.value === null ? describeScoreAbsence(score.absence) : NO_DATA;

  if (absence.kind === 'missingBirthYear' || absence.kind === 'underMinimumAge') return absence;
  if (usesAny(report.forbiddenTypes)) return NEEDS_ACCESS;
  if (usesAny(OVERNIGHT_TYPES) && isAwaitingNight(report, timing)) return NIGHT_IN_PROGRESS;

  const isLoading =
    absence.kind === 'buildingBaseline'
      ? report.loadingBaselineTypes.some((type) => type === 'hrvMs' || type === 'restingHr')
      : usesAny(report.loadingTypes);
  return isLoading ? LOADING : absence;
}

/** Says why a day has no records of `type`, for data that is not a metric. */
export function describeMissingRecords(type: DataType, report: DayReport): Absence {
  if (report.forbiddenTypes.includes(type)) return NEEDS_ACCESS;
  return report.loadingTypes.includes(type) ? LOADING : NO_DATA;
}
