import { MINUTE_MS } from '@/domain/dates';
import type { SleepLevel, SleepSegment } from '@/domain/records';
import type { BandSleep } from '@dev/sample/band-history.types';
import { sumLevelMinutes } from '@dev/sample/band-records';
import { formatInstant, formatInt64, formatInterval, omitDefault, omitEmpty } from './wire-format';

const STAGE_TYPES: Record<SleepLevel, string> = {
  wake: 'AWAKE',
  light: 'LIGHT',
  deep: 'DEEP',
  rem: 'REM',
  asleep: 'ASLEEP',
  restless: 'RESTLESS',
};

/** The service repeats a row in the summary of a classic session. */
const CLASSIC_SUMMARY_LEVELS: SleepLevel[] = ['wake', 'restless', 'asleep', 'asleep'];

function formatStagesSummary(session: BandSleep) {
  const listSegments = (level: SleepLevel) =>
    session.stages.filter((segment) => segment.level === level);
  const formatRow = (level: SleepLevel, minutes: number | null) => ({
    type: STAGE_TYPES[level],
    minutes: formatInt64(minutes),
    count: formatInt64(omitDefault(listSegments(level).length)),
  });
  if (session.deepMin === null) {
    return CLASSIC_SUMMARY_LEVELS.filter((level) => listSegments(level).length > 0).map((level) =>
      formatRow(level, sumLevelMinutes(session.stages, level)),
    );
  }
  return [
    formatRow('wake', session.wakeMin),
    formatRow('light', session.lightMin),
    formatRow('deep', session.deepMin),
    formatRow('rem', session.remMin),
  ];
}

export function formatSleep(session: BandSleep) {
  const { startUtc, endUtc, startOffsetMin, endOffsetMin } = session;
  const times = {
    interval: formatInterval(startUtc, endUtc, startOffsetMin, endOffsetMin),
    createTime: formatInstant(startUtc),
    updateTime: formatInstant(endUtc),
  };
  if (!session.isProcessed) return { ...times, metadata: {} };

  const hasStages = session.deepMin !== null;
  const formatSegment = ({ start, seconds, level }: SleepSegment) => ({
    ...formatInterval(start, start + seconds * 1000, startOffsetMin),
    type: STAGE_TYPES[level],
  });
  return {
    ...times,
    type: hasStages ? 'STAGES' : 'CLASSIC',
    stages: omitEmpty(session.stages.map(formatSegment)),
    shortAwakenings: omitEmpty(
      session.shortWakes?.map((wake) => formatSegment({ ...wake, level: 'wake' })),
    ),
    metadata: {
      stagesStatus: hasStages ? 'SUCCEEDED' : 'REJECTED_COVERAGE',
      processed: true,
      mainSleep: omitDefault(session.isMain),
      nap: omitDefault(session.isNap),
    },
    summary: {
      minutesInSleepPeriod: formatInt64(Math.floor((endUtc - startUtc) / MINUTE_MS)),
      minutesAfterWakeUp: '0',
      minutesToFallAsleep: '0',
      minutesAsleep: formatInt64(session.durationMin),
      minutesAwake: formatInt64(session.wakeMin),
      stagesSummary: omitEmpty(formatStagesSummary(session)),
    },
  };
}
