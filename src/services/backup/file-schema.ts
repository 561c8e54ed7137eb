import * as z from 'zod/mini';
import { DATA_TYPES } from '@/domain/data-types';
import { MINUTE_MS, MINUTES_PER_DAY, toLocalDate, type Instant } from '@/domain/dates';
import { entryFieldsSchema } from '@/domain/journal/entry-schema';
import { hasValidTarget, planFieldsShape } from '@/domain/plans/plan-schema';
import { SEXES, SLEEP_LEVELS } from '@/domain/records';
import { preferencesSchema } from '@/domain/settings';
import { storedTextSchema } from '@/domain/text';

export const FORMAT_NAME = 'dawnline-export';

/** Increment when an older app could misread the file. Added fields do not need it. */
export const FORMAT_VERSION = 1;

// The limits reject corrupt values. They are wider than what a sync stores, so that every export restores.
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const MAX_MINUTES = 7 * MINUTES_PER_DAY;
const MAX_OFFSET_MIN = 18 * 60;
const HEART_RATE_BASE64_LENGTH = (MINUTES_PER_DAY / 3) * 4;

const createRangeSchema = (min: number, max: number) => z.number().check(z.gte(min), z.lte(max));
const createReadingSchema = (min: number, max: number) => z.nullable(createRangeSchema(min, max));

const hasPlausibleYear = z.refine<string>(
  (text) => text >= `${MIN_YEAR}` && text < `${MAX_YEAR + 1}`,
);
const hasPlausibleLength = z.refine<{ startUtc: Instant; endUtc: Instant }>(
  ({ startUtc, endUtc }) => endUtc >= startUtc && endUtc - startUtc <= MAX_MINUTES * MINUTE_MS,
);

const idSchema = storedTextSchema.check(z.minLength(1), z.maxLength(1000));
const dateSchema = z.iso.date().check(hasPlausibleYear);
const instantSchema = z.pipe(
  z.iso.datetime({ offset: true }).check(hasPlausibleYear),
  z.transform<string, Instant>(Date.parse),
);
const offsetSchema = createRangeSchema(-MAX_OFFSET_MIN, MAX_OFFSET_MIN);
const minutesSchema = createRangeSchema(0, MAX_MINUTES);
const bpmSchema = createReadingSchema(1, 255);
const zonesSchema = z.nullable(
  z.object({ fatBurn: minutesSchema, cardio: minutesSchema, peak: minutesSchema }),
);

const sessionShape = {
  id: idSchema,
  localDate: dateSchema,
  startUtc: instantSchema,
  endUtc: instantSchema,
  updatedAt: instantSchema,
};

const stageSchema = z.object({
  start: instantSchema,
  level: z.enum(SLEEP_LEVELS),
  seconds: createRangeSchema(0, MAX_MINUTES * 60),
});

export const sleepSessionSchema = z.pipe(
  z
    .object({
      ...sessionShape,
      startOffsetMin: offsetSchema,
      tzOffsetMin: offsetSchema,
      durationMin: z.nullable(minutesSchema),
      deepMin: z.nullable(minutesSchema),
      lightMin: z.nullable(minutesSchema),
      remMin: z.nullable(minutesSchema),
      wakeMin: z.nullable(minutesSchema),
      isMain: z.boolean(),
      isNap: z.boolean(),
      isProcessed: z.boolean(),
      stages: z.array(stageSchema),
    })
    .check(hasPlausibleLength),
  z.transform(({ tzOffsetMin, ...session }) => ({
    ...session,
    endOffsetMin: tzOffsetMin,
    localDate: toLocalDate(session.endUtc, tzOffsetMin),
  })),
);

export const workoutSchema = z.pipe(
  z
    .object({
      ...sessionShape,
      type: storedTextSchema,
      name: z.nullable(storedTextSchema),
      offsetMin: offsetSchema,
      durationMin: minutesSchema,
      avgHr: bpmSchema,
      calories: createReadingSchema(0, 100_000),
      zoneMin: zonesSchema,
    })
    .check(hasPlausibleLength),
  z.transform((workout) => ({
    ...workout,
    localDate: toLocalDate(workout.startUtc, workout.offsetMin),
  })),
);

export const dailyMetricsSchema = z.object({
  localDate: dateSchema,
  steps: createReadingSchema(0, 1_000_000),
  activeMin: z.nullable(minutesSchema),
  zoneMin: zonesSchema,
  restingHr: bpmSchema,
  hrvMs: createReadingSchema(1, 1000),
  weightKg: createReadingSchema(1, 1000),
  vo2max: createReadingSchema(1, 150),
  nightComplete: z.boolean(),
  updatedAt: instantSchema,
});

function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

export const heartRateDaySchema = z.object({
  utcDate: dateSchema,
  bpm: z.pipe(
    z.string().check(z.length(HEART_RATE_BASE64_LENGTH), z.regex(/^[A-Za-z0-9+/]*$/)),
    z.transform(decodeBase64),
  ),
});

const userRecordShape = { id: idSchema, createdAt: instantSchema, updatedAt: instantSchema };

export const journalEntrySchema = z.object({
  ...userRecordShape,
  ...entryFieldsSchema.shape,
  localDate: dateSchema,
});

export const planSchema = z
  .object({ ...userRecordShape, ...planFieldsShape })
  .check(z.refine(hasValidTarget));

/** What every version of the format starts with. */
export const signatureSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().check(z.positive()),
});

/** Its elements are validated in batches, with the record schemas above. */
const recordListSchema = z.custom<unknown[]>(Array.isArray);

export const envelopeSchema = z.object({
  exportedAt: instantSchema,
  profile: z.object({
    birthYear: z.nullable(z.int().check(z.gte(MIN_YEAR), z.lte(MAX_YEAR))),
    sex: z.nullable(z.enum(SEXES)),
    accountHash: z.nullable(z.hash('sha256')),
  }),
  preferences: preferencesSchema,
  coverage: z.nullable(
    z.object({
      historyStartDate: dateSchema,
      backfilledTypes: z.array(z.enum(DATA_TYPES)),
      hasWholeHistory: z.boolean(),
      lastReadDate: dateSchema,
      lastSeenUploadAt: z.nullable(instantSchema),
    }),
  ),
  sleepSessions: recordListSchema,
  dailyMetrics: recordListSchema,
  workouts: recordListSchema,
  heartRateDays: recordListSchema,
  journalEntries: recordListSchema,
  plans: recordListSchema,
});
