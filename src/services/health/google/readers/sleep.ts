import * as z from 'zod/mini';
import { toLocalDate } from '@/domain/dates';
import type { SleepLevel, SleepSegment, SleepSession } from '@/domain/records';
import { REJECTED_POINT, type PointResult } from './collect-records';
import {
  createIntervalSchema,
  createSessionReader,
  getIntervalMinutes,
  getIntervalOffsets,
  getSessionId,
  sessionIdShape,
} from './sessions';
import { parseSleepMinutes, sleepSummarySchema } from './sleep-summary';
import { MAX_DAY_MINUTES, parseUtcTimestamp } from './wire-schemas';

const LEVEL_BY_STAGE_TYPE = new Map<unknown, SleepLevel>([
  ['AWAKE', 'wake'],
  ['LIGHT', 'light'],
  ['DEEP', 'deep'],
  ['REM', 'rem'],
  ['ASLEEP', 'asleep'],
  ['RESTLESS', 'restless'],
]);

const flagSchema = z.optional(z.boolean());

/** 90 nights have thousands of stages, so `buildSegments` validates them without a schema. */
type UncheckedStage = { startTime?: unknown; endTime?: unknown; type?: unknown } | null;

const sleepSchema = z.object({
  interval: createIntervalSchema(MAX_DAY_MINUTES),
  stages: z.optional(z.custom<UncheckedStage[]>(Array.isArray)),
  summary: z.optional(sleepSummarySchema),
  // Responses have `mainSleep`; an example in the service's documentation has `main`.
  metadata: z.optional(
    z.object({ mainSleep: flagSchema, main: flagSchema, nap: flagSchema, processed: flagSchema }),
  ),
});

const sleepPointSchema = z.object({ ...sessionIdShape, sleep: sleepSchema });

/** Clips the stages to the session. Omits those that are invalid, of an unknown type or outside it. */
function buildSegments({ interval, stages = [] }: z.output<typeof sleepSchema>): SleepSegment[] {
  const segments: SleepSegment[] = [];
  for (const stage of stages) {
    const level = LEVEL_BY_STAGE_TYPE.get(stage?.type);
    const start = Math.max(parseUtcTimestamp(stage?.startTime), interval.startTime);
    const end = Math.min(parseUtcTimestamp(stage?.endTime), interval.endTime);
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

export const sleepReader = createSessionReader('sleep', 'civil_end_time', parseSleepPoint);
