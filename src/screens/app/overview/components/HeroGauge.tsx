import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Watch from 'lucide-react-native/icons/watch';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { AppText } from '@/components/AppText';
import { ArcGauge } from '@/components/charts/ArcGauge';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { MIN_BASELINE_VALUE_COUNT } from '@/domain/baselines';
import type { ScoreResults } from '@/domain/scores/day-scores';
import type { Absence } from '@/lib/metrics/absence';
import type { MetricReading } from '@/lib/metrics/metric-reading';

const ABSENCE_ICONS: Partial<Record<Absence['kind'], LucideIcon>> = {
  nightInProgress: MoonStar,
  loading: CloudDownload,
  needsAccess: LockKeyhole,
  noData: Watch,
  missingInputs: Watch,
};

/** The negative margin pulls the panel below into the open quarter of the arc. */
export function HeroArc(props: PropsWithChildren<{ value: number | null }>) {
  return (
    <View className="mt-3 -mb-3 items-center">
      <ArcGauge color="onSky" max={100} thickness={14} {...props} />
    </View>
  );
}

interface HeroGaugeProps {
  reading: MetricReading;
  score: ScoreResults['readiness'] | undefined;
}

export function HeroGauge({ reading, score }: HeroGaugeProps) {
  const { metric } = reading;
  const isBuildingBaseline = reading.value === null && reading.absence.kind === 'buildingBaseline';
  const scoreAbsence = score?.value === null ? score.absence : null;

  return (
    <HeroArc value={reading.value}>
      <View className="h-20 items-center justify-center gap-2">
        {reading.value === null ? (
          <Icon
            icon={ABSENCE_ICONS[reading.absence.kind] ?? metric.icon}
            color="onAccent"
            size={52}
            strokeWidth={1.5}
          />
        ) : (
          <Figure value={metric.formatValue(reading.value)} size="xl" tone="inverse" />
        )}
        {isBuildingBaseline && scoreAbsence?.reason === 'buildingBaseline' && (
          <BaselineDots filledCount={scoreAbsence.valueCount} />
        )}
      </View>
      <AppText variant="label" hasScaleLimit tone="inverse" className="font-normal">
        {metric.label}
      </AppText>
    </HeroArc>
  );
}

/** One dot per night. A partly filled arc would read as a score. */
function BaselineDots({ filledCount }: { filledCount: number }) {
  return (
    <View className="flex-row gap-1.5">
      {Array.from({ length: MIN_BASELINE_VALUE_COUNT }, (_, index) => (
        <View
          key={index}
          className={cn(
            'size-2 rounded-full bg-accent-foreground',
            index >= filledCount && 'opacity-30',
          )}
        />
      ))}
    </View>
  );
}
