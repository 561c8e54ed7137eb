import type { PropsWithChildren } from 'react';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { TitledAbsenceCard } from '@/components/metrics/TitledAbsenceCard';
import { formatSpokenReading, type MetricReading } from '@/lib/metrics/metric-reading';

interface HeartMetricCardProps extends PropsWithChildren {
  title: string;
  reading: MetricReading;
  /** What `children` show, for screen readers. */
  spokenDetail: string;
}

export function HeartMetricCard({ title, reading, spokenDetail, children }: HeartMetricCardProps) {
  const { icon, color, unit, formatValue } = reading.metric;
  if (reading.value === null) {
    return <TitledAbsenceCard title={title} icon={icon} color={color} absence={reading.absence} />;
  }

  return (
    <Card spokenLabel={`${formatSpokenReading(reading)} ${spokenDetail}`}>
      <CardHeader
        title={title}
        subtitle={reading.isPartial ? 'So far today' : undefined}
        icon={icon}
        color={color}
        trailing={<Figure value={formatValue(reading.value)} unit={unit} />}
      />
      {children}
    </Card>
  );
}
