import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { Figure } from '@/components/Figure';
import { getExtent } from '@/domain/statistics';
import type { Absence } from '@/lib/metrics/absence';
import { TitledAbsenceCard } from './TitledAbsenceCard';

interface HeartRateCardProps {
  /** One element per minute. */
  readings: (number | null)[];
  /** Follows "Heart rate", such as "through the day". */
  period: string;
  tickIndexes: number[];
  formatIndex: (index: number) => string;
  /** Defaults to `formatIndex`. */
  formatTick?: (index: number) => string;
  /** Shown when `readings` has no value. */
  absence: Absence;
}

export function HeartRateCard({
  readings,
  period,
  tickIndexes,
  formatIndex,
  formatTick = formatIndex,
  absence,
}: HeartRateCardProps) {
  const extent = getExtent(readings);
  if (!extent) {
    return (
      <TitledAbsenceCard title="Heart rate" icon={HeartPulse} color="heart" absence={absence} />
    );
  }

  const formatExtreme = (bpm: number) =>
    `${bpm} beats per minute at ${formatIndex(readings.indexOf(bpm))}`;
  const range = extent.min === extent.max ? `${extent.min}` : `${extent.min}–${extent.max}`;
  return (
    <Card>
      <View aria-hidden>
        <Figure size="md" value={range} unit="bpm" />
        <AppText variant="caption" tone="muted">{`Heart rate ${period}`}</AppText>
      </View>
      <LineChart
        values={readings}
        color="heart"
        height={160}
        xTicks={tickIndexes.map((index) => ({ index, label: formatTick(index) }))}
        formatPoint={(index, bpm) => `${formatIndex(index)} · ${bpm} bpm`}
        summary={`Heart rate ${period}: lowest ${formatExtreme(extent.min)}, highest ${formatExtreme(extent.max)}.`}
      />
    </Card>
  );
}
