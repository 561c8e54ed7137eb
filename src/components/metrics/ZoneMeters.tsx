import { Meter } from '@/components/charts/Meter';
import type { ZoneMinutes } from '@/domain/records';
import { sumZoneMinutes, ZONE_NAMES } from '@/domain/zones';
import { formatNumber } from '@/lib/format-number';
import { ZONE_STYLES } from '@/lib/metrics/zone-text';

/** Keeps a few minutes from filling a bar. */
const MIN_SCALE_MIN = 30;

/** One bar per zone, as a share of all zone time. Goes in a card. */
export function ZoneMeters({ zoneMin }: { zoneMin: ZoneMinutes }) {
  const totalMin = sumZoneMinutes(zoneMin);
  return ZONE_NAMES.map((zone) => (
    <Meter
      key={zone}
      {...ZONE_STYLES[zone]}
      value={zoneMin[zone]}
      max={Math.max(totalMin, MIN_SCALE_MIN)}
      valueText={`${formatNumber(zoneMin[zone])} min`}
    />
  ));
}
