import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { Pressable } from 'react-native';
import { AppText } from '@/components/AppText';
import { SkyPanel } from '@/components/art/Sky';
import { Icon } from '@/components/Icon';
import { useSettings } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { useSleepBalance } from '@/hooks/useSleepBalance';
import { formatMinuteOfDay } from '@/lib/format-time';

/** Tonight's suggested bedtime. It opens the steps behind it. */
export function BedtimeRow() {
  const navigation = useNavigation();
  const { clock } = useSettings();
  const bedtime = useSleepBalance(useToday()).data?.bedtime;
  if (!bedtime) return null;

  const time = formatMinuteOfDay(bedtime.minuteOfDay, clock);
  return (
    <Pressable
      role="button"
      aria-label={`Bedtime tonight: ${time}.`}
      onPress={() => navigation.navigate('SleepBalanceInfo')}
      className="active:opacity-70"
    >
      <SkyPanel className="flex-row flex-wrap items-center gap-x-2">
        <Icon icon={MoonStar} color="onAccent" size={18} />
        <AppText variant="control" hasScaleLimit tone="inverse" className="grow">
          Bedtime tonight
        </AppText>
        <AppText variant="control" tone="inverse">
          {time}
        </AppText>
      </SkyPanel>
    </Pressable>
  );
}
