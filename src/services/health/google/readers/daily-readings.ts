import * as z from 'zod/mini';
import type { LocalDate } from '@/domain/dates';
import { collectRecords, REJECTED_POINT } from './collect-records';
import type { Reader } from './reader.types';
import { buildDateFilter, buildReconcileRequest } from './requests';
import { createReadingSchema, dateSchema, MIN_BPM } from './wire-schemas';

interface Reading {
  localDate: LocalDate;
  /** Null when the band took no reading. */
  value: number | null;
}

const restingHrPointSchema = z.object({
  dailyRestingHeartRate: z.object({
    date: dateSchema,
    beatsPerMinute: createReadingSchema(MIN_BPM, 200),
  }),
});

const vo2maxPointSchema = z.object({
  dailyVo2Max: z.object({ date: dateSchema, vo2Max: createReadingSchema(5, 100) }),
});

const hrvPointSchema = z.object({
  dailyHeartRateVariability: z.looseObject({
    date: dateSchema,
    averageHeartRateVariabilityMilliseconds: z.optional(createReadingSchema(1, 500)),
  }),
});

/** A valid HRV point has the average RMSSD or at least one of these. */
const OTHER_HRV_KEYS = [
  'deepSleepRootMeanSquareOfSuccessiveDifferencesMilliseconds',
  'entropy',
  'nonRemHeartRateBeatsPerMinute',
];

function parseRestingHr(input: unknown): Reading | undefined {
  const point = restingHrPointSchema.safeParse(input).data?.dailyRestingHeartRate;
  return point && { localDate: point.date, value: point.beatsPerMinute };
}

function parseVo2max(input: unknown): Reading | undefined {
  const point = vo2maxPointSchema.safeParse(input).data?.dailyVo2Max;
  return point && { localDate: point.date, value: point.vo2Max };
}

function parseHrv(input: unknown): Reading | undefined {
  const point = hrvPointSchema.safeParse(input).data?.dailyHeartRateVariability;
  if (!point) return undefined;
  const value = point.averageHeartRateVariabilityMilliseconds;
  const isValid = value !== undefined || OTHER_HRV_KEYS.some((key) => key in point);
  return isValid ? { localDate: point.date, value: value ?? null } : undefined;
}

function createReadingReader(
  dataType: string,
  parseReading: (input: unknown) => Reading | undefined,
): Reader<{ localDate: LocalDate; value: number }> {
  const dateField = `${dataType.replaceAll('-', '_')}.date`;

  function parsePoint(input: unknown) {
    const reading = parseReading(input);
    if (!reading) return REJECTED_POINT;
    const { localDate, value } = reading;
    return { record: value === null ? null : { localDate, value }, isRejected: false };
  }

  return {
    buildRequest: ({ range }) => buildReconcileRequest(dataType, buildDateFilter(dateField, range)),
    parsePoints: (points, { range }) => collectRecords(points.map(parsePoint), range),
  };
}

export const restingHrReader = createReadingReader('daily-resting-heart-rate', parseRestingHr);
export const hrvReader = createReadingReader('daily-heart-rate-variability', parseHrv);
export const vo2maxReader = createReadingReader('daily-vo2-max', parseVo2max);
