import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { BaselineRange } from '@/components/charts/BaselineRange';
import { Delta } from '@/components/Delta';
import { getUsualRange, MIN_BASELINE_VALUE_COUNT, type Baseline } from '@/domain/baselines';
import { clamp, isPresent } from '@/domain/statistics';
import { formatCount, formatNumber } from '@/lib/format-number';
import {
  formatSpokenReading,
  POSITION_LABELS,
  type PresentReading,
} from '@/lib/metrics/metric-reading';
import { ScoreGaugeRow } from './ScoreGaugeRow';

/** Mean ± SD can reach values that the score cannot. */
function getUsualScores(baseline: Baseline) {
  const { min, max } = getUsualRange(baseline);
  return { min: clamp(min, 0, 100), max: clamp(max, 0, 100) };
}

function describeBaseline({ baseline, recentValues }: PresentReading): string {
  if (!baseline) {
    const valueCount = recentValues.slice(0, -1).filter(isPresent).length;
    return `Building baseline (${valueCount}/${MIN_BASELINE_VALUE_COUNT}). Your usual range appears after ${MIN_BASELINE_VALUE_COUNT} scored nights.`;
  }
  const { min, max } = getUsualScores(baseline);
  return `Your usual range is ${formatNumber(min)} to ${formatNumber(max)}, from ${formatCount(baseline.valueCount, 'night')}.`;
}

export function StressSummaryCard({ reading }: { reading: PresentReading }) {
  const { metric, value, baseline, position, delta } = reading;
  const baselineText = describeBaseline(reading);

  return (
    <Card spokenLabel={`${formatSpokenReading(reading)} ${baselineText}`}>
      <ScoreGaugeRow reading={reading}>
        <AppText variant="title">{position ? POSITION_LABELS[position] : metric.fullLabel}</AppText>
        {delta && <Delta {...delta} />}
      </ScoreGaugeRow>
      {baseline && (
        <BaselineRange
          value={value}
          band={getUsualScores(baseline)}
          color={metric.color}
          summary={baselineText}
          formatValue={metric.formatValue}
        />
      )}
      <AppText variant="caption" tone="muted">
        {baselineText}
      </AppText>
    </Card>
  );
}
