import type { ZoneMinutes } from '@/domain/records';
import { ZONE_NAMES } from '@/domain/zones';
import type { ColorName } from '@/theme/palette';
import { formatSpokenDuration } from '../format-time';

export const ZONE_STYLES: Record<keyof ZoneMinutes, { label: string; color: ColorName }> = {
  fatBurn: { label: 'Fat burn', color: 'stageWake' },
  cardio: { label: 'Cardio', color: 'strain' },
  peak: { label: 'Peak', color: 'heart' },
};

/** "Fat burn 24 minutes, Cardio 13 minutes, Peak 4 minutes" */
export function formatSpokenZones(zoneMin: ZoneMinutes): string {
  return ZONE_NAMES.map(
    (zone) => `${ZONE_STYLES[zone].label} ${formatSpokenDuration(zoneMin[zone])}`,
  ).join(', ');
}
