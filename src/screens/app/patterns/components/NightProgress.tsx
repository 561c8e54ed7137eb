import { Meter } from '@/components/charts/Meter';
import { MIN_NIGHTS_PER_SIDE, type Sides } from '@/domain/journal/patterns';
import { formatCount } from '@/lib/format-number';
import type { ColorName } from '@/theme/palette';
import { SIDE_LABELS } from '../pattern-text';

interface NightProgressProps {
  nightCounts: Sides<number>;
  color: ColorName;
}

export function NightProgress({ nightCounts, color }: NightProgressProps) {
  return SIDE_LABELS.map(({ side, label }) => {
    const missingCount = MIN_NIGHTS_PER_SIDE - nightCounts[side];
    return (
      <Meter
        key={side}
        label={label}
        value={nightCounts[side]}
        max={MIN_NIGHTS_PER_SIDE}
        valueText={formatCount(nightCounts[side], 'night')}
        detail={missingCount > 0 ? `· ${missingCount} to go` : undefined}
        color={color}
      />
    );
  });
}
