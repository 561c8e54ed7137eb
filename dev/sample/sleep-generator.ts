import { HOUR_MS, MINUTE_MS, toLocalDate, type Instant } from '@/domain/dates';
import type { SleepLevel, SleepSegment, SleepSession } from '@/domain/records';
import { clamp } from '@/domain/statistics';
import { createRecordId, getInstantAtHour, sumLevelMinutes } from './band-records';
import type { DayScenario } from './day-scenario';
import type { Random } from './random';

/** Bounds the time in bed when the offset changes by hours overnight. */
const IN_BED_MS = { min: 5 * HOUR_MS, max: 9.5 * HOUR_MS };

/** The UTC offsets at bedtime and at waking. */
export interface NightOffsets {
  startOffsetMin: number;
  endOffsetMin: number;
}

interface SessionOutline extends NightOffsets {
  startUtc: Instant;
  endUtc: Instant;
  role: 'main' | 'secondary' | 'nap';
  hasStages: boolean;
  isDisturbed: boolean;
}

type Phase = [level: SleepLevel, minutes: number];

/** Deep sleep shrinks and REM grows from one cycle to the next. */
function generateStagedCycle(cycleIndex: number, isDisturbed: boolean, random: Random): Phase[] {
  const stageScale = isDisturbed ? 0.68 : 1;
  const awakeningMin = isDisturbed ? random.drawNumber(5, 16) : random.drawNumber(1, 8);
  return [
    ['light', random.drawNumber(20, 32) + 4 * cycleIndex],
    ['deep', Math.max(0, 38 - 12 * cycleIndex) * random.drawNormal(stageScale, 0.2)],
    ['light', random.drawNumber(14, 30)],
    ['rem', (12 + 7 * cycleIndex) * random.drawNormal(stageScale, 0.2)],
    ['wake', awakeningMin],
  ];
}

function generateClassicCycle(random: Random): Phase[] {
  return [
    ['asleep', random.drawNumber(40, 110)],
    ['restless', random.drawNumber(2, 8)],
  ];
}

function generateSegments(outline: SessionOutline, random: Random): SleepSegment[] {
  const { startUtc, endUtc, role, hasStages, isDisturbed } = outline;
  const segments: SleepSegment[] = [];
  let start = startUtc;
  function appendSegment(level: SleepLevel, end: Instant): void {
    if (end <= start) return;
    segments.push({ start, level, seconds: (end - start) / 1000 });
    start = end;
  }

  const finalAwakening = endUtc - random.drawInteger(1, 5) * MINUTE_MS;
  appendSegment('wake', startUtc + random.drawInteger(4, role === 'nap' ? 6 : 14) * MINUTE_MS);
  for (let cycleIndex = 0; start < finalAwakening; cycleIndex++) {
    const phases = hasStages
      ? generateStagedCycle(cycleIndex, isDisturbed, random)
      : generateClassicCycle(random);
    for (const [level, minutes] of phases) {
      appendSegment(level, Math.min(finalAwakening, start + Math.round(minutes) * MINUTE_MS));
    }
  }
  appendSegment('wake', endUtc);
  return segments;
}

function generateSession(outline: SessionOutline, random: Random): SleepSession {
  const { startUtc, endUtc, startOffsetMin, endOffsetMin, role, hasStages } = outline;
  const stages = generateSegments(outline, random);
  const getStageMin = (level: SleepLevel) => (hasStages ? sumLevelMinutes(stages, level) : null);
  const wakeMin = sumLevelMinutes(stages, 'wake') + sumLevelMinutes(stages, 'restless');
  return {
    id: createRecordId(startUtc),
    localDate: toLocalDate(endUtc, endOffsetMin),
    startUtc,
    endUtc,
    startOffsetMin,
    endOffsetMin,
    durationMin: (endUtc - startUtc) / MINUTE_MS - wakeMin,
    deepMin: getStageMin('deep'),
    lightMin: getStageMin('light'),
    remMin: getStageMin('rem'),
    wakeMin,
    isMain: role === 'main',
    isNap: role === 'nap',
    isProcessed: true,
    stages,
  };
}

/** Splits `night` after about 3 hours. The second, longer session is the main one. */
function splitNight(night: SessionOutline, random: Random): SessionOutline[] {
  const gapStart = night.startUtc + random.drawInteger(150, 180) * MINUTE_MS;
  const gapEnd = gapStart + random.drawInteger(25, 55) * MINUTE_MS;
  return [
    { ...night, endUtc: gapStart, endOffsetMin: night.startOffsetMin, role: 'secondary' },
    { ...night, startUtc: gapEnd },
  ];
}

function outlineNight(
  scenario: DayScenario,
  offsets: NightOffsets,
  random: Random,
): SessionOutline[] {
  const { date, nightKind, bedtimeHour, wakeHour } = scenario;
  if (nightKind === 'unrecorded') return [];
  const startUtc = getInstantAtHour({ date, offsetMin: offsets.startOffsetMin }, bedtimeHour);
  const wakeTime = getInstantAtHour({ date, offsetMin: offsets.endOffsetMin }, wakeHour);
  const night: SessionOutline = {
    ...offsets,
    startUtc,
    endUtc: clamp(wakeTime, startUtc + IN_BED_MS.min, startUtc + IN_BED_MS.max),
    role: 'main',
    hasStages: nightKind !== 'classic',
    isDisturbed: scenario.isAfterAlcohol || scenario.isBadNight,
  };
  return nightKind === 'split' ? splitNight(night, random) : [night];
}

function outlineNap({ date }: DayScenario, offsetMin: number, random: Random): SessionOutline {
  const startUtc = getInstantAtHour({ date, offsetMin }, random.drawNumber(14.3, 15.5));
  return {
    startUtc,
    endUtc: startUtc + random.drawInteger(25, 55) * MINUTE_MS,
    startOffsetMin: offsetMin,
    endOffsetMin: offsetMin,
    role: 'nap',
    hasStages: false,
    isDisturbed: false,
  };
}

/** Generates the sessions that end on the scenario's date, oldest first. */
export function generateSleep(
  scenario: DayScenario,
  offsets: NightOffsets,
  random: Random,
): SleepSession[] {
  const outlines = outlineNight(scenario, offsets, random);
  if (scenario.hasNap) outlines.push(outlineNap(scenario, offsets.endOffsetMin, random));
  return outlines.map((outline) => generateSession(outline, random));
}
