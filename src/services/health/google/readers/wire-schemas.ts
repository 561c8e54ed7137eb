import * as z from 'zod/mini';
import { MINUTES_PER_DAY, type Instant } from '@/domain/dates';

/** A local date lasts longer than 24 hours on a journey west. */
export const MAX_DAY_MINUTES = 2 * MINUTES_PER_DAY;

export const MIN_BPM = 20;
export const MAX_BPM = 255;

const MAX_OFFSET_SECONDS = 18 * 3600;

function createNumericStringSchema(pattern: RegExp) {
  return z.pipe(z.string().check(z.regex(pattern)), z.transform<string, number>(Number.parseFloat));
}

/** A number from `min` to `max`. The JSON form of an int64 is a decimal string. */
export function createNumberSchema(min: number, max: number) {
  return z.pipe(
    z.union([z.number(), createNumericStringSchema(/^-?\d+(\.\d+)?$/)]),
    z.number().check(z.gte(min), z.lte(max)),
  );
}

/** A sensor reading from `min` to `max`. The band reports a failed one as 0, which becomes null. */
export function createReadingSchema(min: number, max: number) {
  return z.pipe(
    createNumberSchema(0, max).check(z.refine((value) => value === 0 || value >= min)),
    z.transform((value) => (value === 0 ? null : value)),
  );
}

function createMinutesSchema(minSeconds: number, maxSeconds: number) {
  return z.pipe(
    createNumericStringSchema(/^-?\d+(\.\d+)?s$/).check(z.gte(minSeconds), z.lte(maxSeconds)),
    z.transform((seconds) => seconds / 60),
  );
}

/** Converts a duration such as `"1025s"` to unrounded minutes. */
export function createDurationSchema(maxMinutes: number) {
  return createMinutesSchema(0, maxMinutes * 60);
}

/** Converts a UTC offset such as `"-14400s"` to whole minutes. */
export const offsetSchema = z.pipe(
  createMinutesSchema(-MAX_OFFSET_SECONDS, MAX_OFFSET_SECONDS),
  z.transform<number, number>(Math.round),
);

/** Converts an RFC 3339 timestamp to an `Instant`. */
export const instantSchema = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform<string, number>(Date.parse),
);

/** A faster `instantSchema` for long arrays. Returns NaN unless `value` is a UTC timestamp. */
export function parseUtcTimestamp(value: unknown): Instant {
  return typeof value === 'string' && value.endsWith('Z') ? Date.parse(value) : NaN;
}

const padDatePart = (part: number) => String(part).padStart(2, '0');

/** Converts `{ year, month, day }` to a `LocalDate`. */
export const dateSchema = z.pipe(
  z.pipe(
    z.object({ year: z.number(), month: z.number(), day: z.number() }),
    z.transform(({ year, month, day }) => [year, month, day].map(padDatePart).join('-')),
  ),
  z.iso.date(),
);

/** Keeps the last segment of a resource name. The rest holds the user id, which is never stored. */
export const resourceIdSchema = z.pipe(
  z.string(),
  z.transform((name) => name.slice(name.lastIndexOf('/') + 1)),
);
