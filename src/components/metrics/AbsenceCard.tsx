import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ArcGauge } from '@/components/charts/ArcGauge';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import type { AbsentReading } from '@/lib/metrics/metric-reading';
import { AbsenceNote } from './AbsenceNote';

/** Replaces the first card of a detail screen. A score keeps its gauge, empty. */
export function AbsenceCard({ reading, children }: PropsWithChildren<{ reading: AbsentReading }>) {
  const { icon, color, upperLimit } = reading.metric;
  return (
    <Card>
      <View className="items-center">
        {upperLimit === undefined ? (
          <IconBadge icon={icon} color={color} size={64} />
        ) : (
          <View className="-mb-3">
            <ArcGauge value={null} max={upperLimit} color={color} size={112}>
              <Icon icon={icon} color={color} size={36} />
            </ArcGauge>
          </View>
        )}
      </View>
      <AbsenceNote absence={reading.absence} />
      {children}
    </Card>
  );
}
