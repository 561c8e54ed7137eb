import * as z from 'zod';
import { DAY_MS } from '@/domain/dates';
import { SERVICE_DATA_TYPES, type ServiceDataType } from './data-types';
import { createArgumentError } from './errors';

/** The body fields that `rollUp` and `dailyRollUp` share. */
export const rollupBodySchema = z.strictObject({
  pageSize: z.int().nonnegative().default(0),
  pageToken: z.string().optional(),
  dataSourceFamily: z.string().optional(),
});

/** Both the range and the span of a full page (window × page size) must fit the type's limit. */
export function validateRollupLimits(
  dataType: ServiceDataType,
  rangeMs: number,
  pageSpanMs: number,
): void {
  const { maxRollupDays } = SERVICE_DATA_TYPES[dataType];
  if (maxRollupDays === undefined) {
    throw createArgumentError('parent', `Rollups are not supported for ${dataType}.`, {
      reason: 'UNSUPPORTED_DATA_TYPE_ACTION',
    });
  }
  if (rangeMs <= 0) {
    throw createArgumentError('range', 'The start must be before the end.', {
      reason: 'INVALID_TIME_RANGE',
    });
  }
  if (Math.max(rangeMs, pageSpanMs) > maxRollupDays * DAY_MS) {
    throw createArgumentError(
      'range',
      `The range and window_size * page_size must not exceed ${maxRollupDays} days for ${dataType}.`,
      {
        reason: 'INVALID_ROLLUP_QUERY_DURATION',
        metadata: { maxDurationDays: String(maxRollupDays) },
      },
    );
  }
}
