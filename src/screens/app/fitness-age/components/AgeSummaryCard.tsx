import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Delta } from '@/components/Delta';
import { Figure } from '@/components/Figure';
import { StatRow } from '@/components/StatRow';
import type { AgeExplanation } from '@/domain/scores/age-score';
import { useMetrics } from '@/hooks/useMetrics';
import { describeDelta, type DeltaDescription } from '@/lib/metrics/quantities';

const NO_WEEKLY_DELTA: DeltaDescription = {
  direction: 'flat',
  text: 'No figure for last week',
  spokenText: 'no figure for last week',
};

export function AgeSummaryCard({ age }: { age: AgeExplanation }) {
  const metric = useMetrics().ageEstimate;
  const { value, calendarAge, weeklyDelta } = age;
  const delta =
    weeklyDelta === null
      ? NO_WEEKLY_DELTA
      : describeDelta(metric, weeklyDelta, 'last week', 'since');
  const stats = [
    { label: 'Your age this year', value: String(calendarAge) },
    {
      label: value > calendarAge ? 'Years older' : 'Years younger',
      value: metric.formatValue(Math.abs(value - calendarAge)),
    },
  ];

  return (
    <Card
      spokenLabel={`${metric.fullLabel}: ${metric.formatSpoken(value)}, ${delta.spokenText}. Your age this year is ${calendarAge}.`}
    >
      <View className="items-center pb-2">
        <Figure size="xl" value={metric.formatValue(value)} unit={metric.unit} />
        <Delta {...delta} className="text-center" />
      </View>
      <StatRow stats={stats} />
    </Card>
  );
}
