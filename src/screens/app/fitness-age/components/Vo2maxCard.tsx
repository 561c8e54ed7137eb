import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { useToday } from '@/contexts/TimeProvider';
import type { AgeExplanation } from '@/domain/scores/age-score';
import { useMetrics } from '@/hooks/useMetrics';
import { formatShortDate } from '@/lib/format-date';

const DEFINITION =
  'Your band’s estimate of how much oxygen you can use in hard exercise. As it rises, fitness age falls.';

export function Vo2maxCard({ age: { vo2max, vo2maxDate } }: { age: AgeExplanation }) {
  const metric = useMetrics().vo2max;
  const date = formatShortDate(vo2maxDate, useToday());
  return (
    <Card
      spokenLabel={`${metric.fullLabel}: ${metric.formatSpoken(vo2max)}, from ${date}. ${DEFINITION}`}
    >
      <CardHeader
        title={metric.label}
        subtitle={`From ${date}`}
        icon={metric.icon}
        color={metric.color}
        trailing={<Figure value={metric.formatValue(vo2max)} unit={metric.unit} />}
      />
      <AppText variant="caption" tone="muted">
        {DEFINITION}
      </AppText>
    </Card>
  );
}
