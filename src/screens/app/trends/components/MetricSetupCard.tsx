import { Card } from '@/components/Card';
import { AbsenceNote } from '@/components/metrics/AbsenceNote';
import type { LocalDate } from '@/domain/dates';
import { useDayReport, useMetricReader } from '@/hooks/useDayReport';
import type { Absence } from '@/lib/metrics/absence';
import type { MetricKey } from '@/lib/metrics/metric-table';

/** The absences that apply to a whole range rather than to one date. */
const RANGE_ABSENCES: Absence['kind'][] = [
  'needsAccess',
  'missingBirthYear',
  'underMinimumAge',
  'buildingBaseline',
];

interface MetricSetupCardProps {
  metricKey: MetricKey;
  date: LocalDate;
}

/** Says what an empty trend needs before it can have values. */
export function MetricSetupCard({ metricKey, date }: MetricSetupCardProps) {
  const report = useDayReport(date).data;
  const readMetric = useMetricReader();
  const reading = report && readMetric(report, metricKey);
  if (reading?.value !== null || !RANGE_ABSENCES.includes(reading.absence.kind)) return null;

  return (
    <Card>
      <AbsenceNote absence={reading.absence} />
    </Card>
  );
}
