import { LineChart } from '@/components/charts/LineChart';
import { useSettings } from '@/contexts/runtime-context';
import { MINUTE_MS } from '@/domain/dates';
import type { Night } from '@/domain/sleep/night';
import { hasOffsetChange } from '@/domain/sleep/night-details';
import type { StressCurve } from '@/domain/sleep/stress-curve';
import { formatNumber } from '@/lib/format-number';
import { formatNightTime } from '../lib/night-text';
import { formatSpokenCurve } from '../lib/stress-text';

interface StressChartProps {
  night: Night;
  curve: StressCurve;
  height: number;
}

export function StressChart({ night, curve, height }: StressChartProps) {
  const { clock } = useSettings();
  const { timeWindow, windowMin, onsetIndex } = curve;
  const formatIndex = (index: number) =>
    formatNightTime(night, timeWindow.start + index * MINUTE_MS, clock);
  const tickIndexes = hasOffsetChange(night)
    ? [0, windowMin]
    : [0, Math.round(windowMin / 2), windowMin];

  return (
    <LineChart
      // The window excludes the minute of wake. The trailing gap extends the axis to it.
      values={[...curve.excessByMinute, null]}
      color="stress"
      height={height}
      showArea
      startsAtZero
      marker={{ index: onsetIndex, label: `Asleep ${formatIndex(onsetIndex)}` }}
      xTicks={tickIndexes.map((index) => ({ index, label: formatIndex(index) }))}
      formatPoint={(index, excess) =>
        `${formatIndex(index)} · ${excess > 0 ? `${formatNumber(excess)} bpm above` : 'at or below resting'}`
      }
      summary={formatSpokenCurve(night, curve, clock)}
    />
  );
}
