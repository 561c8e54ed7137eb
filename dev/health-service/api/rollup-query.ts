import * as z from 'zod';
import { MINUTE_MS } from '@/domain/dates';
import { computeMean } from '@/domain/statistics';
import { readUploadedHeartRate } from '@dev/sample/uploads';
import type { AccountSnapshot } from '../accounts/account.types';
import type { HttpRequest } from '../http';
import type { ServiceDataType } from './data-types';
import { createUnimplementedError } from './errors';
import { parsePageToken, resolvePageSize, type Page, type PageQuery } from './paging';
import { parseRequestBody, validateSourceFamily } from './parameters';
import { rollupBodySchema, validateRollupLimits } from './rollup-limits';
import { formatInstant } from './wire-format';

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const durationMsSchema = z
  .string()
  .regex(/^\d+(\.\d+)?s$/)
  .transform((text) => parseFloat(text) * 1000)
  .pipe(z.number().positive());

const bodySchema = rollupBodySchema.extend({
  range: z.strictObject({ startTime: instantSchema, endTime: instantSchema }),
  windowSize: durationMsSchema,
});

function summarizeHeartRate(bpm: number[]) {
  const readings = bpm.filter((reading) => reading > 0);
  if (readings.length === 0) return null;
  return {
    beatsPerMinuteAvg: computeMean(readings),
    beatsPerMinuteMax: Math.max(...readings),
    beatsPerMinuteMin: Math.min(...readings),
  };
}

export function parseRollupQuery(
  { history, uploadTime }: AccountSnapshot,
  dataType: ServiceDataType,
  request: HttpRequest,
): PageQuery {
  const { pageToken, ...body } = parseRequestBody(request, bodySchema);
  const { range, windowSize: windowMs } = body;
  const pageSize = resolvePageSize(body.pageSize);
  const pageSpanMs = body.pageSize === 0 ? 0 : windowMs * pageSize;
  validateSourceFamily(body.dataSourceFamily);
  validateRollupLimits(dataType, range.endTime - range.startTime, pageSpanMs);
  const paging = parsePageToken<number>(pageToken, [dataType, body]);
  if (dataType !== 'heart-rate') throw createUnimplementedError(`rollUp for ${dataType}`);
  if (windowMs % MINUTE_MS !== 0) throw createUnimplementedError('windows of partial minutes');

  function readPage(): Page {
    const points: object[] = [];
    if (!history) return { points };
    const firstMinute = Math.ceil(range.startTime / MINUTE_MS) * MINUTE_MS;
    const minuteCount = Math.ceil((range.endTime - firstMinute) / MINUTE_MS);
    const bpm = [...readUploadedHeartRate(history, firstMinute, minuteCount, uploadTime)];
    const windowMin = windowMs / MINUTE_MS;
    const lastIndex = paging.cursor ?? Math.ceil(minuteCount / windowMin) - 1;

    for (let index = lastIndex; index >= 0; index--) {
      const heartRate = summarizeHeartRate(bpm.slice(index * windowMin, (index + 1) * windowMin));
      if (!heartRate) continue;
      if (points.length === pageSize) {
        return { points, nextPageToken: paging.createNextToken(index) };
      }
      // Windows count from the start of the range, even when that is not a whole minute.
      const start = range.startTime + index * windowMs;
      points.push({
        startTime: formatInstant(start),
        endTime: formatInstant(start + windowMs),
        heartRate,
      });
    }
    return { points };
  }

  return { ...paging, arrayKey: 'rollupDataPoints', readPage };
}
