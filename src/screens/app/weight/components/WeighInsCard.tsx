import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Delta } from '@/components/Delta';
import { useToday } from '@/contexts/TimeProvider';
import type { DaySummary } from '@/domain/scores/day-scores';
import { useMetrics } from '@/hooks/useMetrics';
import { formatRelativeDate } from '@/lib/format-date';
import { listWeighIns } from '../weigh-ins';

const MAX_ROW_COUNT = 5;

export function WeighInsCard({ days }: { days: readonly DaySummary[] }) {
  const metric = useMetrics().weight;
  const today = useToday();
  const weighIns = listWeighIns(days, metric).slice(0, MAX_ROW_COUNT);
  if (weighIns.length === 0) return null;

  return (
    <Card>
      <CardHeader title="Recent weigh-ins" subtitle="Each day counts its last weigh-in" />
      {weighIns.map(({ date, value, delta }) => (
        <View
          key={date}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-separator pt-3"
        >
          <View className="max-w-full">
            <AppText>{formatRelativeDate(date, today)}</AppText>
            {delta && <Delta {...delta} />}
          </View>
          <AppText variant="label">{metric.formatWithUnit(value)}</AppText>
        </View>
      ))}
    </Card>
  );
}
