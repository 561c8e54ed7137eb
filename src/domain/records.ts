import type { Instant, LocalDate } from './dates';

export const SLEEP_LEVELS = ['wake', 'light', 'deep', 'rem', 'asleep', 'restless'] as const;

/** `asleep` and `restless` occur only in sessions without stages. */
export type SleepLevel = (typeof SLEEP_LEVELS)[number];

export interface SleepSegment {
  start: Instant;
  level: SleepLevel;
  seconds: number;
}

export interface SleepSession {
  id: string;
  /** The date of `endUtc` at `endOffsetMin`. */
  localDate: LocalDate;
  startUtc: Instant;
  endUtc: Instant;
  startOffsetMin: number;
  endOffsetMin: number;
  /** Minutes asleep from the service's summary; null while the session has no summary. */
  durationMin: number | null;
  /** `deepMin`, `lightMin` and `remMin` are all null when the summary has no stage minutes. */
  deepMin: number | null;
  lightMin: number | null;
  remMin: number | null;
  wakeMin: number | null;
  /** The service's flags. `buildSleepDays` decides which session is a date's main sleep. */
  isMain: boolean;
  isNap: boolean;
  isProcessed: boolean;
  stages: SleepSegment[];
}

/** Clock minutes per heart-rate zone. */
export interface ZoneMinutes {
  fatBurn: number;
  cardio: number;
  peak: number;
}

export interface Workout {
  id: string;
  /** The date of `startUtc` at `offsetMin`. */
  localDate: LocalDate;
  /** Lower-case activity identifier, such as `walking` or `strength_training`. Open set. */
  type: string;
  /** Display name from the service, possibly localised. */
  name: string | null;
  startUtc: Instant;
  endUtc: Instant;
  offsetMin: number;
  /** Whole minutes without pauses. */
  durationMin: number;
  avgHr: number | null;
  calories: number | null;
  zoneMin: ZoneMinutes | null;
}

/** The per-date measurements. Null means that the service has no record. */
export interface DailyValues {
  steps: number | null;
  activeMin: number | null;
  zoneMin: ZoneMinutes | null;
  restingHr: number | null;
  hrvMs: number | null;
  weightKg: number | null;
  vo2max: number | null;
}

export const EMPTY_DAILY_VALUES: DailyValues = {
  steps: null,
  activeMin: null,
  zoneMin: null,
  restingHr: null,
  hrvMs: null,
  weightKg: null,
  vo2max: null,
};

export type DailyField = keyof DailyValues;

export interface DailyMetrics extends DailyValues {
  localDate: LocalDate;
}

export interface DailyReading<Field extends DailyField = DailyField> {
  localDate: LocalDate;
  value: NonNullable<DailyValues[Field]>;
}

/** One UTC day of heart rate. Keyed by UTC, so an offset change never drops or repeats a minute. */
export interface HeartRateDay {
  utcDate: LocalDate;
  /** 1,440 per-minute means in beats per minute; 0 means no reading. */
  bpm: Uint8Array;
}

export interface Device {
  id: string;
  model: string;
  batteryPct: number | null;
  /** When the band last uploaded to the service. */
  lastSyncTime: Instant | null;
}

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export interface Demographics {
  birthYear: number | null;
  sex: Sex | null;
}

export const BUILT_IN_TAGS = ['alcohol', 'caffeine late', 'travel', 'illness'] as const;

export interface JournalEntry {
  id: string;
  localDate: LocalDate;
  mood: number;
  energy: number;
  tags: string[];
  note: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export const PLAN_METRICS = ['steps', 'sleepMin', 'zoneMin', 'workouts', 'bedtime'] as const;
export type PlanMetric = (typeof PLAN_METRICS)[number];

export interface Plan {
  id: string;
  title: string;
  metric: PlanMetric;
  /** For `bedtime`, minutes after noon. */
  target: number;
  /** Weekdays, 0 for Sunday. */
  days: number[];
  active: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}
