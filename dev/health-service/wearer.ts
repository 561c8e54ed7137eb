import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import * as z from 'zod';
import { addDays, DAY_MS, getDaysBetween, type Instant, type LocalDate } from '@/domain/dates';
import { SLEEP_LEVELS } from '@/domain/records';

const MAX_REPORTED_ISSUES = 5;

const instant = z.iso.datetime({ offset: true });
const offsetMin = z.int().min(-1080).max(1080);
const amount = z.number().nonnegative();
const zoneMin = z.object({ fatBurn: amount, cardio: amount, peak: amount });

const sleepSchema = z.object({
  id: z.string().min(1),
  start: instant,
  end: instant,
  startOffsetMin: offsetMin,
  endOffsetMin: offsetMin,
  main: z.boolean().optional(),
  type: z.enum(['stages', 'classic']).optional(),
  minutesAsleep: amount,
  minutesAwake: amount.optional(),
  stageMinutes: z.object({ deep: amount, light: amount, rem: amount, wake: amount }).optional(),
  stages: z
    .array(z.object({ start: instant, level: z.enum(SLEEP_LEVELS), seconds: amount }))
    .optional(),
  shortWakes: z.array(z.object({ start: instant, seconds: amount })).optional(),
});

const daySchema = z.object({
  date: z.iso.date(),
  offsetMin: offsetMin.optional(),
  steps: amount.optional(),
  activeMin: z.object({ light: amount, moderate: amount, vigorous: amount }).optional(),
  zoneMin: zoneMin.optional(),
  restingHr: amount.optional(),
  hrvMs: amount.optional(),
  weightKg: amount.optional(),
  vo2max: amount.optional(),
  spo2: amount.optional(),
  respiratoryRate: amount.optional(),
  skinTempC: z.number().optional(),
  selfReport: z.record(z.string(), z.unknown()).optional(),
});

const workoutSchema = z.object({
  id: z.string().min(1),
  type: z.string(),
  start: instant,
  offsetMin,
  durationMin: amount,
  avgHr: amount.optional(),
  calories: amount.optional(),
  zoneMin: zoneMin.optional(),
});

const isTimeZone = (timeZone: string) => !isNaN(fromZonedTime('2000-01-01', timeZone).getTime());

const wearerSchema = z
  .object({
    id: z.string().min(1),
    timeZone: z.string().min(1).refine(isTimeZone, 'Expected an IANA time zone'),
    from: z.iso.date(),
    to: z.iso.date(),
    sleep: z.array(sleepSchema).optional(),
    days: z.array(daySchema).optional(),
    heartRate: z
      .array(z.object({ start: instant, bpm: z.array(amount.max(255).nullable()) }))
      .optional(),
    workouts: z.array(workoutSchema).optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Expected `from` or a later date' });

/** One person's history, in the format of a wearer file. */
export type Wearer = z.infer<typeof wearerSchema>;
export type WearerSleep = z.infer<typeof sleepSchema>;
export type WearerWorkout = z.infer<typeof workoutSchema>;

function readJsonFile(path: string): unknown {
  try {
    const bytes = readFileSync(path);
    return JSON.parse(new TextDecoder().decode(path.endsWith('.gz') ? gunzipSync(bytes) : bytes));
  } catch (cause) {
    throw new Error(`Cannot read wearer file ${path}: ${(cause as Error).message}`, { cause });
  }
}

/** Reads and validates a `.json` or `.json.gz` wearer file. */
export function loadWearerFile(path: string): Wearer {
  const result = wearerSchema.safeParse(readJsonFile(path));
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  throw new Error(`Invalid wearer file ${path}:\n${z.prettifyError({ issues })}`);
}

/** Returns 23:59 on the wearer's last date, from when the stand-in serves the whole file. */
export function getWearerEndTime(wearer: Wearer): Instant {
  return fromZonedTime(`${wearer.to}T23:59:00`, wearer.timeZone).getTime();
}

/** Moves every record by whole days, so that `to` is `lastDate`. Offsets and clock times stay. */
export function shiftWearer(wearer: Wearer, lastDate: LocalDate): Wearer {
  const dayCount = getDaysBetween(wearer.to, lastDate);
  const shiftTime = (time: string) => new Date(Date.parse(time) + dayCount * DAY_MS).toISOString();
  const shiftStart = <Item extends { start: string }>(item: Item) => ({
    ...item,
    start: shiftTime(item.start),
  });
  return {
    ...wearer,
    from: addDays(wearer.from, dayCount),
    to: lastDate,
    sleep: wearer.sleep?.map((session) => ({
      ...shiftStart(session),
      end: shiftTime(session.end),
      stages: session.stages?.map(shiftStart),
      shortWakes: session.shortWakes?.map(shiftStart),
    })),
    days: wearer.days?.map((day) => ({ ...day, date: addDays(day.date, dayCount) })),
    heartRate: wearer.heartRate?.map(shiftStart),
    workouts: wearer.workouts?.map(shiftStart),
  };
}
