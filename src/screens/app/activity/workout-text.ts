import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { Stat } from '@/components/StatRow';
import type { Workout } from '@/domain/records';
import { isPresent } from '@/domain/statistics';
import { sumZoneMinutes } from '@/domain/zones';
import { capitalizeFirstLetter } from '@/lib/capitalize';
import { formatNumber } from '@/lib/format-number';
import { formatSpokenDuration, formatRecordedTime, type ClockFormat } from '@/lib/format-time';

/** The service has some 180 types and adds more, so icons match by word. */
const ICON_RULES: [pattern: RegExp, icon: LucideIcon][] = [
  [/walk|run|jog|treadmill/, Footprints],
  [/bik|cycling|spinning/, Bike],
  [/swim/, WavesLadder],
  [/hiking|climb|backpack/, Mountain],
  [/weight|strength|lifting|crossfit/, Dumbbell],
  [/yoga|pilates|stretch|danc|tai_chi/, PersonStanding],
];

export function getWorkoutIcon({ type }: Workout): LucideIcon {
  return ICON_RULES.find(([pattern]) => pattern.test(type))?.[1] ?? Flame;
}

export function getWorkoutTitle({ name, type }: Workout): string {
  if (name) return name;
  if (type === 'other') return 'Workout';
  return capitalizeFirstLetter(type.replaceAll('_', ' '));
}

export function formatOptionalNumber(value: number | null): string {
  return value === null ? '—' : formatNumber(value);
}

export function listWorkoutStats({ avgHr, zoneMin, calories }: Workout): Stat[] {
  return [
    { label: 'Avg bpm', value: formatOptionalNumber(avgHr) },
    { label: 'Zone min', value: formatOptionalNumber(zoneMin && sumZoneMinutes(zoneMin)) },
    { label: 'kcal', value: formatOptionalNumber(calories) },
  ];
}

export function formatSpokenWorkout(workout: Workout, clock: ClockFormat): string {
  const { startUtc, offsetMin, durationMin, avgHr, zoneMin, calories } = workout;
  const facts = [
    durationMin < 1 ? 'under 1 minute' : formatSpokenDuration(durationMin),
    avgHr === null ? null : `average heart rate ${formatNumber(avgHr)}`,
    zoneMin && `${formatSpokenDuration(sumZoneMinutes(zoneMin))} in zones`,
    calories === null ? null : `${formatNumber(calories)} kilocalories`,
  ];
  return `${getWorkoutTitle(workout)} at ${formatRecordedTime(startUtc, offsetMin, clock)}: ${facts.filter(isPresent).join(', ')}.`;
}
