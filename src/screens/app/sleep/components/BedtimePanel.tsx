import MoonStar from 'lucide-react-native/icons/moon-star';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardHeader } from '@/components/CardHeader';
import { useSettings } from '@/contexts/runtime-context';
import type { SuggestedBedtime } from '@/domain/sleep/suggested-bedtime';
import { formatMinuteOfDay } from '@/lib/format-time';
import { describeBedtime } from '../lib/balance-text';

export function BedtimePanel({ bedtime }: { bedtime: SuggestedBedtime }) {
  const { clock } = useSettings();
  const time = formatMinuteOfDay(bedtime.minuteOfDay, clock);
  const description = describeBedtime(bedtime, clock);
  return (
    <View
      accessible
      role="group"
      aria-label={`Bedtime tonight: ${time}. ${description}`}
      className="gap-1.5 rounded-2xl bg-default p-3.5"
    >
      <CardHeader
        title="Bedtime tonight"
        icon={MoonStar}
        color="sleep"
        trailing={<AppText variant="title">{time}</AppText>}
      />
      <AppText variant="caption" tone="muted">
        {description}
      </AppText>
    </View>
  );
}
