import type { Point, Series, Size, ValueRange } from '../chart.types';
import { getFraction, getPointFraction } from './scale';

interface Sample<Value = number> {
  index: number;
  value: Value;
}

/** Horizontal distance within which only the lowest and highest samples are drawn. */
const BUCKET_WIDTH = 3;

/** Splits `values` at its gaps. */
export function splitIntoRuns(values: Series): Sample[][] {
  const runs: Sample[][] = [];
  values.forEach((value, index) => {
    if (value === null) return;
    if (typeof values[index - 1] !== 'number') runs.push([]);
    runs.at(-1)?.push({ index, value });
  });
  return runs;
}

/** Keeps both ends of `run`, and the minimum and maximum of every `bucketSize` samples. */
export function downsampleRun(run: readonly Sample[], bucketSize: number): Sample[] {
  const retained = new Set([run[0], run.at(-1)]);
  for (let start = 0; start < run.length; start += bucketSize) {
    const bucket = run.slice(start, start + bucketSize);
    retained.add(bucket.reduce((min, sample) => (sample.value < min.value ? sample : min)));
    retained.add(bucket.reduce((max, sample) => (sample.value >= max.value ? sample : max)));
  }
  return run.filter((sample) => retained.has(sample));
}

/** Returns one downsampled polyline per run of `values`, in the coordinates of a plot of `size`. */
export function getPolylines(values: Series, range: ValueRange, size: Size): Point[][] {
  const bucketSize = Math.ceil((values.length * BUCKET_WIDTH) / size.width);
  return splitIntoRuns(values).map((run) =>
    downsampleRun(run, Math.max(bucketSize, 1)).map(({ index, value }) => ({
      x: getPointFraction(index, values.length) * size.width,
      y: (1 - getFraction(value, range)) * size.height,
    })),
  );
}

/** Finds the recorded value closest to `targetIndex`, which may be fractional. */
export function findNearestSample<Value>(
  values: readonly (Value | null)[],
  targetIndex: number,
): Sample<Value> | null {
  let nearest: Sample<Value> | null = null;
  for (const [index, value] of values.entries()) {
    if (value === null) continue;
    if (nearest && Math.abs(index - targetIndex) >= Math.abs(nearest.index - targetIndex)) break;
    nearest = { index, value };
  }
  return nearest;
}
