import type { DataType, ReadRequest, ReadResult, RecordByType } from '@/domain/data-types';
import type { Clock } from '@/services/device/device.types';
import type { HealthSource } from '@/services/health/health-source';
import type { ApiClient } from '../http/api-client';
import { fetchAllItems } from '../http/paging';
import { hrvReader, restingHrReader, vo2maxReader } from './daily-readings';
import { activeMinutesReader, stepsReader, zoneMinutesReader } from './daily-totals';
import { heartRateReader } from './heart-rate';
import type { Reader } from './reader.types';
import { sleepReader } from './sleep';
import { weightReader } from './weight';
import { workoutsReader } from './workouts';

const READERS: { [Type in DataType]: Reader<RecordByType[Type]> } = {
  sleep: sleepReader,
  hrvMs: hrvReader,
  restingHr: restingHrReader,
  heartRate: heartRateReader,
  vo2max: vo2maxReader,
  steps: stepsReader,
  zoneMin: zoneMinutesReader,
  activeMin: activeMinutesReader,
  workouts: workoutsReader,
  weightKg: weightReader,
};

export const MAX_RANGE_DAYS: HealthSource['maxRangeDays'] = {
  sleep: 90,
  hrvMs: 90,
  restingHr: 90,
  // The whole days of one-minute windows that fit in a page of 10,000 points.
  heartRate: 6,
  vo2max: 90,
  steps: 90,
  zoneMin: 90,
  // The service's limit for this type.
  activeMin: 14,
  workouts: 90,
  weightKg: 90,
};

export function createFetchRange(apiClient: ApiClient, clock: Clock): HealthSource['fetchRange'] {
  return async <Type extends DataType>(
    { type, range }: ReadRequest<Type>,
    signal: AbortSignal,
  ): Promise<ReadResult<Type>> => {
    const reader = READERS[type];
    const context = { range, now: clock.now(), timeZone: clock.getTimeZone() };
    const request = reader.buildRequest(context);
    const points = request ? await fetchAllItems(apiClient, request, signal) : [];
    const { records, rejectedCount } = reader.parsePoints(points, context);
    return { type, range, records, rejectedCount };
  };
}
