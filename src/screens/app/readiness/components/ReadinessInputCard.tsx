import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { BaselineComparison } from '@/components/metrics/BaselineComparison';
import { describeBaseline } from '@/lib/metrics/baseline-text';
import { formatSpokenReading, type MetricReading } from '@/lib/metrics/metric-reading';

export function ReadinessInputCard({ reading }: { reading: MetricReading }) {
  const navigation = useNavigation();
  const { metric, value } = reading;
  return (
    <Card
      spokenLabel={`${formatSpokenReading(reading)} ${describeBaseline(reading)}`}
      onPress={() => navigation.navigate(metric.detailRoute)}
    >
      <CardHeader
        title={metric.label}
        subtitle={reading.value === null ? reading.absence.message : undefined}
        icon={metric.icon}
        color={metric.color}
        trailing={value !== null && <Figure value={metric.formatValue(value)} unit={metric.unit} />}
        hasChevron
      />
      <BaselineComparison reading={reading} />
    </Card>
  );
}
