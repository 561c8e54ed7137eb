import { addDays, DAY_MS, getUtcMidnight, toUtcDate, type LocalDate } from '@/domain/dates';
import type { AccountSnapshot } from '../accounts/account.types';
import { getResponseKey, SERVICE_DATA_TYPES, type ServiceDataType } from './data-types';
import { createUnimplementedError } from './errors';
import { parseFilter, type TimeFilter } from './filter';
import { parsePageToken, resolvePageSize, type PageQuery } from './paging';
import { validateQueryNames, validateSourceFamily } from './parameters';
import type { Point, PointLister } from './points';
import { BAND_MODEL } from './user-resources';
import { toCivilTime } from './wire-format';

const BAND_SOURCE = {
  recordingMethod: 'PASSIVELY_MEASURED',
  device: { displayName: BAND_MODEL },
  platform: 'FITBIT',
};
const PHONE_SOURCE = {
  recordingMethod: 'UNKNOWN',
  device: { formFactor: 'PHONE' },
  platform: 'HEALTH_KIT',
};

/** The position of a point. `index` counts from the date's oldest, so an upload does not move it. */
interface Cursor {
  date: LocalDate;
  index: number;
}

function matchesFilter(point: Point, filter: TimeFilter): boolean {
  const time = filter.isCivil ? toCivilTime(point.time, point.offsetMin) : point.time;
  return time >= filter.start && time < filter.end;
}

/** Yields the matching points lazily, newest first, so that a page reads only its own dates. */
function* iteratePoints(
  account: AccountSnapshot,
  listPoints: PointLister,
  filter: TimeFilter,
  start?: Cursor,
) {
  const { history, lastSyncTime } = account;
  if (!history) return;
  // The margins cover UTC offsets, and an unfinished session that is filed under its final date.
  const firstDate = toUtcDate(Math.max(filter.start, getUtcMidnight(history.firstDate)) - DAY_MS);
  const lastDate = start?.date ?? toUtcDate(Math.min(filter.end, lastSyncTime) + 2 * DAY_MS);
  for (let date = lastDate; date >= firstDate; date = addDays(date, -1)) {
    const day = history.getDay(date);
    if (!day) continue;
    const points = listPoints(day, account);
    const unreadPoints = date === start?.date ? points.slice(0, start.index + 1) : points;
    for (const [index, point] of [...unreadPoints.entries()].reverse()) {
      if (matchesFilter(point, filter)) yield { point, cursor: { date, index } };
    }
  }
}

export function parseListQuery(
  account: AccountSnapshot,
  dataType: ServiceDataType,
  method: 'list' | 'reconcile',
  query: URLSearchParams,
): PageQuery {
  const { filterFields, maxPageSize, listPoints } = SERVICE_DATA_TYPES[dataType];
  validateQueryNames(query, ['filter', 'pageSize', 'pageToken', 'dataSourceFamily']);
  validateSourceFamily(query.get('dataSourceFamily'));
  const filter = parseFilter(query.get('filter') ?? '', dataType, filterFields);
  const pageSize = resolvePageSize(Number(query.get('pageSize')), maxPageSize);
  const paging = parsePageToken<Cursor>(query.get('pageToken'), [
    dataType,
    method,
    filter,
    pageSize,
  ]);
  if (!listPoints) throw createUnimplementedError(`${method} for ${dataType}`);

  const responseKey = getResponseKey(dataType);
  function formatPoint({ id, isFromPhone, value }: Point): object {
    const name = id && `users/${account.id}/dataTypes/${dataType}/dataPoints/${id}`;
    return method === 'list'
      ? { name, dataSource: isFromPhone ? PHONE_SOURCE : BAND_SOURCE, [responseKey]: value }
      : { dataPointName: name, [responseKey]: value };
  }

  return {
    ...paging,
    arrayKey: 'dataPoints',
    readPage() {
      const points: object[] = [];
      for (const { point, cursor } of iteratePoints(account, listPoints, filter, paging.cursor)) {
        if (point.isFromPhone && method === 'reconcile') continue;
        if (points.length === pageSize) {
          return { points, nextPageToken: paging.createNextToken(cursor) };
        }
        points.push(formatPoint(point));
      }
      return { points };
    },
  };
}
