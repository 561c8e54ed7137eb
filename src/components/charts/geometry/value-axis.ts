import { clamp, getExtent } from '@/domain/statistics';
import type { AxisSteps, Series, ValueRange } from '../chart.types';

export interface ValueAxis extends ValueRange {
  /** Ascending, from `min` to `max`. */
  ticks: number[];
}

const MAX_INTERVAL_COUNT = 4;

// Each list repeats at ten times its size. Steps are integers, so rounded labels stay distinct.
const BASE_STEPS: Record<AxisSteps, number[]> = {
  decimal: [1, 2, 2.5, 4, 5],
  hours: [60, 120, 180, 240, 360],
};

const EMPTY_AXIS: ValueAxis = { min: 0, max: 1, ticks: [] };

/** Returns the tightest axis of round ticks that contains `extent`. */
export function getValueAxis(extent: ValueRange | null, steps: AxisSteps = 'decimal'): ValueAxis {
  if (extent === null) return EMPTY_AXIS;
  const { min, max } = widenConstantExtent(extent);

  for (let magnitude = 1; Number.isFinite(magnitude); magnitude *= 10) {
    for (const baseStep of BASE_STEPS[steps]) {
      const step = baseStep * magnitude;
      const first = Math.floor(min / step);
      const last = Math.ceil(max / step);
      if (Number.isInteger(step) && last - first <= MAX_INTERVAL_COUNT) {
        const ticks = Array.from(
          { length: last - first + 1 },
          (_, index) => (first + index) * step,
        );
        return { min: first * step, max: last * step, ticks };
      }
    }
  }
  throw new RangeError(`extent must be finite, received ${min} to ${max}`);
}

function widenConstantExtent({ min, max }: ValueRange): ValueRange {
  if (min !== max) return { min, max };
  return min === 0 ? { min: 0, max: 2 } : { min: min - 1, max: max + 1 };
}

interface LineExtentOptions {
  band?: ValueRange | null;
  startsAtZero?: boolean;
  upperLimit?: number;
}

/** The range that a line's plot must cover, or null when `values` has only gaps. */
export function getLineExtent(
  values: Series,
  { band, startsAtZero, upperLimit = Infinity }: LineExtentOptions,
): ValueRange | null {
  const extent = getExtent(values);
  if (extent === null) return null;

  const included = [extent.min, extent.max];
  // A mean ± SD band can reach values that the metric cannot, such as negative minutes.
  const lowerLimit = extent.min < 0 ? -Infinity : 0;
  if (band)
    included.push(...[band.min, band.max].map((edge) => clamp(edge, lowerLimit, upperLimit)));
  if (startsAtZero) included.push(0);
  // A series that is constant at the limit widens downward only.
  if (extent.min === upperLimit) included.push(upperLimit - 2);
  return getExtent(included);
}
