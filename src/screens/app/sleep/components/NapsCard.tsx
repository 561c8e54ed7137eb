import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { useSettings } from '@/contexts/runtime-context';
import type { SleepSession } from '@/domain/records';
import { formatDuration, formatSpokenDuration, formatRecordedTime } from '@/lib/format-time';

export function NapsCard({ naps }: { naps: readonly SleepSession[] }) {
  const { clock } = useSettings();
  const rows = naps.map((nap) => ({
    id: nap.id,
    start: formatRecordedTime(nap.startUtc, nap.startOffsetMin, clock),
    end: formatRecordedTime(nap.endUtc, nap.endOffsetMin, clock),
    asleepMin: nap.durationMin ?? 0,
  }));
  const sentences = rows.map(
    ({ start, end, asleepMin }) =>
      `Nap from ${start} to ${end}: ${formatSpokenDuration(asleepMin)} asleep.`,
  );

  return (
    <Card spokenLabel={sentences.join(' ')}>
      <CardHeader
        title={naps.length === 1 ? 'Nap' : 'Naps'}
        subtitle="Not part of the sleep score"
      />
      {rows.map(({ id, start, end, asleepMin }) => (
        <View
          key={id}
          className="flex-row flex-wrap justify-between gap-x-3 border-t border-separator pt-3"
        >
          <AppText className="max-w-full">
            {start} – {end}
          </AppText>
          <AppText className="max-w-full font-bold">
            {formatDuration(asleepMin)} <AppText tone="muted">asleep</AppText>
          </AppText>
        </View>
      ))}
    </Card>
  );
}
