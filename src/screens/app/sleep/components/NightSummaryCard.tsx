import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Delta } from '@/components/Delta';
import { Figure } from '@/components/Figure';
import { StatRow } from '@/components/StatRow';
import { useSettings } from '@/contexts/runtime-context';
import type { Night } from '@/domain/sleep/night';
import { formatDuration, formatSpokenDuration, formatRecordedTime } from '@/lib/format-time';
import {
  formatSpokenReading,
  type MetricReading,
  type PresentReading,
} from '@/lib/metrics/metric-reading';
import { listNightNotes } from '../lib/night-text';
import { ScoreGaugeRow } from './ScoreGaugeRow';

interface NightSummaryCardProps {
  night: Night;
  score: PresentReading;
  duration: MetricReading;
}

export function NightSummaryCard({ night, score, duration }: NightSummaryCardProps) {
  const { clock } = useSettings();
  const notes = listNightNotes(night);
  const stats = [
    { label: 'Bedtime', value: formatRecordedTime(night.bedtime, night.bedtimeOffsetMin, clock) },
    { label: 'Wake', value: formatRecordedTime(night.wake, night.wakeOffsetMin, clock) },
    { label: 'Efficiency', value: `${night.efficiency}%` },
  ];
  const sentences = [
    formatSpokenReading(score),
    formatSpokenReading(duration),
    `In bed: ${formatSpokenDuration(night.inBedMin)}.`,
    ...stats.map(({ label, value }) => `${label}: ${value}.`),
    ...notes,
  ];

  return (
    <Card spokenLabel={sentences.join(' ')}>
      <ScoreGaugeRow reading={score}>
        <Figure value={formatDuration(night.asleepMin)} />
        <AppText variant="caption" tone="muted">
          of {formatDuration(night.inBedMin)} in bed
        </AppText>
        {duration.value !== null && duration.delta && <Delta {...duration.delta} />}
      </ScoreGaugeRow>
      <StatRow stats={stats} />
      {notes.map((note) => (
        <AppText key={note} variant="caption" tone="muted" className="text-center">
          {note}
        </AppText>
      ))}
    </Card>
  );
}
