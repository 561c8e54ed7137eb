import * as z from 'zod/mini';
import { toLocalDate } from '@/domain/dates';
import type { SleepLevel, SleepSegment, SleepSession } from '@/domain/records';
import { collectRecords, REJECTED_POINT, type PointResult } from './collect-records';
import type { Reader } from './reader.types';
import { buildDateFilter, buildReconcileRequest } from './requests';
import {
  createIntervalSchema,
  getIntervalMinutes,
  getIntervalOffsets,
  getSessionId,
  SESSION_PAGE_SIZE,
  sessionIdShape,
} from './sessions';
import { parseSleepMinutes, sleepSummarySchema } from './sleep-summary';
import { instantSchema, MAX_DAY_MINUTES } from './wire-schemas';

const LEVEL_BY_STAGE_TYPE = new Map<string | undefined, SleepLevel>([
  ['AWAKE', 'wake'],
  ['LIGHT', 'light'],
  ['DEEP', 'deep'],
  ['REM', 'rem'],
  ['ASLEEP', 'asleep'],
  ['RESTLESS', 'restless'],
]);

const flagSchema = z.optional(z.boolean());

const stageSchema = z.object({
  startTime: instantSchema,
  endTime: instantSchema,
  type: z.optional(z.string()),
});

const sleepSchema = z.object({
  interval: createIntervalSchema(MAX_DAY_MINUTES),
  stages: z.optional(z.array(stageSchema)),
  summary: z.optional(sleepSummarySchema),
  // Responses have `mainSleep`; an example in the service's documentation has `main`.
  metadata: z.optional(
    z.object({ mainSleep: flagSchema, main: flagSchema, nap: flagSchema, processed: flagSchema }),
  ),
});

const sleepPointSchema = z.object({ ...sessionIdShape, sleep: sleepSchema });

/** Clips the stages to the session. Omits those outside it and those of an unknown type. */
function buildSegments({ interval, stages = [] }: z.output<typeof sleepSchema>): SleepSegment[] {
  const segments: SleepSegment[] = [];
  for (const stage of stages) {
    const level = LEVEL_BY_STAGE_TYPE.get(stage.type);
    const start = Math.max(stage.startTime, interval.startTime);
    const end = Math.min(stage.endTime, interval.endTime);
    if (level && end >= start) {
      segments.push({ start, level, seconds: Math.round((end - start) / 1000) });
    }
  }
  return segments.sort((first, second) => first.start - second.start);
}

function parseSleepPoint(input: unknown, timeZone: string): PointResult<SleepSession> {
  const point = sleepPointSchema.safeParse(input).data;
  if (!point) return REJECTED_POINT;
  const { interval, summary, stages = [], metadata = {} } = point.sleep;
  const minutes = parseSleepMinutes(summary, getIntervalMinutes(interval));
  if (!minutes.record) return REJECTED_POINT;

  const { startOffsetMin, endOffsetMin } = getIntervalOffsets(interval, timeZone);
  const record: SleepSession = {
    id: getSessionId(point, interval),
    localDate: toLocalDate(interval.endTime, endOffsetMin),
    startUtc: interval.startTime,
    endUtc: interval.endTime,
    startOffsetMin,
    endOffsetMin,
    ...minutes.record,
    isMain: metadata.mainSleep ?? metadata.main ?? false,
    isNap: metadata.nap ?? false,
    isProcessed: metadata.processed ?? false,
    stages: buildSegments(point.sleep),
  };
  return { record, isRejected: minutes.isRejected || record.stages.length < stages.length };
}

export const sleepReader: Reader<SleepSession> = {
  buildRequest({ range }) {
    const filter = buildDateFilter('sleep.interval.civil_end_time', range);
    return buildReconcileRequest('sleep', filter, SESSION_PAGE_SIZE);
  },
  parsePoints(points, { range, timeZone }) {
    const results = points.map((point) => parseSleepPoint(point, timeZone));
    return collectRecords(results, range);
  },
};
