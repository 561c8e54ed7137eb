import * as z from 'zod/mini';
import type { SleepSession } from '@/domain/records';
import { parseBreakdown } from './breakdown';
import { REJECTED_POINT, type PointResult } from './collect-records';
import { createNumberSchema, MAX_DAY_MINUTES } from './wire-schemas';

/** A summary can follow the wall clock, which gains an hour when daylight saving time starts. */
const SUMMARY_TOLERANCE_MINUTES = 60;

const minutesSchema = z.optional(createNumberSchema(0, MAX_DAY_MINUTES));

export const sleepSummarySchema = z.object({
  minutesInSleepPeriod: minutesSchema,
  minutesAsleep: minutesSchema,
  minutesAwake: minutesSchema,
  stagesSummary: z.optional(
    z.array(z.object({ type: z.optional(z.string()), minutes: minutesSchema })),
  ),
});

type SleepSummary = z.output<typeof sleepSummarySchema>;
type SleepMinutes = Pick<
  SleepSession,
  'durationMin' | 'deepMin' | 'lightMin' | 'remMin' | 'wakeMin'
>;

const NO_MINUTES: SleepMinutes = {
  durationMin: null,
  deepMin: null,
  lightMin: null,
  remMin: null,
  wakeMin: null,
};

/** An absent `minutesAsleep` is an omitted zero only when the whole period was awake. */
function getMinutesAsleep(summary: SleepSummary): number | undefined {
  const { minutesAsleep, minutesAwake = 0, minutesInSleepPeriod } = summary;
  return minutesAsleep ?? (minutesAwake === minutesInSleepPeriod ? 0 : undefined);
}

/** A session in progress has no `summary`. */
export function parseSleepMinutes(
  summary: SleepSummary | undefined,
  minutesInBed: number,
): PointResult<SleepMinutes> {
  if (!summary) return { record: NO_MINUTES, isRejected: false };

  const rows = summary.stagesSummary ?? [];
  const { minutes, totalMinutes, isAmbiguous } = parseBreakdown(
    rows.map((row) => [row.type, row.minutes]),
    { counted: ['DEEP', 'LIGHT', 'REM'], ignored: ['AWAKE', 'ASLEEP', 'RESTLESS'] },
  );
  const durationMin = getMinutesAsleep(summary);
  const maxMinutes = minutesInBed + SUMMARY_TOLERANCE_MINUTES;
  if (durationMin === undefined || Math.max(durationMin, totalMinutes) > maxMinutes) {
    return REJECTED_POINT;
  }

  const hasStages = totalMinutes > 0 && !isAmbiguous;
  const record = {
    durationMin,
    deepMin: hasStages ? minutes.DEEP : null,
    lightMin: hasStages ? minutes.LIGHT : null,
    remMin: hasStages ? minutes.REM : null,
    wakeMin: summary.minutesAwake ?? rows.find((row) => row.type === 'AWAKE')?.minutes ?? 0,
  };
  return { record, isRejected: isAmbiguous };
}
