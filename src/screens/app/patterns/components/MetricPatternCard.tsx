import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import type { MetricPattern, Sides } from '@/domain/journal/patterns';
import { useMetrics } from '@/hooks/useMetrics';
import { formatCount } from '@/lib/format-number';
import {
  describeInterval,
  describeMetricPattern,
  describeOutcome,
  formatDifference,
  formatMean,
  getDifferenceUnit,
  SIDE_LABELS,
} from '../pattern-text';
import { IntervalBar } from './IntervalBar';
import { NightProgress } from './NightProgress';

export function MetricPatternCard({ pattern }: { pattern: MetricPattern }) {
  const { comparison, nightCounts } = pattern;
  const metric = useMetrics()[pattern.metric];

  return (
    <Card spokenLabel={describeMetricPattern(pattern, metric)}>
      <CardHeader
        icon={metric.icon}
        color={metric.color}
        title={metric.fullLabel}
        subtitle={describeOutcome(comparison)}
      />
      {comparison ? (
        <>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Figure
              value={formatDifference(comparison.means)}
              unit={getDifferenceUnit(metric)}
              tone={comparison.direction ? 'default' : 'muted'}
            />
            <AppText variant="footnote" tone="muted" className="shrink">
              {describeInterval(comparison.interval)}
            </AppText>
          </View>
          {comparison.interval && (
            <IntervalBar
              interval={comparison.interval}
              color={comparison.direction ? metric.color : 'muted'}
            />
          )}
          <MeanColumns means={comparison.means} nightCounts={nightCounts} />
        </>
      ) : (
        <>
          <NightProgress nightCounts={nightCounts} color={metric.color} />
          <AppText variant="caption" tone="muted">
            Only nights that have this figure count.
          </AppText>
        </>
      )}
    </Card>
  );
}

function MeanColumns({ means, nightCounts }: { means: Sides<number>; nightCounts: Sides<number> }) {
  return (
    <View className="flex-row gap-3 border-t border-separator pt-3">
      {SIDE_LABELS.map(({ side, label }) => (
        <View key={side} className="flex-1">
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <AppText variant="title">{formatMean(means[side])}</AppText>
            <AppText variant="caption" tone="muted" className="shrink">
              {`· ${formatCount(nightCounts[side], 'night')}`}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
