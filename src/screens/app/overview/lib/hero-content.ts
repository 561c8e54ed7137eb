import { computeBaseline, MIN_BASELINE_VALUE_COUNT } from '@/domain/baselines';
import type { DayReport } from '@/domain/day-report.types';
import type { Absence } from '@/lib/metrics/absence';
import { POSITION_LABELS, type MetricReading } from '@/lib/metrics/metric-reading';
import { describeReadinessDrivers } from './readiness-drivers';

/** `hour` is the local hour, 0 to 23. */
export function getGreeting(hour: number): string {
  if (hour < 4) return 'Good night';
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

function explainAbsence({ kind }: Absence, bandLastSync: string | null): string {
  switch (kind) {
    case 'nightInProgress':
      return 'Your scores appear once you’re up and your band has synced.';
    case 'buildingBaseline':
      return `Wear your band overnight. Readiness starts after ${MIN_BASELINE_VALUE_COUNT} nights.`;
    case 'loading':
      return 'Readiness appears as soon as these days have synced.';
    case 'missingInputs':
      return 'Readiness needs sleep, HRV and resting heart rate from the same night.';
    case 'needsAccess':
      return 'Readiness comes from your sleep, HRV and resting heart rate.';
    default:
      return bandLastSync
        ? `Your band last synced ${bandLastSync}.`
        : 'Readiness needs a night recorded by your band.';
  }
}

/** The words under the gauge. `bandLastSync` is a relative time, such as "3 h ago". */
export function getHeroText(
  reading: MetricReading,
  report: DayReport,
  bandLastSync: string | null,
) {
  if (reading.value === null) {
    const { absence } = reading;
    return { headline: absence.message, sentence: explainAbsence(absence, bandLastSync) };
  }

  const score = report.scores?.readiness;
  const sleepBaseline = computeBaseline(report.baselineDays.map((day) => day.sleepScore));
  return {
    headline: reading.position ? POSITION_LABELS[reading.position] : 'Finding your usual',
    sentence: score && score.value !== null ? describeReadinessDrivers(score, sleepBaseline) : '',
  };
}
