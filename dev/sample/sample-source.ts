import { DATA_TYPES, type DataType, type ReadRequest, type ReadResult } from '@/domain/data-types';
import {
  floorToMinute,
  getUtcMidnight,
  listDates,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type DateRange,
  type Instant,
} from '@/domain/dates';
import type { DailyValues, HeartRateDay } from '@/domain/records';
import { isPresent } from '@/domain/statistics';
import type { Clock } from '@/services/device/device.types';
import { createFetchDay } from '@/services/health/day-reads';
import type { HealthSource } from '@/services/health/health-source';
import { HealthSourceError } from '@/services/health/health-source-error';
import type { BandDay, BandHistory } from './band-history.types';
import { getUploadedDay, readUploadedHeartRate } from './uploads';

const UPLOAD_AGE_MS = 5 * MINUTE_MS;

/** Generation blocks the JavaScript thread, so these limits keep each read short. */
const MAX_RANGE_DAYS = Object.fromEntries(
  DATA_TYPES.map((type) => [type, type === 'heartRate' ? 14 : 90]),
) as Record<DataType, number>;

function getDailyValues({ totals, nightly, weightKg }: BandDay): Partial<DailyValues> {
  const { steps, zoneMin, activeMin } = totals;
  return {
    restingHr: nightly.restingHr,
    hrvMs: nightly.hrvMs,
    vo2max: nightly.vo2max,
    steps,
    zoneMin,
    weightKg,
    activeMin: activeMin && activeMin.moderate + activeMin.vigorous,
  };
}

function readHeartRateDays(
  history: BandHistory,
  range: DateRange,
  uploadTime: Instant,
): HeartRateDay[] {
  const utcDates = listDates(range);
  const minuteCount = utcDates.length * MINUTES_PER_DAY;
  const bpm = readUploadedHeartRate(history, getUtcMidnight(range.from), minuteCount, uploadTime);
  return utcDates
    .map((utcDate, index) => ({
      utcDate,
      bpm: bpm.slice(index * MINUTES_PER_DAY, (index + 1) * MINUTES_PER_DAY),
    }))
    .filter((day) => day.bpm.some((reading) => reading > 0));
}

function readRecords(history: BandHistory, { type, range }: ReadRequest, uploadTime: Instant) {
  if (type === 'heartRate') return readHeartRateDays(history, range, uploadTime);
  const days = listDates(range)
    .map((date) => history.getDay(date))
    .filter(isPresent)
    .map((day) => getUploadedDay(day, uploadTime));
  if (type === 'sleep')
    return days.flatMap((day) => day.sleep.filter((session) => session.isProcessed));
  if (type === 'workouts') return days.flatMap((day) => day.workouts);
  return days
    .map((day) => ({ localDate: day.date, value: getDailyValues(day)[type] }))
    .filter(({ value }) => isPresent(value));
}

/** Serves `history` as far as a band would have uploaded it by `clock`. It needs no credentials. */
export function createSampleSource(history: BandHistory, clock: Clock): HealthSource {
  const getUploadTime = () => floorToMinute(clock.now()) - UPLOAD_AGE_MS;

  const fetchRange: HealthSource['fetchRange'] = async (request, signal) => {
    if (signal.aborted)
      throw new HealthSourceError('aborted', `The read of ${request.type} was aborted.`);
    const records = readRecords(history, request, getUploadTime());
    return { ...request, records, rejectedCount: 0 } as ReadResult;
  };

  return {
    maxRangeDays: MAX_RANGE_DAYS,
    authorize: async (scopes) => ({
      tokens: { accessToken: '', refreshToken: '', expiresAt: clock.now() },
      grantedScopes: [...scopes],
      accountId: 'sample',
    }),
    refresh: async () => {},
    revoke: async () => {},
    fetchRange,
    fetchDay: createFetchDay(fetchRange),
    fetchDevice: async () => ({
      id: 'sample',
      model: 'Sample band',
      batteryPct: 62,
      lastSyncTime: getUploadTime(),
    }),
    getBulkDelayMs: () => 0,
  };
}
