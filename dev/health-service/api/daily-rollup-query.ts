import * as z from 'zod';
import { addDays, DAY_MS, getDaysBetween, listDates } from '@/domain/dates';
import { getTotalsAt } from '@dev/sample/uploads';
import type { AccountSnapshot } from '../accounts/account.types';
import type { HttpRequest } from '../http';
import { getResponseKey, SERVICE_DATA_TYPES, type ServiceDataType } from './data-types';
import { createArgumentError, createUnimplementedError } from './errors';
import { parsePageToken, type PageQuery } from './paging';
import { parseRequestBody, validateSourceFamily } from './parameters';
import { rollupBodySchema, validateRollupLimits } from './rollup-limits';
import { formatDate } from './wire-format';

const civilMidnightSchema = z
  .strictObject({
    date: z.strictObject({ year: z.int(), month: z.int(), day: z.int() }),
    time: z
      .partialRecord(z.enum(['hours', 'minutes', 'seconds', 'nanos']), z.literal(0))
      .optional(),
  })
  .transform(({ date }) =>
    [date.year, date.month, date.day].map((part) => String(part).padStart(2, '0')).join('-'),
  )
  .pipe(z.iso.date());

const bodySchema = rollupBodySchema.extend({
  range: z.strictObject({ start: civilMidnightSchema, end: civilMidnightSchema }),
  windowSizeDays: z.int().positive(),
});

export function parseDailyRollupQuery(
  account: AccountSnapshot,
  dataType: ServiceDataType,
  request: HttpRequest,
): PageQuery {
  const { pageToken, ...body } = parseRequestBody(request, bodySchema);
  const { range, windowSizeDays, pageSize } = body;
  const dayCount = getDaysBetween(range.start, range.end);
  validateSourceFamily(body.dataSourceFamily);
  validateRollupLimits(dataType, dayCount * DAY_MS, windowSizeDays * pageSize * DAY_MS);
  if (pageSize > 0 && pageSize * windowSizeDays < dayCount) {
    throw createArgumentError('page_size', `page_size must cover the ${dayCount} days requested.`);
  }
  const paging = parsePageToken(pageToken, [dataType, body]);
  const { formatTotal } = SERVICE_DATA_TYPES[dataType];
  if (!formatTotal) throw createUnimplementedError(`dailyRollUp for ${dataType}`);
  if (windowSizeDays !== 1) throw createUnimplementedError('a windowSizeDays other than 1');

  return {
    ...paging,
    arrayKey: 'rollupDataPoints',
    readPage() {
      const dates = listDates({ from: range.start, to: addDays(range.end, -1) }).reverse();
      const points = dates.flatMap((date) => {
        const day = account.history?.getDay(date);
        const value = day && formatTotal(getTotalsAt(day, account.uploadTime));
        if (!value) return [];
        return {
          civilStartTime: { date: formatDate(date), time: {} },
          civilEndTime: { date: formatDate(addDays(date, 1)), time: {} },
          [getResponseKey(dataType)]: value,
        };
      });
      return { points };
    },
  };
}
