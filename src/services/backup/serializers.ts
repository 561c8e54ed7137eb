import type { BoundedCoverage } from '@/domain/backup/coverage';
import type { Instant } from '@/domain/dates';
import type { HeartRateDay, JournalEntry, Plan, SleepSession, Workout } from '@/domain/records';
import { computeEfficiency, getInBedMin } from '@/domain/sleep/sessions';

interface EditTime {
  updatedAt: Instant;
}

export function serializeInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function serializeEditTime(record: EditTime) {
  return { ...record, updatedAt: serializeInstant(record.updatedAt) };
}

export function serializeSession(session: (SleepSession | Workout) & EditTime) {
  return {
    ...serializeEditTime(session),
    startUtc: serializeInstant(session.startUtc),
    endUtc: serializeInstant(session.endUtc),
  };
}

export function serializeSleepSession(session: SleepSession & EditTime) {
  const { durationMin, endOffsetMin, stages } = session;
  return {
    ...serializeSession(session),
    // JSON omits an undefined field: the file names this one `tzOffsetMin`.
    endOffsetMin: undefined,
    tzOffsetMin: endOffsetMin,
    efficiency: durationMin === null ? null : computeEfficiency(durationMin, getInBedMin(session)),
    stages: stages.map((stage) => ({ ...stage, start: serializeInstant(stage.start) })),
  };
}

export function serializeHeartRateDay({ utcDate, bpm }: HeartRateDay) {
  return { utcDate, bpm: btoa(String.fromCharCode(...bpm)) };
}

export function serializeUserRecord(record: JournalEntry | Plan) {
  return { ...serializeEditTime(record), createdAt: serializeInstant(record.createdAt) };
}

export function serializeCoverage(coverage: BoundedCoverage) {
  const uploadAt = coverage.lastSeenUploadAt;
  return { ...coverage, lastSeenUploadAt: uploadAt === null ? null : serializeInstant(uploadAt) };
}
