import { Meter } from '@/components/charts/Meter';
import type { ZoneMinutes } from '@/domain/records';
import { sumZoneMinutes, ZONE_NAMES } from '@/domain/zones';
import { formatNumber } from '@/lib/format-number';
import { ZONE_STYLES } from '@/lib/metrics/zone-text';

/** One bar per zone, as a share of all zone time. Goes in a card. */
export function ZoneMeters({ zoneMin }: { zoneMin: ZoneMinutes }) {
  const totalMin = sumZoneMinutes(zoneMin);
  return ZONE_NAMES.map((zone) => (
    <Meter
      key={zone}
      {...ZONE_STYLES[zone]}
      value={zoneMin[zone]}
      max={totalMin}
      valueText={`${formatNumber(zoneMin[zone])} min`}
    />
  ));
}
