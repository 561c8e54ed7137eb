import { MINUTE_MS, type Instant } from '@/domain/dates';
import type { Clock, Unsubscribe } from '@/services/device/device.types';
import { runAbortable } from './abort';

/** The per-user quota of an unverified app. */
const MAX_REQUESTS_PER_MINUTE = 150;

export interface RateLimiter {
  /** Waits until one more request fits in the window, and counts it. */
  acquireSlot(signal?: AbortSignal): Promise<void>;
  /** Returns the time until `requestCount` more requests fit in the window. */
  getDelayMs(requestCount: number): number;
}

/** Creates a sliding-window limiter. */
export function createRateLimiter(clock: Clock): RateLimiter {
  let sendTimes: Instant[] = [];

  function getDelayMs(requestCount: number): number {
    const now = clock.now();
    sendTimes = sendTimes
      // Keeps the delay within one minute after the device clock is set back.
      .map((sendTime) => Math.min(sendTime, now))
      .filter((sendTime) => sendTime > now - MINUTE_MS);
    const excessCount = sendTimes.length + requestCount - MAX_REQUESTS_PER_MINUTE;
    const lastBlockingTime = sendTimes[excessCount - 1];
    return lastBlockingTime === undefined ? 0 : lastBlockingTime + MINUTE_MS - now;
  }

  function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
    let cancelTimer: Unsubscribe | undefined;
    const startTimer = () =>
      new Promise<void>((resolve) => {
        cancelTimer = clock.schedule(resolve, delayMs);
      });
    return runAbortable(startTimer, signal).finally(() => cancelTimer?.());
  }

  async function acquireSlot(signal?: AbortSignal): Promise<void> {
    for (let delayMs = getDelayMs(1); delayMs > 0; delayMs = getDelayMs(1)) {
      await waitForDelay(delayMs, signal);
    }
    sendTimes.push(clock.now());
  }

  return { acquireSlot, getDelayMs };
}
