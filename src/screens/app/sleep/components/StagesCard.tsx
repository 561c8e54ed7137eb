import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Hypnogram } from '@/components/charts/Hypnogram';
import { Meter } from '@/components/charts/Meter';
import { SLEEP_LEVEL_STYLES } from '@/components/charts/sleep-level-styles';
import { useSettings } from '@/contexts/runtime-context';
import type { Night } from '@/domain/sleep/night';
import { hasOffsetChange } from '@/domain/sleep/night-details';
import { listStageShares } from '@/domain/sleep/stage-shares';
import { formatDuration } from '@/lib/format-time';
import { formatNightTime } from '../lib/night-text';
import { describeMissingStages, formatSharePercent, formatSpokenStages } from '../lib/stage-text';

export function StagesCard({ night }: { night: Night }) {
  const { clock } = useSettings();
  const summary = formatSpokenStages(night, clock);
  const note = describeMissingStages(night);

  return (
    <Card spokenLabel={note ? `${note.title}. ${note.message} ${summary}` : summary}>
      <CardHeader title="Stages" />
      {note && (
        <View className="gap-0.5 rounded-2xl bg-default px-4 py-3">
          <AppText variant="control">{note.title}</AppText>
          <AppText variant="caption" tone="muted">
            {note.message}
          </AppText>
        </View>
      )}
      {night.segments.length > 0 && (
        <Hypnogram
          segments={night.segments}
          start={night.bedtime}
          end={night.wake}
          hasInnerTicks={!hasOffsetChange(night)}
          summary={summary}
          formatTime={(instant) => formatNightTime(night, instant, clock)}
        />
      )}
      {listStageShares(night).map((share) => (
        <Meter
          key={share.level}
          {...SLEEP_LEVEL_STYLES[share.level]}
          valueText={formatDuration(share.minutes)}
          detail={`· ${formatSharePercent(share)}`}
          value={share.percent}
          max={100}
        />
      ))}
    </Card>
  );
}
