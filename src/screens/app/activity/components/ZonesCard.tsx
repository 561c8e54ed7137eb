import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ZoneMeters } from '@/components/metrics/ZoneMeters';
import type { ZoneMinutes } from '@/domain/records';
import { formatSpokenZones } from '@/lib/metrics/zone-text';

export function ZonesCard({ zoneMin }: { zoneMin: ZoneMinutes }) {
  return (
    <Card spokenLabel={`Time in zones: ${formatSpokenZones(zoneMin)}.`}>
      <CardHeader title="Time in zones" />
      <ZoneMeters zoneMin={zoneMin} />
    </Card>
  );
}
