import type { SleepLevel } from '../records';
import { computeSum } from '../statistics';
import type { Night } from './night';
import { hasStageMinutes } from './sessions';

const STAGES = ['rem', 'light', 'deep'] as const;

export interface StageShare {
  level: SleepLevel;
  minutes: number;
  percent: number;
  /** What `percent` is a share of. `stagedSleep` is deep + light + REM, as in the sleep score. */
  basis: 'timeInBed' | 'stagedSleep';
}

/** Divides `night` into wake and the three stages or, without stages, into wake and `asleep`. */
export function listStageShares(night: Night): StageShare[] {
  const { asleepMin, inBedMin, efficiency, stageMinutes } = night;
  const wake: StageShare = {
    level: 'wake',
    minutes: Math.max(0, inBedMin - asleepMin),
    percent: 100 - efficiency,
    basis: 'timeInBed',
  };
  if (!stageMinutes) {
    return [wake, { level: 'asleep', minutes: asleepMin, percent: efficiency, basis: 'timeInBed' }];
  }

  const stagedMin = computeSum(STAGES.map((level) => stageMinutes[level]));
  const stages = STAGES.map((level): StageShare => {
    const minutes = stageMinutes[level];
    return { level, minutes, percent: (100 * minutes) / stagedMin, basis: 'stagedSleep' };
  });
  return [wake, ...stages];
}

/** The minutes asleep in the sessions of `night` that have no stages. */
export function getUnstagedMin(night: Night): number {
  const unstaged = night.sessions.filter((session) => !hasStageMinutes(session));
  return computeSum(unstaged.map((session) => session.durationMin ?? 0));
}
