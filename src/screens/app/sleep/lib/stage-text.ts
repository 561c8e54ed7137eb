import { SLEEP_LEVEL_STYLES } from '@/components/charts/sleep-level-styles';
import type { Instant } from '@/domain/dates';
import type { SleepLevel } from '@/domain/records';
import type { Night } from '@/domain/sleep/night';
import { getUnstagedMin, listStageShares, type StageShare } from '@/domain/sleep/stage-shares';
import { formatNumber } from '@/lib/format-number';
import { formatSpokenDuration, type ClockFormat } from '@/lib/format-time';
import { formatNightTime } from './night-text';

const SPOKEN_STAGES = [
  { level: 'deep', name: 'deep sleep' },
  { level: 'rem', name: 'REM sleep' },
] as const;

/** "24%" or "8% of time in bed" */
export function formatSharePercent({ percent, basis }: StageShare): string {
  return `${formatNumber(percent)}%${basis === 'timeInBed' ? ' of time in bed' : ''}`;
}

function findLongestSegment(night: Night, level: SleepLevel) {
  return night.segments
    .filter((segment) => segment.level === level)
    .sort((first, second) => second.seconds - first.seconds)[0];
}

/** The hypnogram in words: the night's times, each stage's total, and when deep and REM peaked. */
export function formatSpokenStages(night: Night, clock: ClockFormat): string {
  const formatInstant = (instant: Instant) => formatNightTime(night, instant, clock);
  const totals = listStageShares(night).map(
    (share) =>
      `${SLEEP_LEVEL_STYLES[share.level].label} ${formatSpokenDuration(share.minutes)}, ${formatSharePercent(share)}.`,
  );
  const longestSegments = SPOKEN_STAGES.flatMap(({ level, name }) => {
    const segment = findLongestSegment(night, level);
    return segment ? `The longest ${name} began at ${formatInstant(segment.start)}.` : [];
  });
  return [
    `Sleep stages from ${formatInstant(night.bedtime)} to ${formatInstant(night.wake)}.`,
    ...totals,
    ...longestSegments,
  ].join(' ');
}

/** Says which stage data `night` lacks. Null when it lacks none. */
export function describeMissingStages(night: Night): { title: string; message: string } | null {
  if (!night.stageMinutes) {
    return {
      title: 'Stages unavailable',
      message:
        'This night was recorded without stages, so its score rests on duration and efficiency.',
    };
  }
  const unstagedMin = getUnstagedMin(night);
  if (unstagedMin > 0) {
    return {
      title: 'Stages for part of the night',
      message: `Another ${formatSpokenDuration(unstagedMin)} of sleep came without stages.`,
    };
  }
  if (night.segments.length > 0) return null;
  return {
    title: 'Totals only',
    message: 'This night came with the time in each stage, but without a timeline.',
  };
}
