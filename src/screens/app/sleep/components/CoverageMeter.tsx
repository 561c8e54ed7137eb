import { Meter } from '@/components/charts/Meter';
import { formatNumber } from '@/lib/format-number';

interface CoverageMeterProps {
  coverage: { readingCount: number; windowMin: number };
}

/** How many minutes of the stress window have a heart-rate reading. */
export function CoverageMeter({ coverage: { readingCount, windowMin } }: CoverageMeterProps) {
  return (
    <Meter
      label="Heart rate recorded"
      valueText={formatNumber(readingCount)}
      detail={`of ${formatNumber(windowMin)} min`}
      value={readingCount}
      max={windowMin}
      color="muted"
    />
  );
}
