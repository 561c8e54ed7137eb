import type { Instant } from '@/domain/dates';
import type { Clock } from '@/services/device/device.types';

export interface SimulatedClock extends Clock {
  setTimeZone(timeZone: string): void;
  /** Moves to `instant` and calls every callback that is due by then. */
  advanceTo(instant: Instant): void;
  advanceBy(durationMs: number): void;
}

interface SimulatedClockOptions {
  start: Instant;
  timeZone: string;
  /** When true, each scheduled delay elapses on the next event-loop turn. */
  skipsDelays?: boolean;
}

/** Creates a clock that moves only when it is advanced. */
export function createSimulatedClock(options: SimulatedClockOptions): SimulatedClock {
  let currentInstant = options.start;
  let currentTimeZone = options.timeZone;
  const timers = new Set<{ dueAt: Instant; callback: () => void }>();

  function advanceTo(instant: Instant): void {
    currentInstant = Math.max(currentInstant, instant);
    const dueTimers = [...timers].filter((timer) => timer.dueAt <= currentInstant);
    for (const timer of dueTimers.sort((first, second) => first.dueAt - second.dueAt)) {
      if (timers.delete(timer)) timer.callback();
    }
  }

  return {
    now: () => currentInstant,
    getTimeZone: () => currentTimeZone,
    schedule(callback, delayMs) {
      const timer = { dueAt: currentInstant + delayMs, callback };
      timers.add(timer);
      if (options.skipsDelays) {
        setImmediate(() => {
          if (timers.has(timer)) advanceTo(timer.dueAt);
        });
      }
      return () => timers.delete(timer);
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
    advanceTo,
    advanceBy: (durationMs) => advanceTo(currentInstant + durationMs),
  };
}
