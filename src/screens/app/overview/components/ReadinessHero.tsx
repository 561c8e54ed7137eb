import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Sky, SkyPanel } from '@/components/art/Sky';
import { Delta } from '@/components/Delta';
import { IconButton } from '@/components/IconButton';
import { useCurrentHour, useCurrentTime, useToday } from '@/contexts/TimeProvider';
import type { DayReport } from '@/domain/day-report.types';
import { formatMediumDate } from '@/lib/format-date';
import { formatTimeAgo } from '@/lib/format-time';
import type { MetricReading } from '@/lib/metrics/metric-reading';
import { useBand } from '../hooks/useBand';
import { useMetricCardProps } from '../hooks/useMetricCardProps';
import { getGreeting, getHeroText } from '../lib/hero-content';
import { BedtimeRow } from './BedtimeRow';
import { HeroGauge } from './HeroGauge';

const BEDTIME_START_HOUR = 18;

interface ReadinessHeroProps {
  reading: MetricReading;
  report: DayReport;
}

export function ReadinessHero({ reading, report }: ReadinessHeroProps) {
  const navigation = useNavigation();
  const today = useToday();
  const hour = useCurrentHour();
  const { now } = useCurrentTime();
  const bandSyncTime = useBand().data?.lastSyncTime;
  const { spokenLabel, onPress, footer } = useMetricCardProps(reading);

  const date = report.day.localDate;
  const bandLastSync = bandSyncTime ? formatTimeAgo(bandSyncTime, now) : null;
  const { headline, sentence } = getHeroText(reading, report, bandLastSync);
  // Without a value, `spokenLabel` already ends with the headline.
  const spokenDetail = reading.value === null ? sentence : `${headline}. ${sentence}`;

  return (
    <View className="gap-2 overflow-hidden rounded-3xl p-4.5">
      <Sky hour={hour} />
      <Pressable
        role="button"
        aria-label={`${spokenLabel} ${spokenDetail}`}
        onPress={onPress}
        className="active:opacity-70"
      >
        <AppText variant="headline" hasScaleLimit tone="inverse" className="pr-8">
          {date === today ? getGreeting(hour) : formatMediumDate(date)}
        </AppText>
        <HeroGauge reading={reading} score={report.scores?.readiness} />
        <SkyPanel className="gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <AppText variant="control" tone="inverse" className="max-w-full">
              {headline}
            </AppText>
            {reading.value !== null && reading.delta && <Delta {...reading.delta} tone="inverse" />}
          </View>
          <AppText variant="caption" tone="inverse">
            {sentence}
          </AppText>
        </SkyPanel>
      </Pressable>
      {footer}
      {date === today && hour >= BEDTIME_START_HOUR && <BedtimeRow />}
      <IconButton
        variant="plain"
        color="onAccent"
        icon={Info}
        label="How readiness adds up"
        onPress={() => navigation.navigate('ScoreInfo', { kind: 'readiness' })}
        className="absolute top-3 right-2"
      />
    </View>
  );
}
