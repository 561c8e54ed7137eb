import type { ScopeName } from '../oauth/scopes';
import {
  formatActiveMinuteTotal,
  formatStepTotal,
  formatZonePointTotal,
  formatZoneTimeTotal,
  type TotalFormatter,
} from './daily-totals';
import type { FilterFields } from './filter';
import {
  createNightlyLister,
  listExercisePoints,
  listHeartRatePoints,
  listSleepPoints,
  listStepPoints,
  listWeightPoints,
  type PointLister,
} from './points';
import { formatInt64 } from './wire-format';

interface DataTypeDefinition {
  scope: ScopeName;
  filterFields: FilterFields;
  /** Set where `list` and `reconcile` have a smaller limit than the general one. */
  maxPageSize?: number;
  /** Absent when the type cannot be rolled up. */
  maxRollupDays?: number;
  listPoints?: PointLister;
  formatTotal?: TotalFormatter;
}

const DAILY_MEASUREMENT = { scope: 'measurements', filterFields: { date: 'date' } } as const;

const SAMPLED_MEASUREMENT = {
  scope: 'measurements',
  filterFields: { 'sample_time.civil_time': 'civil', 'sample_time.physical_time': 'instant' },
  maxRollupDays: 90,
} as const;

const ACTIVITY_INTERVAL = {
  scope: 'activity',
  filterFields: { 'interval.civil_start_time': 'civil', 'interval.start_time': 'instant' },
  maxRollupDays: 90,
} as const;

const definitions = {
  sleep: {
    scope: 'sleep',
    filterFields: { 'interval.civil_end_time': 'civil', 'interval.end_time': 'instant' },
    maxPageSize: 25,
    listPoints: listSleepPoints,
  },
  exercise: {
    scope: 'activity',
    filterFields: { 'interval.civil_start_time': 'civil' },
    maxPageSize: 25,
    listPoints: listExercisePoints,
  },
  steps: { ...ACTIVITY_INTERVAL, listPoints: listStepPoints, formatTotal: formatStepTotal },
  'active-minutes': {
    ...ACTIVITY_INTERVAL,
    maxRollupDays: 14,
    formatTotal: formatActiveMinuteTotal,
  },
  'time-in-heart-rate-zone': { ...ACTIVITY_INTERVAL, formatTotal: formatZoneTimeTotal },
  'active-zone-minutes': { ...ACTIVITY_INTERVAL, formatTotal: formatZonePointTotal },
  'heart-rate': { ...SAMPLED_MEASUREMENT, maxRollupDays: 14, listPoints: listHeartRatePoints },
  weight: { ...SAMPLED_MEASUREMENT, listPoints: listWeightPoints },
  'daily-resting-heart-rate': {
    ...DAILY_MEASUREMENT,
    listPoints: createNightlyLister('restingHr', (bpm) => ({
      beatsPerMinute: formatInt64(bpm),
      dailyRestingHeartRateMetadata: { calculationMethod: 'WITH_SLEEP' },
    })),
  },
  'daily-heart-rate-variability': {
    ...DAILY_MEASUREMENT,
    listPoints: createNightlyLister('hrvMs', (rmssd) => ({
      averageHeartRateVariabilityMilliseconds: rmssd,
    })),
  },
  'daily-vo2-max': {
    ...DAILY_MEASUREMENT,
    scope: 'activity',
    listPoints: createNightlyLister('vo2max', (vo2Max) => ({ vo2Max })),
  },
  'daily-oxygen-saturation': {
    ...DAILY_MEASUREMENT,
    listPoints: createNightlyLister('spo2', (averagePercentage) => ({ averagePercentage })),
  },
  'daily-respiratory-rate': {
    ...DAILY_MEASUREMENT,
    listPoints: createNightlyLister('respiratoryRate', (breathsPerMinute) => ({
      breathsPerMinute,
    })),
  },
  'daily-sleep-temperature-derivations': {
    ...DAILY_MEASUREMENT,
    listPoints: createNightlyLister('skinTempC', (nightlyTemperatureCelsius) => ({
      nightlyTemperatureCelsius,
      baselineTemperatureCelsius: 'NaN',
      relativeNightlyStddev30dCelsius: 'NaN',
    })),
  },
} satisfies Record<string, DataTypeDefinition>;

/** A data type as the request path spells it. */
export type ServiceDataType = keyof typeof definitions;

export const SERVICE_DATA_TYPES: Record<ServiceDataType, DataTypeDefinition> = definitions;

export function isServiceDataType(name: string): name is ServiceDataType {
  return Object.hasOwn(definitions, name);
}

/** Returns the key of the type's value in a point: `dailyVo2Max` for `daily-vo2-max`. */
export function getResponseKey(dataType: ServiceDataType): string {
  return dataType.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());
}
