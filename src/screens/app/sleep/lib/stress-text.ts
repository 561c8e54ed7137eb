import type { Night } from '@/domain/sleep/night';
import type { StressCurve } from '@/domain/sleep/stress-curve';
import { formatNumber } from '@/lib/format-number';
import type { ClockFormat } from '@/lib/format-time';
import { formatNightTime } from './night-text';

export const STRESS_CHART_CAPTION = 'Heart rate above resting, bpm';

export function formatExcess(meanExcess: number | null): string {
  return meanExcess === null ? 'No readings' : `${formatNumber(meanExcess, 1)} bpm`;
}

export function formatSpokenExcess(meanExcess: number | null): string {
  if (meanExcess === null) return 'no readings';
  return `${formatNumber(meanExcess, 1)} beats per minute above resting`;
}

export function formatSpokenCurve(night: Night, curve: StressCurve, clock: ClockFormat): string {
  const start = formatNightTime(night, curve.timeWindow.start, clock);
  const end = formatNightTime(night, curve.timeWindow.end, clock);
  const onset = formatNightTime(night, night.onset, clock);
  return `Heart rate from ${start} to ${end}, asleep from ${onset}: on average ${formatSpokenExcess(curve.meanExcess)}.`;
}
