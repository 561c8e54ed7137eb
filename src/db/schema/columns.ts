import { customType, integer, text } from 'drizzle-orm/sqlite-core';
import type { SleepLevel, SleepSegment } from '@/domain/records';

export const defineFlag = () => integer({ mode: 'boolean' }).notNull();

export const defineJson = <Value>() => text({ mode: 'json' }).$type<Value>();

/** Drizzle's own blob column needs `Buffer`, which Hermes lacks. */
export const defineBytes = customType<{ data: Uint8Array; driverData: Uint8Array | ArrayBuffer }>({
  dataType: () => 'blob',
  fromDriver: (bytes) => new Uint8Array(bytes),
});

type SegmentTuple = [start: number, level: SleepLevel, seconds: number];

/** JSON tuples take half the space of objects. */
export const defineSegments = customType<{ data: SleepSegment[]; driverData: string }>({
  dataType: () => 'text',
  toDriver: (segments) =>
    JSON.stringify(segments.map(({ start, level, seconds }) => [start, level, seconds])),
  fromDriver: (json) =>
    (JSON.parse(json) as SegmentTuple[]).map(([start, level, seconds]) => ({
      start,
      level,
      seconds,
    })),
});
