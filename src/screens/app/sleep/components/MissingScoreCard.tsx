import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ArcGauge } from '@/components/charts/ArcGauge';
import { Icon } from '@/components/Icon';
import { AbsenceNote } from '@/components/metrics/AbsenceNote';
import type { AbsentReading } from '@/lib/metrics/metric-reading';

export function MissingScoreCard({
  reading,
  children,
}: PropsWithChildren<{ reading: AbsentReading }>) {
  const { metric, absence } = reading;
  return (
    <Card>
      <View className="-mb-3 items-center">
        <ArcGauge value={null} max={100} color={metric.color} size={112}>
          <Icon icon={metric.icon} color={metric.color} size={36} />
        </ArcGauge>
      </View>
      <AbsenceNote absence={absence} />
      {children}
    </Card>
  );
}
