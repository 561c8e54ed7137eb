import { useCallback, useMemo, useSyncExternalStore, type PropsWithChildren } from 'react';
import {
  floorToMinute,
  getMinuteOfDay,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/dates';
import { getZoneOffsetMin } from '@/domain/time-zones';
import { createRequiredContext } from '@/lib/required-context';
import { subscribeToMinutes } from '@/services/minute-ticks';
import { useDataset, useRuntime } from './runtime-context';

interface CurrentTime {
  /** Floored to the minute. */
  now: Instant;
  timeZone: string;
  minuteOfDay: number;
}

const [TimeContext, useCurrentTime] = createRequiredContext<CurrentTime>('TimeProvider');
// Separate contexts, so that their consumers do not render every minute.
const [HourContext, useCurrentHour] = createRequiredContext<number>('TimeProvider');
const [TodayContext, useToday] = createRequiredContext<LocalDate>('TimeProvider');
export { useCurrentHour, useCurrentTime, useToday };

/** Follows the clock of the dataset on screen, each minute and on each return to the app. */
export function TimeProvider({ children }: PropsWithChildren) {
  const { device } = useRuntime();
  const { clock } = useDataset();

  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        subscribeToMinutes(device.clock, listener),
        device.lifecycle.subscribeToForeground(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [device],
  );
  const now = useSyncExternalStore(subscribe, () => floorToMinute(clock.now()));
  const timeZone = useSyncExternalStore(subscribe, () => clock.getTimeZone());

  const offsetMin = useMemo(() => getZoneOffsetMin(now, timeZone), [now, timeZone]);
  const minuteOfDay = getMinuteOfDay(now, offsetMin);
  const time = useMemo(() => ({ now, timeZone, minuteOfDay }), [now, timeZone, minuteOfDay]);

  return (
    <TimeContext value={time}>
      <HourContext value={Math.floor(minuteOfDay / 60)}>
        <TodayContext value={toLocalDate(now, offsetMin)}>{children}</TodayContext>
      </HourContext>
    </TimeContext>
  );
}
