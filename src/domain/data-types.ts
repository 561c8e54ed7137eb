import type { DateRange } from './dates';
import type { DailyField, DailyReading, HeartRateDay, SleepSession, Workout } from './records';

export const SCOPES = ['sleep', 'activity', 'measurements', 'devices'] as const;

/** A read permission that the user can grant or withhold at sign-in. */
export type Scope = (typeof SCOPES)[number];

/** The record that a read of each data type returns. */
export type RecordByType = { [Field in DailyField]: DailyReading<Field> } & {
  sleep: SleepSession;
  workouts: Workout;
  heartRate: HeartRateDay;
};

export type DataType = keyof RecordByType;

export const SCOPE_BY_TYPE: Record<DataType, Scope> = {
  sleep: 'sleep',
  hrvMs: 'measurements',
  restingHr: 'measurements',
  heartRate: 'measurements',
  vo2max: 'activity',
  steps: 'activity',
  zoneMin: 'activity',
  activeMin: 'activity',
  workouts: 'activity',
  weightKg: 'measurements',
};

export const DATA_TYPES = Object.keys(SCOPE_BY_TYPE) as DataType[];

export function listTypesInScopes(scopes: readonly Scope[]): DataType[] {
  return DATA_TYPES.filter((type) => scopes.includes(SCOPE_BY_TYPE[type]));
}

/** One data type over one range: UTC dates for `heartRate`, local dates for every other type. */
export interface ReadRequest<Type extends DataType = DataType> {
  type: Type;
  range: DateRange;
}

/** Every page of a read. A union discriminated by `type`. */
export type ReadResult<Type extends DataType = DataType> = {
  [Member in Type]: ReadRequest<Member> & {
    /** Unique by id or date, and all inside `range`. */
    records: RecordByType[Member][];
    /** Records that failed validation. A result with any must not delete stored records. */
    rejectedCount: number;
  };
}[Type];
