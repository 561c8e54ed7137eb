import { Path } from 'react-native-svg';
import type { Instant } from '@/domain/dates';
import type { SleepSegment } from '@/domain/records';
import { usePalette } from '@/theme/PaletteProvider';
import type { Size } from './chart.types';
import { ChartFrame } from './frame/ChartFrame';
import { DecorativeCanvas } from './frame/DecorativeCanvas';
import { PlotLayer } from './frame/PlotLayer';
import {
  getHypnogramLayout,
  getLanes,
  getSegmentEnd,
  getTimeTicks,
} from './geometry/hypnogram-layout';
import { buildLinePath, buildRoundedRectanglesPath } from './geometry/paths';
import { getFraction, getSlotFraction } from './geometry/scale';
import { SLEEP_LEVEL_STYLES } from './sleep-level-styles';

const LANE_HEIGHT = 35;

interface NightProps {
  /** The segments of every session of the night, in time order. */
  segments: readonly SleepSegment[];
  start: Instant;
  end: Instant;
}

interface HypnogramProps extends NightProps {
  summary: string;
  formatTime: (instant: Instant) => string;
  /** False labels only the two ends of the time axis. */
  hasInnerTicks?: boolean;
}

export function Hypnogram({ summary, formatTime, hasInnerTicks = true, ...night }: HypnogramProps) {
  const { segments, start, end } = night;
  const timeRange = { min: start, max: end };
  const lanes = getLanes(segments);
  const ticks = hasInnerTicks ? getTimeTicks(timeRange) : [start, end];
  const isEmpty = segments.length === 0;

  function getSelection(xFraction: number) {
    const instant = Math.round(start + (end - start) * xFraction);
    const segment = segments.find(
      (candidate) => candidate.start <= instant && instant <= getSegmentEnd(candidate),
    );
    if (!segment) return { xFraction, label: `No sleep recorded · ${formatTime(instant)}` };

    const { label, color } = SLEEP_LEVEL_STYLES[segment.level];
    return {
      xFraction,
      label: `${label} · ${formatTime(segment.start)}–${formatTime(getSegmentEnd(segment))}`,
      dot: { yFraction: getSlotFraction(lanes.indexOf(segment.level), lanes.length), color },
    };
  }

  return (
    <ChartFrame
      summary={summary}
      height={lanes.length * LANE_HEIGHT}
      isEmpty={isEmpty}
      xTicks={ticks.map((instant) => ({
        xFraction: getFraction(instant, timeRange),
        label: formatTime(instant),
      }))}
      laneLabels={isEmpty ? [] : lanes.map((level) => SLEEP_LEVEL_STYLES[level].label)}
      getSelection={getSelection}
      renderPlot={(size) => (
        <PlotLayer size={size}>
          <StageShapes {...night} size={size} radius={5} />
        </PlotLayer>
      )}
    />
  );
}

export function CompactHypnogram({ height = 64, ...night }: NightProps & { height?: number }) {
  return (
    <DecorativeCanvas
      height={height}
      renderShapes={(size) => <StageShapes {...night} size={size} radius={3} />}
    />
  );
}

function StageShapes({
  segments,
  start,
  end,
  size,
  radius,
}: NightProps & { size: Size; radius: number }) {
  const palette = usePalette();
  const { blocks, connectors } = getHypnogramLayout(segments, { min: start, max: end }, size);
  return (
    <>
      <Path
        d={buildLinePath(connectors)}
        stroke={palette.muted}
        strokeOpacity={0.3}
        strokeWidth={0.75}
      />
      {getLanes(segments).map((level) => {
        const laneBlocks = blocks.filter((block) => block.level === level);
        const fill = palette[SLEEP_LEVEL_STYLES[level].color];
        return <Path key={level} d={buildRoundedRectanglesPath(laneBlocks, radius)} fill={fill} />;
      })}
    </>
  );
}
