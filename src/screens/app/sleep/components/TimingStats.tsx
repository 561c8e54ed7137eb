import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { StatRow } from '@/components/StatRow';
import { useSettings } from '@/contexts/runtime-context';
import { MIN_CONSISTENCY_NIGHT_COUNT, type SleepTiming } from '@/domain/sleep/sleep-timing';
import { formatDuration, formatMinuteOfDay, formatSpokenDuration } from '@/lib/format-time';

interface TimingStatsProps {
  timing: SleepTiming;
  dayCount: number;
}

export function TimingStats({ timing, dayCount }: TimingStatsProps) {
  const { clock } = useSettings();
  const { nightCount, meanAsleepMin, consistencyMin } = timing;
  const bedtime = formatMinuteOfDay(timing.meanBedtime, clock);
  const consistency =
    consistencyMin === null
      ? `Consistency needs ${MIN_CONSISTENCY_NIGHT_COUNT} nights.`
      : `Your bedtime typically varies by ${formatSpokenDuration(consistencyMin)}.`;
  const caption = `Based on ${nightCount} of ${dayCount} nights. ${consistency}`;

  return (
    <View
      accessible
      role="group"
      aria-label={`On average ${formatSpokenDuration(meanAsleepMin)} asleep, with bedtime at ${bedtime}. ${caption}`}
      className="gap-3 pt-1"
    >
      <StatRow
        stats={[
          { label: 'Avg asleep', value: formatDuration(meanAsleepMin) },
          { label: 'Avg bedtime', value: bedtime },
          {
            label: 'Consistency',
            value: consistencyMin === null ? '—' : `±${formatDuration(consistencyMin)}`,
          },
        ]}
      />
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
    </View>
  );
}
