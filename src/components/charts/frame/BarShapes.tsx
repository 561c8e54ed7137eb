import { Path } from 'react-native-svg';
import type { Rectangle } from '../chart.types';
import { buildRoundedRectanglesPath } from '../geometry/paths';

export const DIMMED_BAR_OPACITY = 0.55;

interface BarShapesProps {
  bars: readonly (Rectangle | null)[];
  /** When set, every other bar is dimmed. */
  highlightedIndex?: number;
  fill: string;
  radius: number;
  dimmedOpacity?: number;
}

/** Draws any number of bars as at most two SVG paths. */
export function BarShapes({
  bars,
  highlightedIndex,
  fill,
  radius,
  dimmedOpacity = DIMMED_BAR_OPACITY,
}: BarShapesProps) {
  const hasHighlight = highlightedIndex !== undefined;
  const highlightedBar = hasHighlight ? bars[highlightedIndex] : null;
  const recordedBars = bars.filter((bar) => bar !== null);
  return (
    <>
      <Path
        d={buildRoundedRectanglesPath(recordedBars, radius)}
        fill={fill}
        fillOpacity={hasHighlight ? dimmedOpacity : 1}
      />
      {highlightedBar && (
        <Path d={buildRoundedRectanglesPath([highlightedBar], radius)} fill={fill} />
      )}
    </>
  );
}
