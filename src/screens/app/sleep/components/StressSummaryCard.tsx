import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Delta } from '@/components/Delta';
import { BaselineComparison } from '@/components/metrics/BaselineComparison';
import { describeBaseline } from '@/lib/metrics/baseline-text';
import {
  formatSpokenReading,
  POSITION_LABELS,
  type PresentReading,
} from '@/lib/metrics/metric-reading';
import { ScoreGaugeRow } from './ScoreGaugeRow';

export function StressSummaryCard({ reading }: { reading: PresentReading }) {
  const { metric, position, delta } = reading;
  return (
    <Card spokenLabel={`${formatSpokenReading(reading)} ${describeBaseline(reading)}`}>
      <ScoreGaugeRow reading={reading}>
        <AppText variant="title">{position ? POSITION_LABELS[position] : metric.fullLabel}</AppText>
        {delta && <Delta {...delta} />}
      </ScoreGaugeRow>
      <BaselineComparison reading={reading} />
    </Card>
  );
}
