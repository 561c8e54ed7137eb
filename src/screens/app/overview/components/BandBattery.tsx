import Battery from 'lucide-react-native/icons/battery';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useCurrentTime } from '@/contexts/TimeProvider';
import { formatTimeAgo } from '@/lib/format-time';
import { useBand } from '../hooks/useBand';

function getBatteryIcon(batteryPct: number | null) {
  if (batteryPct === null) return Battery;
  if (batteryPct < 30) return BatteryLow;
  return batteryPct < 75 ? BatteryMedium : BatteryFull;
}

export function BandBattery() {
  const band = useBand().data;
  const { now } = useCurrentTime();
  const batteryPct = band?.batteryPct ?? null;
  const level = batteryPct === null ? null : `${batteryPct}%`;
  const lastSeen = band?.lastSyncTime ? formatTimeAgo(band.lastSyncTime, now) : null;

  return (
    <View
      accessible
      role="group"
      aria-label={`Band battery: ${level ?? 'unknown'}${lastSeen ? `, last seen ${lastSeen}` : ''}.`}
      className="ml-auto items-end xs:min-w-18"
    >
      <View className="flex-row items-center gap-1">
        <Icon icon={getBatteryIcon(batteryPct)} color={level ? 'foreground' : 'muted'} />
        <AppText variant="control" hasScaleLimit tone={level ? 'default' : 'muted'}>
          {level ?? '—'}
        </AppText>
      </View>
      {lastSeen ? (
        <AppText variant="caption" hasScaleLimit tone="muted">
          {lastSeen}
        </AppText>
      ) : null}
    </View>
  );
}
