import * as z from 'zod/mini';
import {
  addDays,
  getUtcMidnight,
  isInRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@/domain/dates';
import type { DailyReading } from '@/domain/records';
import { getDateInZone } from '@/domain/time-zones';
import type { Reader } from './reader.types';
import { buildFilter, buildReconcileRequest, formatInstant } from './requests';
import { createNumberSchema, dateSchema, instantSchema, offsetSchema } from './wire-schemas';

const sampleTimeSchema = z.object({
  physicalTime: instantSchema,
  utcOffset: z.optional(offsetSchema),
  civilTime: z.optional(z.object({ date: dateSchema })),
});

const weightPointSchema = z.object({
  weight: z.object({
    sampleTime: sampleTimeSchema,
    weightGrams: createNumberSchema(10_000, 650_000),
  }),
});

/** One more UTC day on each side covers every offset. `end` is exclusive. */
function getQueryInterval(range: DateRange) {
  return {
    start: getUtcMidnight(addDays(range.from, -1)),
    end: getUtcMidnight(addDays(range.to, 2)),
  };
}

function getSampleDate(sampleTime: z.output<typeof sampleTimeSchema>, timeZone: string): LocalDate {
  const { physicalTime, utcOffset, civilTime } = sampleTime;
  if (utcOffset !== undefined) return toLocalDate(physicalTime, utcOffset);
  return civilTime?.date ?? getDateInZone(physicalTime, timeZone);
}

/** Reads the last weigh-in of each date. */
export const weightReader: Reader<DailyReading<'weightKg'>> = {
  buildRequest({ range }) {
    // On some accounts a civil-time filter on samples matches nothing, so this filters by instant.
    const { start, end } = getQueryInterval(range);
    const field = 'weight.sample_time.physical_time';
    const filter = buildFilter(field, formatInstant(start), formatInstant(end));
    return buildReconcileRequest('weight', filter);
  },

  parsePoints(points, { range, timeZone }) {
    const { start, end } = getQueryInterval(range);
    const samples = points
      .flatMap((point) => weightPointSchema.safeParse(point).data?.weight ?? [])
      .map(({ sampleTime, weightGrams }) => ({
        time: sampleTime.physicalTime,
        localDate: getSampleDate(sampleTime, timeZone),
        weightKg: weightGrams / 1000,
      }))
      .filter(({ time }) => time >= start && time < end)
      .sort((first, second) => first.time - second.time || first.weightKg - second.weightKg);
    const lastWeightByDate = new Map(samples.map((sample) => [sample.localDate, sample.weightKg]));
    const records = [...lastWeightByDate]
      .filter(([localDate]) => isInRange(localDate, range))
      .map(([localDate, value]) => ({ localDate, value }));
    return { records, rejectedCount: points.length - samples.length };
  },
};
