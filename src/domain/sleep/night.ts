import type { Instant } from '../dates';
import type { SleepSegment, SleepSession } from '../records';
import { computeSum } from '../statistics';
import { computeEfficiency, getInBedMin, hasStageMinutes } from './sessions';

export interface StageMinutes {
  deep: number;
  light: number;
  rem: number;
}

/** A main sleep and the sessions chained to it. */
export interface Night {
  /** In chronological order. */
  sessions: SleepSession[];
  segments: SleepSegment[];
  bedtime: Instant;
  bedtimeOffsetMin: number;
  onset: Instant;
  wake: Instant;
  wakeOffsetMin: number;
  asleepMin: number;
  /** Unrounded, and without the gaps between sessions. */
  inBedMin: number;
  efficiency: number;
  /** Null when no session has stage minutes. */
  stageMinutes: StageMinutes | null;
}

function sumStageMinutes(sessions: readonly SleepSession[]): StageMinutes | null {
  if (!sessions.some(hasStageMinutes)) return null;
  return {
    deep: computeSum(sessions.map((session) => session.deepMin ?? 0)),
    light: computeSum(sessions.map((session) => session.lightMin ?? 0)),
    rem: computeSum(sessions.map((session) => session.remMin ?? 0)),
  };
}

function isSleeping(segment: SleepSegment): boolean {
  return segment.level !== 'wake' && segment.level !== 'restless';
}

/** `sessions` are finished, in chronological order and not empty. */
export function summarizeNight(sessions: SleepSession[]): Night {
  const first = sessions[0];
  const last = sessions.at(-1);
  if (!first || !last) throw new RangeError('sessions must not be empty');

  const segments = sessions.flatMap((session) => session.stages);
  const asleepMin = computeSum(sessions.map((session) => session.durationMin ?? 0));
  const inBedMin = computeSum(sessions.map(getInBedMin));
  const firstSleepingSegment = first.stages.length > 0 ? segments.find(isSleeping) : undefined;
  return {
    sessions,
    segments,
    bedtime: first.startUtc,
    bedtimeOffsetMin: first.startOffsetMin,
    onset: firstSleepingSegment?.start ?? first.startUtc,
    wake: last.endUtc,
    wakeOffsetMin: last.endOffsetMin,
    asleepMin,
    inBedMin,
    efficiency: computeEfficiency(asleepMin, inBedMin),
    stageMinutes: sumStageMinutes(sessions),
  };
}
