import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ContributionBar } from '@/components/charts/ContributionBar';
import { Figure } from '@/components/Figure';
import { TitledAbsenceCard } from '@/components/metrics/TitledAbsenceCard';
import { StatRow } from '@/components/StatRow';
import { formatSpokenReading, type MetricReading } from '@/lib/metrics/metric-reading';
import type { ScoreBreakdown } from '../breakdowns/breakdown.types';

interface ScoreSummaryCardProps {
  reading: MetricReading;
  breakdown: ScoreBreakdown;
}

export function ScoreSummaryCard({ reading, breakdown }: ScoreSummaryCardProps) {
  const { metric } = reading;
  if (reading.value === null) {
    return <TitledAbsenceCard title={metric.fullLabel} absence={reading.absence} />;
  }

  const { contributions, remark } = breakdown;
  const stats = contributions?.map(({ label, text }) => ({ label, value: text }));
  const spokenPoints = stats?.map(({ label, value }) => `${label} gives ${value} points.`) ?? [];
  const spokenLabel = [formatSpokenReading(reading), ...spokenPoints, remark].join(' ').trim();
  return (
    <Card spokenLabel={spokenLabel}>
      <CardHeader
        title={metric.fullLabel}
        subtitle={reading.isPartial ? 'So far today' : undefined}
        trailing={<Figure size="lg" value={metric.formatValue(reading.value)} unit={metric.unit} />}
      />
      {metric.upperLimit !== undefined && (
        <ContributionBar
          segments={contributions ?? [{ value: reading.value, color: metric.color }]}
          max={metric.upperLimit}
          summary={`${metric.formatValue(reading.value)} out of ${metric.upperLimit}`}
        />
      )}
      {stats && <StatRow stats={stats} />}
      {remark ? (
        <AppText variant="caption" tone="muted">
          {remark}
        </AppText>
      ) : null}
    </Card>
  );
}
