import type { ZoneMinutes } from './records';
import { computeSum } from './statistics';

export const ZONE_NAMES = ['fatBurn', 'cardio', 'peak'] as const;

export function listZoneValues(zoneMin: ZoneMinutes): number[] {
  return ZONE_NAMES.map((zone) => zoneMin[zone]);
}

export function sumZoneMinutes(zoneMin: ZoneMinutes): number {
  return computeSum(listZoneValues(zoneMin));
}
