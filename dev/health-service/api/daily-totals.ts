import { MINUTES_PER_DAY } from '@/domain/dates';
import type { ActivityTotals } from '@dev/sample/band-history.types';
import { getLightZoneMinutes } from './points';
import { formatDuration, formatInt64, omitDefault } from './wire-format';

/** Returns the value of a day's rollup point, or undefined when the day has no record. */
export type TotalFormatter = (totals: ActivityTotals) => object | undefined;

/** The service leaves out the levels above LIGHT that have no time. */
function listReportedLevels(minutesByLevel: Record<string, number>): [string, number][] {
  return Object.entries(minutesByLevel).filter(
    ([level, minutes]) => level === 'LIGHT' || minutes > 0,
  );
}

export const formatStepTotal: TotalFormatter = ({ steps }) =>
  steps === undefined ? undefined : { countSum: formatInt64(omitDefault(steps)) };

export const formatActiveMinuteTotal: TotalFormatter = ({ activeMin }) =>
  activeMin && {
    activeMinutesRollupByActivityLevel: listReportedLevels({
      LIGHT: activeMin.light,
      MODERATE: activeMin.moderate,
      VIGOROUS: activeMin.vigorous,
    }).map(([activityLevel, minutes]) => ({
      activityLevel,
      activeMinutesSum: formatInt64(minutes),
    })),
  };

export const formatZoneTimeTotal: TotalFormatter = ({ zoneMin }) =>
  zoneMin && {
    timeInHeartRateZones: listReportedLevels({
      LIGHT: getLightZoneMinutes(MINUTES_PER_DAY, zoneMin),
      MODERATE: zoneMin.fatBurn,
      VIGOROUS: zoneMin.cardio,
      PEAK: zoneMin.peak,
    }).map(([heartRateZone, minutes]) => ({ heartRateZone, duration: formatDuration(minutes) })),
  };

/** A minute in the cardio or peak zone earns two points. */
export const formatZonePointTotal: TotalFormatter = ({ zoneMin }) =>
  zoneMin && {
    sumInFatBurnHeartZone: formatInt64(zoneMin.fatBurn),
    sumInCardioHeartZone: formatInt64(2 * zoneMin.cardio),
    sumInPeakHeartZone: formatInt64(2 * zoneMin.peak),
  };
