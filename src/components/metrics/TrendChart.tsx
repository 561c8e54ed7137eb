import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LineChart } from '@/components/charts/LineChart';
import { Delta } from '@/components/Delta';
import { Figure } from '@/components/Figure';
import { useToday } from '@/contexts/TimeProvider';
import { getUsualRange } from '@/domain/baselines';
import { addDays } from '@/domain/dates';
import type { MetricTrend } from '@/hooks/useTrend';
import { getDateTicks } from '@/lib/date-ticks';
import { formatShortDate } from '@/lib/format-date';
import { formatNumber } from '@/lib/format-number';
import { describeTrendDelta, formatSpokenTrend, formatTrendCaption } from './trend-text';

/** The content of a trend card: the average, its change, the line and what they rest on. */
export const TrendChart = memo(function TrendChart({ trend }: { trend: MetricTrend }) {
  const today = useToday();
  const { metric, range, points, average, baseline } = trend;
  const delta = describeTrendDelta(trend);
  const unit = metric.upperLimit ? '' : metric.unit;

  function formatPoint(index: number, value: number): string {
    const date = formatShortDate(addDays(range.from, index), today);
    return `${date} · ${metric.formatWithUnit(value)}${points[index]?.isPartial ? ' so far' : ''}`;
  }

  return (
    <>
      {average && (
        <View accessible>
          <Figure
            size="md"
            value={metric.formatValue(average.mean)}
            unit={`${unit} average`.trim()}
          />
          {delta && <Delta {...delta} />}
        </View>
      )}
      <LineChart
        values={points.map((point) => point.value)}
        smoothedValues={trend.rollingAverages}
        color={metric.color}
        band={baseline && getUsualRange(baseline)}
        height={170}
        startsAtZero={metric.isRunningTotal}
        upperLimit={metric.upperLimit}
        axisSteps={metric.isDuration ? 'hours' : 'decimal'}
        formatAxisValue={(value) => (metric.isDuration ? `${value / 60}h` : formatNumber(value))}
        xTicks={getDateTicks(range)}
        formatPoint={formatPoint}
        summary={formatSpokenTrend(trend)}
      />
      <AppText variant="caption" tone="muted">
        {formatTrendCaption(trend)}
      </AppText>
    </>
  );
});
