import { useNavigation } from '@react-navigation/native';
import { formatSpokenReading, type MetricReading } from '@/lib/metrics/metric-reading';
import { AllowAccessButton } from '../components/AllowAccessButton';

/** The `Card` props that every metric shares: its sentence, its detail and its permission. */
export function useMetricCardProps(reading: MetricReading) {
  const navigation = useNavigation();
  const needsAccess = reading.value === null && reading.absence.kind === 'needsAccess';
  return {
    spokenLabel: formatSpokenReading(reading),
    onPress: () => navigation.navigate(reading.metric.detailRoute),
    footer: needsAccess ? <AllowAccessButton /> : null,
  };
}
