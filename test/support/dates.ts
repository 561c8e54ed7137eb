import { addDays, getUtcMidnight, HOUR_MS, type LocalDate } from '@/domain/dates';
import { TEST_NOW } from '@dev/node/test-time';

export const TODAY = TEST_NOW.slice(0, 10);

export const getPastDate = (dayCount: number) => addDays(TODAY, -dayCount);

/** Returns the instant `hours` after the UTC midnight of `date`. */
export const getInstant = (date: LocalDate, hours: number) =>
  getUtcMidnight(date) + Math.round(hours * HOUR_MS);
