import { MINUTE_MS } from '@/domain/dates';
import type { Clock, Unsubscribe } from './device/device.types';

/** Calls `listener` at the start of every minute, and so at midnight in every time zone. */
export function subscribeToMinutes(clock: Clock, listener: () => void): Unsubscribe {
  let cancelTimer: Unsubscribe;

  function scheduleNextTick(): void {
    cancelTimer = clock.schedule(handleTick, MINUTE_MS - (clock.now() % MINUTE_MS));
  }

  function handleTick(): void {
    scheduleNextTick();
    listener();
  }

  scheduleNextTick();
  return () => cancelTimer();
}
