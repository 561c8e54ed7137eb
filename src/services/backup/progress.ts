/** Receives a whole percentage, each time that it rises. */
export type ProgressListener = (percent: number) => void;

/** Returns a function that adds finished units of work, out of `totalCount`. */
export function createProgressCounter(totalCount: number, onProgress?: ProgressListener) {
  let finishedCount = 0;
  let reportedPercent = 0;
  return (count: number): void => {
    finishedCount += count;
    const percent = Math.floor((100 * finishedCount) / totalCount);
    if (percent > reportedPercent) onProgress?.(percent);
    reportedPercent = percent;
  };
}
