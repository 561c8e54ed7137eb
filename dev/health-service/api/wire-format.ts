import { MINUTE_MS, toLocalDate, type Instant, type LocalDate } from '@/domain/dates';

// Protobuf's JSON mapping. JSON.stringify drops every field that is undefined.

export function omitDefault<Value extends number | boolean>(value: Value): Value | undefined {
  return value || undefined;
}

export function omitEmpty<Item>(items: Item[] | undefined): Item[] | undefined {
  return items?.length ? items : undefined;
}

export function formatInt64(value: number | null | undefined): string | undefined {
  return value?.toFixed(0);
}

export function formatDuration(minutes: number): string {
  return `${Math.round(minutes * 60)}s`;
}

export function formatInstant(instant: Instant): string {
  return new Date(instant).toISOString().replace('.000Z', 'Z');
}

export function formatDate(date: LocalDate) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** Returns the wall-clock time as if it were a UTC instant, so that civil times can be compared. */
export function toCivilTime(instant: Instant, offsetMin: number): number {
  return instant + offsetMin * MINUTE_MS;
}

export function formatCivilTime(instant: Instant, offsetMin: number) {
  const clock = new Date(toCivilTime(instant, offsetMin));
  return {
    date: formatDate(toLocalDate(instant, offsetMin)),
    time: {
      hours: omitDefault(clock.getUTCHours()),
      minutes: omitDefault(clock.getUTCMinutes()),
      seconds: omitDefault(clock.getUTCSeconds()),
    },
  };
}

export function formatSampleTime(instant: Instant, offsetMin: number) {
  return {
    physicalTime: formatInstant(instant),
    utcOffset: formatDuration(offsetMin),
    civilTime: formatCivilTime(instant, offsetMin),
  };
}

export function formatInterval(
  start: Instant,
  end: Instant,
  startOffsetMin: number,
  endOffsetMin = startOffsetMin,
) {
  return {
    startTime: formatInstant(start),
    startUtcOffset: formatDuration(startOffsetMin),
    endTime: formatInstant(end),
    endUtcOffset: formatDuration(endOffsetMin),
  };
}
