import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { StatRow } from '@/components/StatRow';
import { useSettings } from '@/contexts/runtime-context';
import type { Night } from '@/domain/sleep/night';
import type { StressCurve } from '@/domain/sleep/stress-curve';
import { formatNumber } from '@/lib/format-number';
import { formatDuration } from '@/lib/format-time';
import { formatExcess, formatSpokenCurve, STRESS_CHART_CAPTION } from '../lib/stress-text';
import { CoverageMeter } from './CoverageMeter';
import { StressChart } from './StressChart';

const WINDOW_NOTE =
  'Measured from 2 hours before you fell asleep until you woke. The closer your heart stays to its resting rate, the lower the score.';

export function StressWindowCard({ night, curve }: { night: Night; curve: StressCurve }) {
  const { clock } = useSettings();
  const { restingHr, meanExcess, readingCount, windowMin } = curve;
  const sentences = [
    formatSpokenCurve(night, curve, clock),
    `Resting heart rate: ${restingHr}.`,
    `Heart rate recorded for ${readingCount} of ${windowMin} minutes.`,
    WINDOW_NOTE,
  ];

  return (
    <Card spokenLabel={sentences.join(' ')}>
      <CardHeader title="Through the night" subtitle={STRESS_CHART_CAPTION} />
      <StressChart night={night} curve={curve} height={160} />
      <StatRow
        stats={[
          { label: 'Resting', value: `${formatNumber(restingHr)} bpm` },
          { label: 'Avg above', value: formatExcess(meanExcess) },
          { label: 'Measured', value: formatDuration(windowMin) },
        ]}
      />
      <CoverageMeter coverage={curve} />
      <AppText variant="caption" tone="muted">
        {WINDOW_NOTE}
      </AppText>
    </Card>
  );
}
