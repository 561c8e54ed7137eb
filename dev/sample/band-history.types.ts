import type { Instant, LocalDate } from '@/domain/dates';
import type { SleepSession, Workout, ZoneMinutes } from '@/domain/records';

export interface BandSleep extends SleepSession {
  /** Awakenings that overlay `stages`. The stage minutes already count them as wake. */
  shortWakes?: { start: Instant; seconds: number }[];
}

export interface ActivityTotals {
  steps?: number;
  activeMin?: { light: number; moderate: number; vigorous: number };
  zoneMin?: ZoneMinutes;
}

/** The values that a band derives from the night, and uploads after waking. */
export interface NightlyValues {
  restingHr?: number;
  hrvMs?: number;
  vo2max?: number;
  spo2?: number;
  respiratoryRate?: number;
  skinTempC?: number;
}

/** What a band recorded on one local date. A value that it did not record is absent. */
export interface BandDay {
  date: LocalDate;
  /** The UTC offset at local noon. */
  offsetMin: number;
  /** The sessions that end on `date`, oldest first. */
  sleep: BandSleep[];
  /** The workouts that start on `date`, oldest first. */
  workouts: Workout[];
  totals: ActivityTotals;
  nightly: NightlyValues;
  weightKg?: number;
}

export interface HeartRateBlock {
  start: Instant;
  /** One mean per minute from `start`; 0 means no reading. */
  bpm: Uint8Array;
}

/** Random access to a band's records. The cost of a call does not depend on the history's length. */
export interface BandHistory {
  readonly firstDate: LocalDate;
  getDay(date: LocalDate): BandDay | undefined;
  /** Returns the block that starts within a day of `date`'s UTC midnight. Blocks do not overlap. */
  getHeartRate(date: LocalDate): HeartRateBlock | undefined;
}
