import { addDays, type LocalDate } from '@/domain/dates';
import type { BandHistory } from './band-history.types';
import { getInstantAtHour } from './band-records';
import { generateDay } from './day-generator';
import { generateScenario, type DayScenario } from './day-scenario';
import { generateHeartRate } from './heart-rate-generator';
import { memoizeByKey } from './memoize';
import { createRandom } from './random';

export interface HistoryOptions {
  seed: number;
  firstDate: LocalDate;
  /** Returns the UTC offset from waking on `date` until the next bedtime. */
  getOffsetMin(date: LocalDate): number;
  getOverrides?(date: LocalDate): Partial<DayScenario>;
}

export interface GeneratedHistory extends BandHistory {
  getScenario(date: LocalDate): DayScenario;
}

/** Creates an endless history. A day depends only on `options` and its date. */
export function createGeneratedHistory(options: HistoryOptions): GeneratedHistory {
  const { seed, firstDate, getOverrides } = options;
  const getOffsetMin = memoizeByKey(options.getOffsetMin);

  const getScenario = memoizeByKey((date: LocalDate) => ({
    ...generateScenario(seed, date),
    ...getOverrides?.(date),
  }));

  const getDay = memoizeByKey((date: LocalDate) => {
    if (date < firstDate || !getScenario(date).isWorn) return undefined;
    return generateDay(seed, getScenario(date), {
      startOffsetMin: getOffsetMin(addDays(date, -1)),
      endOffsetMin: getOffsetMin(date),
    });
  });

  function getHeartRate(date: LocalDate) {
    const day = getDay(date);
    if (!day) return undefined;
    // The previous date's offset makes this block start where that date's block ends.
    const start = getInstantAtHour({ date, offsetMin: getOffsetMin(addDays(date, -1)) }, 0);
    const random = createRandom(seed, date, 'heartRate');
    return generateHeartRate(start, day, getDay(addDays(date, 1)), random);
  }

  return { firstDate, getScenario, getDay, getHeartRate };
}
