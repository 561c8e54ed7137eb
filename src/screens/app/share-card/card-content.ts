import type { LocalDate } from '@/domain/dates';
import { formatFullDate } from '@/lib/format-date';
import { formatSpokenReading, type PresentReading } from '@/lib/metrics/metric-reading';

const MAX_COLUMN_COUNT = 3;

/** Everything that a card can show. It has no field for the user's identity or notes. */
export interface CardContent {
  date: LocalDate;
  isSample: boolean;
  lead: PresentReading;
  rows: PresentReading[][];
}

export function isScore({ metric }: PresentReading): boolean {
  return metric.upperLimit !== undefined;
}

/** Splits `readings` into rows whose lengths differ by at most one, shortest first. */
function splitIntoRows(readings: PresentReading[]): PresentReading[][] {
  const rowCount = Math.ceil(readings.length / MAX_COLUMN_COUNT);
  const getStartIndex = (rowIndex: number) => Math.floor((rowIndex * readings.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    readings.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)),
  );
}

/** Leads with the first score, or with the first reading if none is a score. Null without readings. */
export function arrangeReadings(
  readings: PresentReading[],
): Pick<CardContent, 'lead' | 'rows'> | null {
  const lead = readings.find(isScore) ?? readings[0];
  if (!lead) return null;
  return { lead, rows: splitIntoRows(readings.filter((reading) => reading !== lead)) };
}

export function hasPartialTotals({ lead, rows }: CardContent): boolean {
  return [lead, ...rows.flat()].some((reading) => reading.isPartial);
}

export function formatSpokenCard({ date, isSample, lead, rows }: CardContent): string {
  const readings = [lead, ...rows.flat()].map((reading) =>
    formatSpokenReading({ ...reading, delta: null }),
  );
  return `Card for ${formatFullDate(date)}${isSample ? ', sample data' : ''}. ${readings.join(' ')}`;
}
