import { useDataset } from '@/contexts/runtime-context';
import { readHeartRate } from '@/db/heart-rate.repository';
import { readSleepSessions } from '@/db/sleep.repository';
import { readWorkouts } from '@/db/workouts.repository';
import { expandRange, type LocalDate } from '@/domain/dates';
import { getDayWindow, OFFSET_CONTEXT_DAY_COUNT } from '@/domain/day-window';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export function useDayHeartRate(date: LocalDate) {
  const timeZone = useDataset().clock.getTimeZone();
  return useLiveQuery({
    key: ['dayHeartRate', date, timeZone],
    topics: ['history'],
    async read(orm) {
      const range = expandRange(
        { from: date, to: date },
        OFFSET_CONTEXT_DAY_COUNT,
        OFFSET_CONTEXT_DAY_COUNT,
      );
      const [sessions, workouts] = await Promise.all([
        readSleepSessions(orm, range),
        readWorkouts(orm, range),
      ]);
      const dayWindow = getDayWindow(date, { sessions, workouts, timeZone });
      return { dayWindow, readings: await readHeartRate(orm, dayWindow) };
    },
  });
}
