import * as z from 'zod/mini';
import type { LocalDate } from '@/domain/dates';
import type { ZoneMinutes } from '@/domain/records';
import { parseBreakdown } from './breakdown';
import { collectRecords, REJECTED_POINT } from './collect-records';
import type { Reader } from './reader.types';
import { buildDailyRollUpRequest } from './requests';
import {
  createDurationSchema,
  createNumberSchema,
  dateSchema,
  MAX_DAY_MINUTES,
} from './wire-schemas';

const MAX_DAILY_STEPS = 300_000;

interface Total<Value> {
  value: Value;
  /** The value may lack minutes of an unknown category. It is kept and counted as rejected. */
  isAmbiguous: boolean;
}

const rollUpPointSchema = z.looseObject({ civilStartTime: z.object({ date: dateSchema }) });

/** Unwraps `{ [key]: value }`. The service omits zeros, so `{}` gives `zeroValue`. */
function createRollUpValueSchema<Value>(
  key: string,
  schema: z.ZodMiniType<Value>,
  zeroValue: Value,
) {
  return z.union([
    z.pipe(
      z.strictObject({}),
      z.transform(() => zeroValue),
    ),
    z.pipe(
      z.object({ [key]: schema }),
      z.transform((wrapper) => wrapper[key]),
    ),
  ]);
}

const stepsSchema = createRollUpValueSchema(
  'countSum',
  z.pipe(createNumberSchema(0, MAX_DAILY_STEPS), z.int()),
  0,
);

const activityLevelsSchema = createRollUpValueSchema(
  'activeMinutesRollupByActivityLevel',
  z.array(
    z.object({
      activityLevel: z.optional(z.string()),
      activeMinutesSum: z.optional(createNumberSchema(0, MAX_DAY_MINUTES)),
    }),
  ),
  [],
);

const zonesSchema = createRollUpValueSchema(
  'timeInHeartRateZones',
  z.array(
    z.object({
      heartRateZone: z.optional(z.string()),
      duration: z.optional(createDurationSchema(MAX_DAY_MINUTES)),
    }),
  ),
  [],
);

function parseSteps(input: unknown): Total<number> | null {
  const value = stepsSchema.safeParse(input).data;
  return value === undefined ? null : { value, isAmbiguous: false };
}

function parseActiveMinutes(input: unknown): Total<number> | null {
  const rows = activityLevelsSchema.safeParse(input).data;
  if (!rows) return null;
  const { totalMinutes, isAmbiguous } = parseBreakdown(
    rows.map((row) => [row.activityLevel, row.activeMinutesSum]),
    { counted: ['MODERATE', 'VIGOROUS'], ignored: ['LIGHT'] },
  );
  return isAmbiguous && totalMinutes === 0 ? null : { value: totalMinutes, isAmbiguous };
}

function parseZoneMinutes(input: unknown): Total<ZoneMinutes> | null {
  const rows = zonesSchema.safeParse(input).data;
  if (!rows) return null;
  const { minutes, totalMinutes, isAmbiguous } = parseBreakdown(
    rows.map((row) => [row.heartRateZone, row.duration]),
    { counted: ['MODERATE', 'VIGOROUS', 'PEAK'], ignored: ['LIGHT'] },
  );
  const value = { fatBurn: minutes.MODERATE, cardio: minutes.VIGOROUS, peak: minutes.PEAK };
  return isAmbiguous && totalMinutes === 0 ? null : { value, isAmbiguous };
}

function createTotalReader<Value>(
  dataType: string,
  responseKey: string,
  parseTotal: (input: unknown) => Total<Value> | null,
): Reader<{ localDate: LocalDate; value: Value }> {
  function parsePoint(input: unknown) {
    const point = rollUpPointSchema.safeParse(input).data;
    const total = point && parseTotal(point[responseKey]);
    if (!total) return REJECTED_POINT;
    const record = { localDate: point.civilStartTime.date, value: total.value };
    return { record, isRejected: total.isAmbiguous };
  }

  return {
    buildRequest: ({ range }) => buildDailyRollUpRequest(dataType, range),
    parsePoints: (points, { range }) => collectRecords(points.map(parsePoint), range),
  };
}

export const stepsReader = createTotalReader('steps', 'steps', parseSteps);

export const activeMinutesReader = createTotalReader(
  'active-minutes',
  'activeMinutes',
  parseActiveMinutes,
);

// Not `active-zone-minutes`: that type counts each cardio and peak minute twice.
export const zoneMinutesReader = createTotalReader(
  'time-in-heart-rate-zone',
  'timeInHeartRateZone',
  parseZoneMinutes,
);
