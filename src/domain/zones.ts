import type { ZoneMinutes } from './records';

export function sumZoneMinutes(zoneMin: ZoneMinutes): number {
  return zoneMin.fatBurn + zoneMin.cardio + zoneMin.peak;
}
